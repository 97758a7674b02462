import { EmptyState, ScrollContent } from '../../components';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { getPlaybackErrorText } from './playbackErrors';
import { selectQueueSongId } from './playerSelectors';
import { resumePlayback } from './playerThunks';
import type { PlaybackErrorCode } from './types';

export function PlaybackErrorState({ code }: { code: PlaybackErrorCode }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const songId = useAppSelector(selectQueueSongId);
  const { cause, nextStep } = getPlaybackErrorText(code);
  const helpAction = {
    label: 'Ask us about it',
    onPress: () =>
      navigation.navigate('Help', { category: 'song_review', songId }),
  };
  const retryAction = {
    label: 'Retry',
    onPress: () => dispatch(resumePlayback()),
  };
  return (
    <ScrollContent>
      <EmptyState
        message={cause}
        detail={nextStep}
        action={code === 'song_hidden' ? helpAction : retryAction}
      />
    </ScrollContent>
  );
}
