import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import X from 'lucide-react-native/icons/x';

import { MenuItem, Spinner } from '../../components';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showToast } from '../../store/toastSlice';
import { OnlineMenuItem } from '../songMenu/OnlineMenuItem';
import {
  removeDownloads,
  requestDownloads,
  selectCompletedDownloads,
  selectPendingSongIds,
} from './downloadsSlice';

interface DownloadMenuItemProps {
  songIds: string[];
  downloadLabel: string;
}

/** Downloads `songIds`, cancels their downloads or removes them, as their state requires. */
export function DownloadMenuItem({
  songIds,
  downloadLabel,
}: DownloadMenuItemProps) {
  const dispatch = useAppDispatch();
  const downloads = useAppSelector(selectCompletedDownloads);
  const pendingIds = useAppSelector(selectPendingSongIds).filter(songId =>
    songIds.includes(songId),
  );
  const noun = songIds.length === 1 ? 'download' : 'downloads';

  if (pendingIds.length > 0) {
    return (
      <MenuItem
        icon={X}
        label={`Cancel ${noun}`}
        trailing={<Spinner color="textMuted" />}
        onPress={() => dispatch(removeDownloads(pendingIds))}
      />
    );
  }
  if (songIds.every(songId => songId in downloads)) {
    return (
      <MenuItem
        icon={CircleMinus}
        label={`Remove ${noun}`}
        onPress={() => dispatch(removeDownloads(songIds))}
      />
    );
  }
  return (
    <OnlineMenuItem
      icon={ArrowDownToLine}
      label={downloadLabel}
      onPress={() => {
        dispatch(showToast('Downloading…'));
        dispatch(requestDownloads(songIds));
      }}
    />
  );
}
