import { useIsFocused } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getMaxFontScale, Header, IconButton, Screen } from '../../components';
import { joinDetails } from '../../formatting/text';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { PAGE_MARGIN, TOUCH_TARGET_SIZE } from '../../theme';
import { SongMenu } from '../songMenu/SongMenu';
import { LyricsModePicker } from './LyricsModePicker';
import {
  selectIsTrackHidden,
  selectQueue,
  selectQueueSongId,
  selectSongMetadata,
  selectTrack,
} from './playerSelectors';
import { PlayerView } from './PlayerView';

const HEADER_BUTTONS_WIDTH = 3 * TOUCH_TARGET_SIZE + PAGE_MARGIN;
/** The advance of the monospace `label` type, with its letter spacing. */
const LABEL_CHARACTER_WIDTH = 8;

/** Omits the subject if it would push the queue position out of the header. */
function useHeaderTitle(): string {
  const { width, fontScale } = useWindowDimensions();
  const { songIds, index } = useAppSelector(selectQueue);
  const subject = useAppSelector(selectSongMetadata)?.subject;
  const position = songIds.length > 1 && `${index + 1} of ${songIds.length}`;
  const title = joinDetails(subject, position);
  const textScale = Math.min(fontScale, getMaxFontScale('label'));
  const isTooLong =
    title.length * LABEL_CHARACTER_WIDTH * textScale >
    width - HEADER_BUTTONS_WIDTH;
  return position && isTooLong ? `Song ${position}` : title;
}

export function PlayerScreen({ navigation }: ScreenProps<'Player'>) {
  const title = useHeaderTitle();
  const isFocused = useIsFocused();
  const track = useAppSelector(selectTrack);
  const isHidden = useAppSelector(selectIsTrackHidden);
  const songId = useAppSelector(selectQueueSongId);
  // The menu keeps its song when the queue advances underneath it.
  const [menuSongId, setMenuSongId] = useState<string | null>(null);

  useEffect(() => {
    if (!songId && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, songId]);

  const showSource = useCallback(
    (lineIndex: number) => {
      if (songId) {
        navigation.navigate('Sources', { songId, lineIndex });
      }
    },
    [navigation, songId],
  );

  return (
    <Screen>
      {track?.kind === 'queue' && (
        <>
          <Header title={title} titleAlign="left" leading="collapse">
            <IconButton
              icon={Flag}
              size={20}
              label="Report"
              onPress={() =>
                navigation.navigate('Report', { songId: track.songId })
              }
            />
            <IconButton
              icon={Ellipsis}
              label="Song menu"
              onPress={() => setMenuSongId(track.songId)}
            />
          </Header>
          <PlayerView songKey={track.songId} onShowSource={showSource} />
          {!isHidden && <LyricsModePicker />}
        </>
      )}
      <SongMenu songId={menuSongId} onClose={() => setMenuSongId(null)} />
    </Screen>
  );
}
