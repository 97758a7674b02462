import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../api/errors';
import {
  EmptyState,
  Header,
  IconButton,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScrollContent,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { SPACING } from '../../theme';
import { SharedSongPlayer } from '../player/SharedSongPlayer';
import { SaveCopyFooter } from './SaveCopyFooter';
import { useGetSharedSongQuery } from './sharingApi';

export function SharedSongScreen({
  route,
  navigation,
}: ScreenProps<'SharedSong'>) {
  const { token } = route.params;
  const query = useGetSharedSongQuery({ token });
  const isUnavailable = getErrorCode(query.error) === 'share_unavailable';
  // A failed refetch keeps the earlier data.
  const song = isUnavailable ? undefined : query.currentData;
  const openLibrary = () => navigation.popTo('Home', { tab: 'library' });

  return (
    <Screen>
      <Header title="Shared song" leading="close">
        {song && (
          <IconButton
            icon={Flag}
            label="Report"
            onPress={() => navigation.navigate('Report', { shareToken: token })}
          />
        )}
      </Header>
      <OfflineBanner />
      {song ? (
        <>
          <View style={styles.player}>
            <SharedSongPlayer shareToken={token} song={song} />
          </View>
          <SaveCopyFooter
            token={token}
            isSaved={song.savedSongId !== null}
            onOpenLibrary={openLibrary}
          />
        </>
      ) : (
        <ScrollContent>
          {isUnavailable ? (
            <EmptyState
              message="This song is no longer available"
              detail="The link was turned off, or the song was removed."
              action={{ label: 'Open my library', onPress: openLibrary }}
            />
          ) : (
            <QueryFallback query={query} />
          )}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  player: { flex: 1, paddingBottom: SPACING.sm },
});
