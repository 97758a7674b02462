import { memo } from 'react';

import type { SongSummary } from '../../api/generated';
import { SongRow, StatusChip } from '../../components';
import { STATUS_LABELS } from '../../formatting/labels';
import { joinDetails } from '../../formatting/text';
import { useAppSelector, useIsOffline, useShowToast } from '../../store/hooks';
import { selectIsDownloaded } from '../downloads/downloadsSlice';

const ACCESSIBILITY_ACTIONS = [{ name: 'openMenu', label: 'Song options' }];

interface LibraryRowProps {
  song: SongSummary;
  onOpen: (song: SongSummary) => void;
  onOpenMenu: (songId: string) => void;
}

export const LibraryRow = memo(function LibraryRowContent({
  song,
  onOpen,
  onOpenMenu,
}: LibraryRowProps) {
  const showToast = useShowToast();
  const isDownloaded = useAppSelector(state =>
    selectIsDownloaded(state, song.id),
  );
  const isUnavailable =
    useIsOffline() && song.status === 'ready' && !isDownloaded;
  const menuProps = {
    onLongPress: () => onOpenMenu(song.id),
    onAccessibilityAction: () => onOpenMenu(song.id),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
  };

  if (isUnavailable) {
    return (
      <SongRow
        song={song}
        detail={joinDetails(song.subject, 'Not downloaded')}
        isDimmed
        onPress={() =>
          showToast('This song isn’t downloaded. Connect to play it.')
        }
        {...menuProps}
      />
    );
  }
  return (
    <SongRow
      song={song}
      trailing={<StatusChip status={song.status} isDownloaded={isDownloaded} />}
      trailingLabel={isDownloaded ? 'Downloaded' : STATUS_LABELS[song.status]}
      onPress={() => onOpen(song)}
      {...menuProps}
    />
  );
});
