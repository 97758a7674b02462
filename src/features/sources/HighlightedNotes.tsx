import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';
import { SPACING } from '../../theme';
import type { Segment } from './segments';

interface HighlightedNotesProps {
  lines: Segment[][];
  accent: string;
}

export function HighlightedNotes({ lines, accent }: HighlightedNotesProps) {
  return (
    <View style={styles.lines}>
      {lines.map((segments, lineIndex) => (
        <Text
          key={lineIndex}
          color="textMuted"
          accessibilityHint={
            segments.some(segment => segment.isHighlighted)
              ? 'In the song'
              : 'Not in the song'
          }
        >
          {segments.map(({ text, isHighlighted }, segmentIndex) =>
            isHighlighted ? (
              <Text
                key={segmentIndex}
                testID="sung-passage"
                color="onAccent"
                style={{ backgroundColor: accent }}
              >
                {text}
              </Text>
            ) : (
              text
            ),
          )}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ lines: { gap: SPACING.sm } });
