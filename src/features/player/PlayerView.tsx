import { StyleSheet, View } from 'react-native';

import { LoadingState } from '../../components';
import { useAppSelector } from '../../store/hooks';
import {
  getSubjectAccent,
  PAGE_MARGIN,
  SPACING,
  useSizeClass,
} from '../../theme';
import { Lyrics } from './Lyrics';
import { PlaybackErrorState } from './PlaybackErrorState';
import {
  selectLoadedSong,
  selectLyricsMode,
  selectPlaybackError,
  selectSongMetadata,
} from './playerSelectors';
import { SeekBar } from './SeekBar';
import { SongHeading } from './SongHeading';
import { SpeedButton } from './SpeedButton';
import {
  NextButton,
  PlayButton,
  PreviousButton,
  RepeatButton,
} from './TransportButtons';
import type { LyricsMode } from './types';
import { usePlaybackPosition } from './usePlaybackPosition';

const MODE_HINTS: Partial<Record<LyricsMode, string>> = {
  fillGaps: 'Sing the missing words',
  hideLyrics: 'Tap a line to see it',
};

interface PlayerViewProps {
  /** Changes with the song, which resets the scroll position and revealed lines. */
  songKey: string;
  onShowSource?: (lineIndex: number) => void;
}

/** The current track's heading, lyrics, seek bar and transport controls. */
export function PlayerView({ songKey, onShowSource }: PlayerViewProps) {
  const { isShort } = useSizeClass();
  const metadata = useAppSelector(selectSongMetadata);
  const song = useAppSelector(selectLoadedSong);
  const errorCode = useAppSelector(selectPlaybackError);
  const mode = useAppSelector(selectLyricsMode);
  const positionMs = usePlaybackPosition();

  function renderLyrics() {
    if (errorCode) {
      return <PlaybackErrorState code={errorCode} />;
    }
    if (!song) {
      return <LoadingState />;
    }
    return (
      <Lyrics
        key={songKey}
        lines={song.lines}
        accent={getSubjectAccent(song.subject)}
        positionMs={positionMs}
        onShowSource={onShowSource}
      />
    );
  }

  return (
    <View style={styles.container}>
      {metadata && <SongHeading song={metadata} />}
      {renderLyrics()}
      {errorCode !== 'song_hidden' && (
        <View style={styles.controls}>
          <SeekBar
            durationMs={metadata?.durationMs ?? 0}
            lines={song?.lines}
            positionMs={positionMs}
            hint={errorCode ? undefined : MODE_HINTS[mode]}
          />
          <View style={styles.transport}>
            <RepeatButton />
            <PreviousButton />
            <PlayButton size={isShort ? 56 : 64} isFilled />
            <NextButton />
            <SpeedButton />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  controls: { paddingHorizontal: PAGE_MARGIN, paddingBottom: SPACING.sm },
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
    // Aligns the outer icons, rather than their touch targets, with the margin.
    marginHorizontal: -PAGE_MARGIN / 2,
  },
});
