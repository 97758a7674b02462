import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../api/generated';
import { isUnfinished } from '../../api/songsApi';
import { LiveArtwork, Text } from '../../components';
import { getSubjectAccent, SPACING, useSizeClass } from '../../theme';

const MAX_LARGE_TITLE_LENGTH = 40;

interface SongHeadingProps {
  song: SongSummary;
  detail: string;
}

/** Artwork above the title, or beside it on a short screen. */
export function SongHeading({ song, detail }: SongHeadingProps) {
  const { hasLargeText, isShort } = useSizeClass();
  const isRow = isShort && !hasLargeText;
  const align = isRow ? 'left' : 'center';
  return (
    <View style={isRow ? styles.row : styles.column}>
      <LiveArtwork
        genre={song.genre}
        seed={song.seed}
        size={isShort ? 104 : 180}
        accent={getSubjectAccent(song.subject)}
        isRotating={isUnfinished(song)}
      />
      <View style={isRow ? styles.rowTexts : styles.columnTexts}>
        <Text
          variant={
            isShort || song.title.length > MAX_LARGE_TITLE_LENGTH
              ? 'lyric'
              : 'title'
          }
          align={align}
          numberOfLines={3}
        >
          {song.title}
        </Text>
        <Text variant="caption" color="textMuted" align={align}>
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  column: {
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  rowTexts: { flex: 1 },
  columnTexts: { alignSelf: 'stretch' },
});
