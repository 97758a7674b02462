import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { type SharedValue, useReducedMotion } from 'react-native-reanimated';

import type { SongLine, SongWord } from '../../api/generated';
import { Text, Touchable } from '../../components';
import { SPACING, TOUCH_TARGET_SIZE, TYPOGRAPHY } from '../../theme';
import { LyricWord, WORD_PADDING, WordHighlight } from './LyricWord';
import { isWordBlank, type LinePhase, maskLineText } from './recall';
import type { LyricsMode } from './types';

const SOURCE_ACTIONS = [{ name: 'showSource', label: 'Show in my notes' }];

interface LyricLineProps {
  line: SongLine;
  /** Set on the first line of a section. */
  sectionLabel?: string;
  phase: LinePhase;
  mode: LyricsMode;
  accent: string;
  positionMs: SharedValue<number>;
  onSeek: (line: SongLine) => void;
  onReveal: (lineIndex: number) => void;
  onShowSource?: (lineIndex: number) => void;
  onMeasure: (lineIndex: number, height: number) => void;
}

function LyricLineView({
  line,
  sectionLabel,
  phase,
  mode,
  accent,
  positionMs,
  onSeek,
  onReveal,
  onShowSource,
  onMeasure,
}: LyricLineProps) {
  const isMotionReduced = useReducedMotion();
  const hasBlank = line.words.some(word => isWordBlank(word, mode, phase));
  const blankShape = mode === 'hideLyrics' ? 'bar' : 'rule';
  const showSource = onShowSource && (() => onShowSource(line.index));

  function renderWord(word: SongWord, wordIndex: number) {
    const isGap = mode === 'fillGaps' && word.isKeyTerm;
    const isEmphasised = phase === 'current' || (isGap && phase === 'past');
    return (
      <LyricWord
        key={wordIndex}
        text={word.text}
        color={isEmphasised ? 'text' : 'textMuted'}
        blank={isWordBlank(word, mode, phase) ? blankShape : undefined}
      >
        {phase === 'current' && (
          <WordHighlight
            text={mode === 'hideLyrics' ? undefined : word.text}
            accent={accent}
            // The highlight reveals a gap, so it waits until the gap has passed.
            startMs={isGap ? word.endMs : word.startMs}
            durationMs={isMotionReduced ? 0 : word.endMs - word.startMs}
            positionMs={positionMs}
          />
        )}
      </LyricWord>
    );
  }

  return (
    <View
      onLayout={event => onMeasure(line.index, event.nativeEvent.layout.height)}
    >
      {sectionLabel && (
        <Text
          role="heading"
          variant="label"
          color="textMuted"
          style={styles.sectionLabel}
        >
          {sectionLabel}
        </Text>
      )}
      <Touchable
        testID={`lyric-line-${line.index}`}
        aria-label={
          mode === 'hideLyrics'
            ? `Hidden line ${line.index + 1}`
            : maskLineText(line, mode, phase, 'blank')
        }
        accessibilityHint={hasBlank ? 'Shows the words' : 'Plays from here'}
        accessibilityActions={showSource && SOURCE_ACTIONS}
        onAccessibilityAction={showSource}
        onPress={() => (hasBlank ? onReveal(line.index) : onSeek(line))}
        onLongPress={showSource}
      >
        <View aria-hidden style={styles.words}>
          {line.words.map(renderWord)}
        </View>
      </Touchable>
    </View>
  );
}

export const LyricLine = memo(LyricLineView);

const styles = StyleSheet.create({
  sectionLabel: { paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  words: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -WORD_PADDING,
    paddingVertical: (TOUCH_TARGET_SIZE - TYPOGRAPHY.lyric.lineHeight) / 2,
  },
});
