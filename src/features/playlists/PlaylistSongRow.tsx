import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';

import type { SongSummary } from '../../api/generated';
import { Icon, IconButton, SongRow } from '../../components';
import { joinDetails } from '../../formatting/text';
import { useAppSelector } from '../../store/hooks';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { describeProgress } from '../downloads/downloadMessages';
import {
  selectDownloadProgress,
  selectIsDownloaded,
} from '../downloads/downloadsSlice';
import {
  selectIsSongAvailable,
  selectQueueSongId,
} from '../player/playerSelectors';

interface PlaylistSongRowProps {
  song: SongSummary;
  onPlay: () => void;
  onOpenMenu: () => void;
}

export function PlaylistSongRow({
  song,
  onPlay,
  onOpenMenu,
}: PlaylistSongRowProps) {
  const isAvailable = useAppSelector(state =>
    selectIsSongAvailable(state, song.id),
  );
  const isDownloaded = useAppSelector(state =>
    selectIsDownloaded(state, song.id),
  );
  const progress = useAppSelector(state =>
    selectDownloadProgress(state, song.id),
  );
  const isCurrent = useAppSelector(selectQueueSongId) === song.id;
  const statusIcon = isCurrent ? AudioLines : isDownloaded && ArrowDownToLine;

  function getDetail() {
    if (progress !== null) {
      return describeProgress(progress);
    }
    return song.status === 'ready' && !isAvailable
      ? joinDetails(song.subject, 'Not downloaded')
      : undefined;
  }

  return (
    <SongRow
      song={song}
      detail={getDetail()}
      isDimmed={!isAvailable}
      disabled={!isAvailable}
      trailingLabel={joinDetails(
        isCurrent && 'Now playing',
        isDownloaded && 'Downloaded',
      )}
      onPress={onPlay}
      onLongPress={onOpenMenu}
      action={
        <View style={styles.trailing}>
          {statusIcon && (
            <View style={styles.status}>
              <Icon icon={statusIcon} size={16} />
            </View>
          )}
          <IconButton
            icon={Ellipsis}
            size={20}
            label={`Menu for ${song.title}`}
            onPress={onOpenMenu}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { marginLeft: SPACING.xs, marginRight: -SPACING.sm },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -PAGE_MARGIN / 2,
  },
});
