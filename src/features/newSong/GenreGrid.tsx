import { memo } from 'react';
import { View } from 'react-native';

import type { Genre } from '../../api/generated';
import { Artwork, FieldRow, Text, Touchable } from '../../components';
import { GENRE_LABELS } from '../../formatting/labels';
import { useServices } from '../../services';
import { useAppDispatch } from '../../store/hooks';
import { createThemedStyles, SPACING, useSizeClass } from '../../theme';
import { editDraft } from './draftSlice';

const GENRES = Object.keys(GENRE_LABELS) as Genre[];
const ARTWORK_SEED = 7;

function useColumnCount(): number {
  const { hasLargeText, isNarrow } = useSizeClass();
  if (hasLargeText) {
    return 2;
  }
  return isNarrow ? 3 : 4;
}

interface GenreGridProps {
  selectedGenre: Genre;
  accent: string;
}

export const GenreGrid = memo(function GenreGridContent({
  selectedGenre,
  accent,
}: GenreGridProps) {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const width = `${Math.floor(100 / useColumnCount())}%` as const;

  function selectGenre(genre: Genre) {
    haptics.playFeedback('selection');
    dispatch(editDraft({ genre }));
  }

  return (
    <FieldRow label="Genre">
      <View role="radiogroup" aria-label="Genre" style={styles.grid}>
        {GENRES.map(genre => {
          const isSelected = genre === selectedGenre;
          const color = isSelected ? 'text' : 'textMuted';
          return (
            <Touchable
              key={genre}
              role="radio"
              aria-label={GENRE_LABELS[genre]}
              aria-checked={isSelected}
              onPress={() => selectGenre(genre)}
              style={[styles.cell, { width }]}
            >
              <Artwork
                genre={genre}
                seed={ARTWORK_SEED}
                size={44}
                color={color}
                accent={isSelected ? accent : undefined}
              />
              <View
                style={[
                  styles.underline,
                  isSelected && styles.selectedUnderline,
                ]}
              >
                <Text
                  variant="caption"
                  color={color}
                  align="center"
                  style={styles.name}
                >
                  {GENRE_LABELS[genre]}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </FieldRow>
  );
});

const useStyles = createThemedStyles(colors => ({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingTop: SPACING.xs,
    paddingBottom: 12,
  },
  cell: { alignItems: 'center', gap: 2 },
  underline: { borderBottomWidth: 1, borderColor: 'transparent' },
  selectedUnderline: { borderColor: colors.text },
  name: { fontSize: 13, lineHeight: 16 },
}));
