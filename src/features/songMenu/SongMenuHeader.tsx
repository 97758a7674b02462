import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../api/generated';
import {
  Artwork,
  Icon,
  ROW_ARTWORK_SIZE,
  Text,
  Touchable,
  useCloseSheet,
} from '../../components';
import { STATUS_LABELS } from '../../formatting/labels';
import { formatCount, joinDetails } from '../../formatting/text';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { getSubjectAccent, SPACING, useSizeClass } from '../../theme';

function describeSong(song: SongSummary): string {
  if (song.status !== 'ready') {
    return joinDetails(song.subject, STATUS_LABELS[song.status]);
  }
  return song.sourceSongId || song.factCount === null
    ? 'Saved from a shared link'
    : `${song.coveredFactCount} of ${formatCount(song.factCount, 'fact')} from your notes`;
}

/** For a ready song, opens the notes that it was made from. */
export function SongMenuHeader({ song }: { song: SongSummary }) {
  const navigation = useAppNavigation();
  const closeSheet = useCloseSheet();
  const { isNarrow } = useSizeClass();
  const isReady = song.status === 'ready';
  return (
    <Touchable
      aria-label={`${song.title}, ${describeSong(song)}`}
      disabled={!isReady}
      onPress={() =>
        closeSheet(() => navigation.navigate('Sources', { songId: song.id }))
      }
      style={[styles.header, isNarrow && styles.narrowHeader]}
    >
      <Artwork
        genre={song.genre}
        seed={song.seed}
        size={ROW_ARTWORK_SIZE}
        accent={isReady ? getSubjectAccent(song.subject) : undefined}
      />
      <View style={styles.texts}>
        <Text variant="heading" numberOfLines={2}>
          {song.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {describeSong(song)}
        </Text>
      </View>
      {isReady && <Icon icon={ChevronRight} size={18} color="textMuted" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  narrowHeader: { gap: SPACING.sm },
  texts: { flex: 1 },
});
