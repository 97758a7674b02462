import { StyleSheet, View } from 'react-native';

import { LiveArtwork, Text } from '../../components';
import { GENRE_LABELS, LEVEL_LABELS } from '../../formatting/labels';
import { countCharacters, joinDetails } from '../../formatting/text';
import { useAppSelector } from '../../store/hooks';
import {
  getSubjectAccent,
  PAGE_MARGIN,
  SPACING,
  useSizeClass,
} from '../../theme';
import { selectIsAudible, selectIsTrackHidden } from './playerSelectors';
import type { SongMetadata } from './types';

/** About two lines of the subtitle type. */
const MAX_LARGE_TITLE_LENGTH = 34;

export function SongHeading({ song }: { song: SongMetadata }) {
  const { hasLargeText, isShort } = useSizeClass();
  const isAudible = useAppSelector(selectIsAudible);
  const isHidden = useAppSelector(selectIsTrackHidden);
  const isLarge =
    !isShort && countCharacters(song.title) <= MAX_LARGE_TITLE_LENGTH;
  return (
    <View style={styles.heading}>
      <LiveArtwork
        genre={song.genre}
        seed={song.seed}
        size={isShort ? 52 : 72}
        accent={isHidden ? undefined : getSubjectAccent(song.subject)}
        isRotating={isAudible}
      />
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={isLarge ? 'subtitle' : 'heading'}
          numberOfLines={isShort ? 1 : 2}
        >
          {song.title}
        </Text>
        {/* With large text, the lyrics need this space. */}
        {!(hasLargeText && isShort) && (
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {joinDetails(
              song.level !== 'other' && LEVEL_LABELS[song.level],
              GENRE_LABELS[song.genre],
            )}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: PAGE_MARGIN,
    paddingVertical: SPACING.xs,
  },
  texts: { flex: 1 },
});
