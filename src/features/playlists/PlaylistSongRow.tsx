import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';

import type { SongSummary } from '../../api/generated';
import { Icon, IconButton, SongRow } from '../../components';
import { joinDetails } from '../../formatting/text';
import { useAppSelector } from '../../store/hooks';
import { PAGE_MARGIN } from '../../theme';
import { describeProgress } from '../downloads/downloadMessages';
import {
  selectDownloadProgress,
  selectIsDownloaded,
} from '../downloads/downloadsSlice';
import { selectIsSongAvailable } from '../player/playerSelectors';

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

  function getDetail() {
    if (progress !== null) {
      return describeProgress(progress);
    }
    return song.status === 'ready' && !isAvailable
      ? joinDetails('Not downloaded', song.subject)
      : undefined;
  }

  return (
    <SongRow
      song={song}
      detail={getDetail()}
      isDimmed={!isAvailable}
      disabled={!isAvailable}
      trailing={isDownloaded && <Icon icon={ArrowDownToLine} size={15} />}
      trailingLabel={isDownloaded ? 'Downloaded' : undefined}
      onPress={onPlay}
      onLongPress={onOpenMenu}
      action={
        <IconButton
          icon={Ellipsis}
          size={20}
          label={`Menu for ${song.title}`}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  menuButton: { marginRight: -PAGE_MARGIN / 2 },
});
