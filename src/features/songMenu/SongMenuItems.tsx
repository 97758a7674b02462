import AudioLines from 'lucide-react-native/icons/audio-lines';
import Flag from 'lucide-react-native/icons/flag';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';

import { selectAccount } from '../../api/accountApi';
import type { SongSummary } from '../../api/generated';
import { MenuItem } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { DownloadMenuItem } from '../downloads/DownloadMenuItem';
import { editPlaylist } from '../playlists/playlistsThunks';
import { LearnedCount } from '../quiz/LearnedCount';
import { useSongSharing } from '../sharing/useSongSharing';
import { OnlineMenuItem } from './OnlineMenuItem';

export type SongDialog = 'addToPlaylist' | 'rename' | 'delete';

interface SongMenuItemsProps {
  song: SongSummary;
  playlistId?: string;
  onOpenDialog: (dialog: SongDialog) => void;
}

function ReadySongItems({
  song,
  playlistId,
  onOpenDialog,
}: SongMenuItemsProps) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const hasStems = useAppSelector(selectAccount)?.limits.hasStems;
  const songId = song.id;
  const { isShared, shareSong, revokeLink } = useSongSharing(songId);
  return (
    <>
      <OnlineMenuItem
        icon={Plus}
        label="Add to playlist"
        onPress={() => onOpenDialog('addToPlaylist')}
      />
      {playlistId && (
        <OnlineMenuItem
          icon={Minus}
          label="Remove from playlist"
          onPress={() =>
            dispatch(editPlaylist({ kind: 'removeSong', playlistId, songId }))
          }
        />
      )}
      <DownloadMenuItem
        songIds={[songId]}
        downloadLabel="Download for offline"
      />
      <OnlineMenuItem icon={Share} label="Share" onPress={shareSong} />
      {isShared && (
        <OnlineMenuItem icon={X} label="Revoke link" onPress={revokeLink} />
      )}
      <MenuItem
        icon={GraduationCap}
        label="Quiz this song"
        trailing={<LearnedCount songId={songId} />}
        onPress={() => navigation.navigate('Quiz', { songId })}
      />
      <OnlineMenuItem
        icon={Pencil}
        label="Rename"
        onPress={() => onOpenDialog('rename')}
      />
      {hasStems && (
        <OnlineMenuItem
          icon={AudioLines}
          label="Download stems"
          onPress={() => navigation.navigate('Stems', { songId })}
        />
      )}
      <OnlineMenuItem
        icon={Flag}
        label="Report"
        onPress={() => navigation.navigate('Report', { songId })}
      />
    </>
  );
}

export function SongMenuItems(props: SongMenuItemsProps) {
  return (
    <>
      {props.song.status === 'ready' && <ReadySongItems {...props} />}
      <OnlineMenuItem
        icon={Trash}
        label="Delete"
        onPress={() => props.onOpenDialog('delete')}
      />
    </>
  );
}
