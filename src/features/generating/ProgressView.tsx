import { StyleSheet } from 'react-native';

import type { SongSummary } from '../../api/generated';
import { Button, Footer, ScrollContent, Text } from '../../components';
import { GENRE_LABELS } from '../../formatting/labels';
import {
  formatCount,
  formatDuration,
  joinDetails,
} from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectAreNotificationsEnabled } from '../../store/preferencesSlice';
import { SPACING } from '../../theme';
import { playQueue } from '../player/playerThunks';
import { BackToLibraryFooter } from './BackToLibraryFooter';
import { SongHeading } from './SongHeading';
import { Stepper } from './Stepper';

function LeaveNotice() {
  const areNotificationsEnabled = useAppSelector(selectAreNotificationsEnabled);
  return (
    <Text
      variant="caption"
      color="textMuted"
      align="center"
      style={styles.notice}
    >
      {areNotificationsEnabled
        ? 'You can leave. We’ll tell you when it’s ready.'
        : 'You can leave. It will be in your library.'}
    </Text>
  );
}

function PlayFooter({ song }: { song: SongSummary }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();

  function playSong() {
    dispatch(playQueue({ songIds: [song.id], startIndex: 0 }));
    // Replaces this screen, unless the Player is already open below it.
    navigation.popTo('Player');
  }

  return (
    <Footer
      note={
        song.factCount
          ? `${song.coveredFactCount} of ${formatCount(song.factCount, 'fact')} in this song`
          : undefined
      }
    >
      <Button label="Play song" onPress={playSong} />
    </Footer>
  );
}

export function ProgressView({ song }: { song: SongSummary }) {
  const isReady = song.status === 'ready';
  const detail = isReady
    ? joinDetails(
        GENRE_LABELS[song.genre],
        formatDuration(song.durationMs ?? 0),
      )
    : 'Takes about a minute';
  return (
    <>
      <ScrollContent>
        <SongHeading song={song} detail={detail} />
        <Stepper song={song} />
        {!isReady && <LeaveNotice />}
      </ScrollContent>
      {isReady ? <PlayFooter song={song} /> : <BackToLibraryFooter />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: 'auto', paddingTop: SPACING.sm },
});
