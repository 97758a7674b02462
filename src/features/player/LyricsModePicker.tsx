import { ScrollView, StyleSheet } from 'react-native';

import { Chip, ChipGroup } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { selectSettings } from './playerSelectors';
import { changeLyricsMode } from './playerThunks';
import { LYRICS_MODES, type LyricsMode } from './types';

const MODE_LABELS: Record<LyricsMode, string> = {
  singAlong: 'Sing along',
  fillGaps: 'Fill the gaps',
  hideLyrics: 'Hide lyrics',
};

/** Scrolls sideways at large text sizes, where wrapping would crowd out the lyrics. */
export function LyricsModePicker() {
  const dispatch = useAppDispatch();
  const { lyricsMode } = useAppSelector(selectSettings);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <ChipGroup label="Lyrics mode">
        {LYRICS_MODES.map(mode => (
          <Chip
            key={mode}
            label={MODE_LABELS[mode]}
            isSelected={mode === lyricsMode}
            onPress={() => dispatch(changeLyricsMode(mode))}
          />
        ))}
      </ChipGroup>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginBottom: SPACING.sm },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
});
