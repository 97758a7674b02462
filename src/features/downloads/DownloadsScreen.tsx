import CircleMinus from 'lucide-react-native/icons/circle-minus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { SongSummary } from '../../api/generated';
import { selectSongs } from '../../api/songsApi';
import {
  Button,
  ConfirmDialog,
  EmptyState,
  Footer,
  Header,
  IconButton,
  OfflineBanner,
  Screen,
  ScreenTitle,
  SongRow,
} from '../../components';
import { formatCount, joinDetails } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { PAGE_MARGIN } from '../../theme';
import { MiniPlayer } from '../player/MiniPlayer';
import { playQueue } from '../player/playerThunks';
import { RowList } from '../playlists/RowList';
import { describeProgress } from './downloadMessages';
import {
  removeDownloads,
  selectCompletedDownloads,
  selectDownload,
  selectDownloadedCount,
  selectDownloadedSizeBytes,
  selectDownloadProgress,
  selectPendingSongIds,
} from './downloadsSlice';
import { formatFileSize } from './formatFileSize';

function DownloadRow({
  song,
  onPlay,
}: {
  song: SongSummary;
  onPlay: () => void;
}) {
  const dispatch = useAppDispatch();
  const download = useAppSelector(state => selectDownload(state, song.id));
  const progress = useAppSelector(state =>
    selectDownloadProgress(state, song.id),
  );
  return (
    <SongRow
      song={song}
      detail={
        download
          ? joinDetails(formatFileSize(download.sizeBytes), song.subject)
          : describeProgress(progress ?? 0)
      }
      onPress={onPlay}
      action={
        <IconButton
          icon={download ? CircleMinus : X}
          size={20}
          label={`${download ? 'Remove' : 'Cancel'} download of ${song.title}`}
          onPress={() => dispatch(removeDownloads([song.id]))}
          style={styles.removeButton}
        />
      }
    />
  );
}

function StorageFooter({ songIds }: { songIds: string[] }) {
  const dispatch = useAppDispatch();
  const downloadedCount = useAppSelector(selectDownloadedCount);
  const totalSize = formatFileSize(useAppSelector(selectDownloadedSizeBytes));
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      {songIds.length > 0 && (
        <Footer
          note={joinDetails(formatCount(downloadedCount, 'song'), totalSize)}
        >
          <Button
            label="Remove all"
            variant="secondary"
            onPress={() => setIsDialogOpen(true)}
          />
        </Footer>
      )}
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="Remove all downloads?"
        message="The songs stay in your library, but they won’t play offline."
        confirmLabel="Remove"
        onConfirm={() => {
          dispatch(removeDownloads(songIds));
          setIsDialogOpen(false);
        }}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}

export function DownloadsScreen({ navigation }: ScreenProps<'Downloads'>) {
  const dispatch = useAppDispatch();
  const downloads = useAppSelector(selectCompletedDownloads);
  const pendingIds = useAppSelector(selectPendingSongIds);
  const songs = useAppSelector(selectSongs).filter(
    ({ id }) => id in downloads || pendingIds.includes(id),
  );
  const songIds = songs.map(song => song.id);

  function playFromIndex(startIndex: number) {
    dispatch(playQueue({ songIds, startIndex }));
    navigation.navigate('Player');
  }

  return (
    <Screen>
      <Header />
      <OfflineBanner />
      <RowList
        data={songs}
        renderItem={({ item, index }) => (
          <DownloadRow song={item} onPlay={() => playFromIndex(index)} />
        )}
        ListHeaderComponent={<ScreenTitle title="Downloads" />}
        ListEmptyComponent={
          <EmptyState
            message="Download a song from its menu to play it without signal."
            action={{
              label: 'Go to your songs',
              onPress: () => navigation.popTo('Home', { tab: 'library' }),
            }}
          />
        }
      />
      <MiniPlayer />
      <StorageFooter songIds={songIds} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  removeButton: { marginRight: -PAGE_MARGIN / 2 },
});
