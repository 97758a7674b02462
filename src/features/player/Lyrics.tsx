import { useCallback, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Animated, { type SharedValue } from 'react-native-reanimated';

import type { SongLine } from '../../api/generated';
import { Highlight, Touchable } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  createThemedStyles,
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET_SIZE,
} from '../../theme';
import { EdgeFade } from './EdgeFade';
import { LyricLine } from './LyricLine';
import { getLineBoundaries, getSections } from './lyricTiming';
import { selectLyricsMode } from './playerSelectors';
import { seekPlayback } from './playerThunks';
import { getLinePhase } from './recall';
import type { LyricsMode } from './types';
import { useAutoScroll } from './useAutoScroll';
import { useBoundaryIndex } from './usePlaybackPosition';

/** Revealed lines are blanked again by a change of mode or a restart of the song. */
function useRevealedLines(mode: LyricsMode, isBeforeFirstLine: boolean) {
  const [revealedIndexes, setRevealedIndexes] = useState<number[]>([]);
  useEffect(() => setRevealedIndexes([]), [mode]);
  useEffect(() => {
    if (isBeforeFirstLine) {
      setRevealedIndexes([]);
    }
  }, [isBeforeFirstLine]);
  const revealLine = useCallback(
    (lineIndex: number) =>
      setRevealedIndexes(indexes => [...indexes, lineIndex]),
    [],
  );
  return { revealedIndexes, revealLine };
}

interface LyricsProps {
  lines: SongLine[];
  accent: string;
  positionMs: SharedValue<number>;
  onShowSource?: (lineIndex: number) => void;
}

export function Lyrics({ lines, ...lineProps }: LyricsProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const mode = useAppSelector(selectLyricsMode);
  const sections = useMemo(() => getSections(lines), [lines]);
  const boundariesMs = useMemo(() => getLineBoundaries(lines), [lines]);
  const currentIndex = useBoundaryIndex(boundariesMs);
  const { revealedIndexes, revealLine } = useRevealedLines(
    mode,
    currentIndex < 0,
  );
  const {
    isFollowing,
    resumeFollowing,
    recordLineHeight,
    bottomPadding,
    scrollViewProps,
  } = useAutoScroll(lines.length, currentIndex);

  const seekToLine = useCallback(
    (line: SongLine) => {
      dispatch(seekPlayback(line.startMs));
      resumeFollowing();
    },
    [dispatch, resumeFollowing],
  );

  return (
    <View style={styles.container}>
      <Animated.ScrollView
        {...scrollViewProps}
        testID="lyrics"
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottomPadding },
        ]}
      >
        {lines.map(line => (
          <LyricLine
            {...lineProps}
            key={line.index}
            line={line}
            sectionLabel={
              sections.find(section => section.firstLineIndex === line.index)
                ?.label
            }
            phase={getLinePhase(line.index, currentIndex)}
            mode={revealedIndexes.includes(line.index) ? 'singAlong' : mode}
            onSeek={seekToLine}
            onReveal={revealLine}
            onMeasure={recordLineHeight}
          />
        ))}
      </Animated.ScrollView>
      <View style={styles.overlay}>
        <EdgeFade edge="top" />
        <View style={styles.spacer} />
        <EdgeFade edge="bottom" />
        {!isFollowing && (
          <View style={styles.followBar}>
            <Touchable onPress={resumeFollowing} style={styles.followButton}>
              <Highlight
                accent={lineProps.accent}
                variant="label"
                style={styles.followLabel}
              >
                Back to current line
              </Highlight>
            </Touchable>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN, paddingTop: SPACING.md },
  overlay: {
    position: 'absolute',
    top: -1,
    bottom: -1,
    left: 0,
    right: 0,
    pointerEvents: 'box-none',
  },
  spacer: { flex: 1, pointerEvents: 'none' },
  followBar: { alignItems: 'center', backgroundColor: colors.background },
  followLabel: { paddingHorizontal: 12, paddingVertical: SPACING.sm },
  followButton: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
}));
