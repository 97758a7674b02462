import { useMemo } from 'react';
import { View } from 'react-native';

import { Artwork, Text, Touchable } from '../../components';
import { GENRE_LABELS } from '../../formatting/labels';
import { joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppSelector } from '../../store/hooks';
import {
  createThemedStyles,
  getSubjectAccent,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { getLineBoundaries } from './lyricTiming';
import { getPlaybackErrorText } from './playbackErrors';
import {
  selectLoadedSong,
  selectLyricsMode,
  selectPlaybackError,
  selectSongMetadata,
  selectTrack,
} from './playerSelectors';
import { maskLineText } from './recall';
import { NextButton, PlayButton } from './TransportButtons';
import type { SongMetadata } from './types';
import { useBoundaryIndex } from './usePlaybackPosition';

/** Returns `null` before the first line and while lyrics are hidden. */
function useCurrentLyric(): string | null {
  const lines = useAppSelector(selectLoadedSong)?.lines;
  const mode = useAppSelector(selectLyricsMode);
  const boundariesMs = useMemo(() => getLineBoundaries(lines ?? []), [lines]);
  const lineIndex = useBoundaryIndex(boundariesMs);
  const line = lines?.[lineIndex];
  return line && mode !== 'hideLyrics'
    ? maskLineText(line, mode, 'current', '____')
    : null;
}

function Caption({ song }: { song: SongMetadata }) {
  const lyric = useCurrentLyric();
  const errorCode = useAppSelector(selectPlaybackError);
  return (
    <Text variant="caption" color="textMuted" numberOfLines={1}>
      {errorCode
        ? getPlaybackErrorText(errorCode).cause
        : (lyric ?? joinDetails(song.subject, GENRE_LABELS[song.genre]))}
    </Text>
  );
}

/** Goes directly above a Footer. Renders nothing while the queue is empty. */
export function MiniPlayer() {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const track = useAppSelector(selectTrack);
  const song = useAppSelector(selectSongMetadata);
  if (track?.kind !== 'queue' || !song) {
    return null;
  }
  return (
    <View testID="mini-player" style={styles.bar}>
      <Touchable
        aria-label={`Now playing: ${song.title}`}
        onPress={() => navigation.navigate('Player')}
        style={styles.song}
      >
        <Artwork
          genre={song.genre}
          seed={song.seed}
          size={34}
          accent={getSubjectAccent(song.subject)}
        />
        <View style={styles.texts}>
          <Text numberOfLines={1}>{song.title}</Text>
          <Caption song={song} />
        </View>
      </Touchable>
      <View style={styles.buttons}>
        <PlayButton size={TOUCH_TARGET_SIZE} />
        <NextButton iconSize={20} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: PAGE_MARGIN,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  song: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
  buttons: { flexDirection: 'row', marginRight: -PAGE_MARGIN / 2 },
}));
