import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { SongSummary } from '../api/generated';
import { GENRE_LABELS } from '../formatting/labels';
import { formatDuration, joinDetails } from '../formatting/text';
import {
  createThemedStyles,
  getSubjectAccent,
  SPACING,
  useSizeClass,
} from '../theme';
import { Artwork } from './artwork/Artwork';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';
import { useRowHeight } from './useRowHeight';

export const ROW_ARTWORK_SIZE = 48;

interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  leading: ReactNode;
  title: string;
  detail: string;
  /** Decoration inside the row's button, such as a StatusChip. */
  trailing?: ReactNode;
  /** What `trailing` shows, for screen readers. */
  trailingLabel?: string;
  /** A separate control after the row's button, such as a menu or drag handle. */
  action?: ReactNode;
  isDimmed?: boolean;
}

/** A two-line row with a divider, `useRowHeight()` tall. */
export function ListRow({
  leading,
  title,
  detail,
  trailing,
  trailingLabel,
  action,
  isDimmed,
  ...touchableProps
}: ListRowProps) {
  const styles = useStyles();
  const height = useRowHeight();
  const { hasLargeText } = useSizeClass();
  return (
    <View style={[styles.row, { height }]}>
      <Touchable
        aria-label={[title, detail, trailingLabel].filter(Boolean).join(', ')}
        style={styles.button}
        {...touchableProps}
      >
        {leading}
        <View style={styles.texts}>
          <View style={styles.line}>
            <Text
              variant="heading"
              color={isDimmed ? 'textMuted' : 'text'}
              numberOfLines={1}
              style={styles.texts}
            >
              {title}
            </Text>
            {!hasLargeText && trailing}
          </View>
          <View style={styles.line}>
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              style={styles.texts}
            >
              {detail}
            </Text>
            {hasLargeText && trailing}
          </View>
        </View>
      </Touchable>
      {action}
    </View>
  );
}

type RowSong = Pick<
  SongSummary,
  'title' | 'subject' | 'genre' | 'seed' | 'status' | 'durationMs'
>;

function getSongDetail({
  status,
  subject,
  genre,
  durationMs,
}: RowSong): string {
  if (status === 'hidden') {
    return 'Removed after review';
  }
  return joinDetails(
    subject,
    GENRE_LABELS[genre],
    durationMs ? formatDuration(durationMs) : null,
  );
}

interface SongRowProps extends Omit<
  ListRowProps,
  'leading' | 'title' | 'detail'
> {
  song: RowSong;
  /** Defaults to subject, genre and duration. */
  detail?: string;
}

export function SongRow({
  song,
  detail = getSongDetail(song),
  ...rowProps
}: SongRowProps) {
  const isDimmed = rowProps.isDimmed || song.status === 'hidden';
  const hasDisc = song.status === 'ready' && !isDimmed;
  return (
    <ListRow
      {...rowProps}
      title={song.title}
      detail={detail}
      isDimmed={isDimmed}
      leading={
        <Artwork
          genre={song.genre}
          seed={song.seed}
          size={ROW_ARTWORK_SIZE}
          accent={hasDisc ? getSubjectAccent(song.subject) : undefined}
          color={isDimmed ? 'textDisabled' : 'text'}
        />
      }
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  texts: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
