import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useEffect, useState } from 'react';

import { getErrorCode } from '../../api/errors';
import { type SongSummary, useGetSongQuery } from '../../api/generated';
import { isUnfinished, selectSong } from '../../api/songsApi';
import {
  Header,
  IconButton,
  OfflineBanner,
  QueryFallback,
  Screen,
  ScrollContent,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { SongMenu } from '../songMenu/SongMenu';
import { BlockedView } from './BlockedView';
import { FailedView } from './FailedView';
import { ProgressView } from './ProgressView';
import { RemovedView } from './RemovedView';
import { POLL_INTERVAL_MS } from './statusTracking';

function SongStatusView({ song }: { song: SongSummary }) {
  switch (song.status) {
    case 'blocked':
      return <BlockedView song={song} />;
    case 'failed':
      return <FailedView song={song} />;
    case 'hidden':
      return <RemovedView song={song} />;
    default:
      return <ProgressView song={song} />;
  }
}

export function GeneratingScreen({
  navigation,
  route,
}: ScreenProps<'Generating'>) {
  const { songId } = route.params;
  const isFocused = useIsFocused();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const librarySong = useAppSelector(state => selectSong(state, songId));
  // The library lacks the song if it was deleted, or if the library failed to load.
  const songQuery = useGetSongQuery(
    { songId },
    {
      skip: librarySong !== undefined,
      refetchOnMountOrArgChange: true,
      pollingInterval: POLL_INTERVAL_MS,
    },
  );
  const song = librarySong ?? songQuery.currentData;
  const isDeleted =
    !librarySong && getErrorCode(songQuery.error) === 'not_found';

  useEffect(() => {
    if (isDeleted && isFocused) {
      navigation.goBack();
    }
  }, [isDeleted, isFocused, navigation]);

  return (
    <Screen>
      <Header
        title={song && isUnfinished(song) ? 'Making your song' : 'Your song'}
        leading="collapse"
      >
        {librarySong && (
          <IconButton
            icon={Ellipsis}
            label="Song options"
            onPress={() => setIsMenuOpen(true)}
          />
        )}
      </Header>
      <OfflineBanner />
      {song ? (
        <SongStatusView song={song} />
      ) : (
        <ScrollContent>
          <QueryFallback query={songQuery} />
        </ScrollContent>
      )}
      <SongMenu
        songId={isMenuOpen ? songId : null}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}
