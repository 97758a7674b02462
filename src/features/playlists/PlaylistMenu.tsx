import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { PlaylistDetail } from '../../api/generated';
import {
  BottomSheet,
  ConfirmDialog,
  IconButton,
  RenameDialog,
  Text,
} from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch } from '../../store/hooks';
import { SPACING } from '../../theme';
import { DownloadMenuItem } from '../downloads/DownloadMenuItem';
import { MenuOfflineBanner, OnlineMenuItem } from '../songMenu/OnlineMenuItem';
import { editPlaylist } from './playlistsThunks';
import { getReadySongIds, usePlaylistSongs } from './playlistSongs';

type MenuStep = 'closed' | 'sheet' | 'rename' | 'confirmDelete' | 'delete';

export function PlaylistMenu({ playlist }: { playlist: PlaylistDetail }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<MenuStep>('closed');
  const readySongIds = getReadySongIds(usePlaylistSongs(playlist));
  const closeMenu = () => setStep('closed');

  function renamePlaylist(name: string) {
    dispatch(editPlaylist({ kind: 'rename', playlistId: playlist.id, name }));
    closeMenu();
  }

  // Deleting unmounts this component, so it waits until the dialog has closed.
  function deleteIfConfirmed() {
    if (step === 'delete') {
      navigation.goBack();
      dispatch(editPlaylist({ kind: 'delete', playlistId: playlist.id }));
    }
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Playlist menu"
        onPress={() => setStep('sheet')}
      />
      <BottomSheet
        label="Playlist menu"
        isOpen={step === 'sheet'}
        onClose={closeMenu}
      >
        <Text variant="heading" numberOfLines={2} style={styles.title}>
          {playlist.name}
        </Text>
        <MenuOfflineBanner />
        {readySongIds.length > 0 && (
          <DownloadMenuItem
            songIds={readySongIds}
            downloadLabel="Download all"
          />
        )}
        <OnlineMenuItem
          icon={Pencil}
          label="Rename"
          onPress={() => setStep('rename')}
        />
        <OnlineMenuItem
          icon={Trash}
          label="Delete playlist"
          onPress={() => setStep('confirmDelete')}
        />
      </BottomSheet>
      <RenameDialog
        isOpen={step === 'rename'}
        title="Rename playlist"
        label="Playlist name"
        initialValue={playlist.name}
        onSubmit={renamePlaylist}
        onCancel={closeMenu}
      />
      <ConfirmDialog
        isOpen={step === 'confirmDelete'}
        title="Delete this playlist?"
        message={`The songs in “${playlist.name}” stay in your library.`}
        confirmLabel="Delete"
        onConfirm={() => setStep('delete')}
        onCancel={closeMenu}
        onClosed={deleteIfConfirmed}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
