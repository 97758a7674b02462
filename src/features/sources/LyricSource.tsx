import { View } from 'react-native';

import type { SourceSpan } from '../../api/generated';
import { songsApi } from '../../api/songsApi';
import { Text } from '../../components';
import { createThemedStyles, SPACING } from '../../theme';
import { HighlightedNotes } from './HighlightedNotes';
import { splitNotesIntoSegments } from './segments';

interface LyricSourceProps {
  songId: string;
  lineIndex: number;
  notesText: string;
  spans: SourceSpan[];
  accent: string;
}

/** One lyric line above the lines of the notes that it came from. */
export function LyricSource({
  songId,
  lineIndex,
  notesText,
  spans,
  accent,
}: LyricSourceProps) {
  const styles = useStyles();
  const lyric = songsApi.useGetSongQuery({ songId }).data?.lines[lineIndex];
  const sourceLines = splitNotesIntoSegments(notesText, spans).filter(
    segments => segments.some(segment => segment.isHighlighted),
  );
  return (
    <View testID="lyric-source" style={styles.panel}>
      {lyric && <Text variant="lyric">{lyric.text}</Text>}
      <Text variant="label" color="textMuted">
        {sourceLines.length > 0 ? 'Comes from' : 'Comes from your title'}
      </Text>
      <HighlightedNotes lines={sourceLines} accent={accent} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.sm,
    padding: SPACING.md,
    borderWidth: 1,
    borderColor: colors.text,
  },
}));
