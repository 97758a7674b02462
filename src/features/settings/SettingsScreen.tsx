import { StyleSheet } from 'react-native';

import { useGetAccountQuery } from '../../api/generated';
import {
  FieldGroup,
  Footer,
  Header,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScreenTitle,
  ScrollContent,
  ValueRow,
} from '../../components';
import { formatCount, joinDetails } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services';
import { useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';
import { SPACING } from '../../theme';
import {
  selectDownloadedCount,
  selectDownloadedSizeBytes,
} from '../downloads/downloadsSlice';
import { formatFileSize } from '../downloads/formatFileSize';
import { DeleteAccountRow } from './DeleteAccountRow';
import { NameRow } from './NameRow';
import { NotificationsRow } from './NotificationsRow';
import { PlanRows } from './PlanRows';
import { SignOutRow } from './SignOutRow';

function selectDownloadsSummary(state: RootState): string {
  const songCount = selectDownloadedCount(state);
  return songCount === 0
    ? 'None yet'
    : joinDetails(
        formatCount(songCount, 'song'),
        formatFileSize(selectDownloadedSizeBytes(state)),
      );
}

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { appVersion } = useServices();
  const accountQuery = useGetAccountQuery();
  const account = accountQuery.data;
  const downloadsSummary = useAppSelector(selectDownloadsSummary);
  return (
    <Screen>
      <Header />
      <OfflineBanner />
      <ScrollContent>
        <ScreenTitle title="Settings" style={styles.title} />
        {account ? (
          <>
            <FieldGroup>
              <NameRow displayName={account.displayName} />
              <ValueRow label="Email" value={account.email} />
            </FieldGroup>
            <PlanRows account={account} />
          </>
        ) : (
          <QueryFallback query={accountQuery} />
        )}
        <FieldGroup>
          <NotificationsRow />
          <ValueRow
            label="Storage"
            value="Downloads"
            detail={downloadsSummary}
            onPress={() => navigation.navigate('Downloads')}
          />
        </FieldGroup>
        <FieldGroup>
          <ValueRow
            label="Support"
            value="Help"
            onPress={() => navigation.navigate('Help')}
          />
          <ValueRow
            value="Privacy"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ValueRow
            value="Licences"
            onPress={() => navigation.navigate('Licences')}
          />
        </FieldGroup>
        <SignOutRow />
        <DeleteAccountRow isSubscribed={account?.isTierRenewing ?? false} />
      </ScrollContent>
      <Footer note={`Earmark ${appVersion}`} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginBottom: SPACING.sm },
});
