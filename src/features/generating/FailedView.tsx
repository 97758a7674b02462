import { getErrorCode, getErrorMessage } from '../../api/errors';
import { type SongSummary, useRetrySongMutation } from '../../api/generated';
import { storeSong } from '../../api/songsApi';
import { selectAccount } from '../../api/accountApi';
import { Button, FieldMessage, Footer, ValueRow } from '../../components';
import { formatQuota } from '../../formatting/quota';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import {
  useAppDispatch,
  useAppSelector,
  useIsOffline,
} from '../../store/hooks';
import { OutcomeLayout } from './OutcomeLayout';
import { useEditNotes } from './useEditNotes';

export function FailedView({ song }: { song: SongSummary }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isOffline = useIsOffline();
  const quota = useAppSelector(state => selectAccount(state)?.quota);
  const { editNotes, isLoadingNotes } = useEditNotes(song);
  const [retrySong, { error, isLoading }] = useRetrySongMutation();
  const isBusy = isLoading || isLoadingNotes;

  async function resubmitSong() {
    const result = await retrySong({ songId: song.id });
    if (result.data) {
      dispatch(storeSong(result.data, song.id));
      if (navigation.isFocused()) {
        navigation.setParams({ songId: result.data.id });
      }
    } else if (getErrorCode(result.error) === 'notes_purged') {
      await editNotes();
    }
  }

  return (
    <>
      <OutcomeLayout
        song={song}
        heading="That one didn’t work"
        explanation="Something went wrong on our side, so it hasn’t used any of today’s songs."
      >
        <ValueRow
          label="Notes"
          value="Edit notes"
          detail="Or pick another genre"
          disabled={isOffline || isBusy}
          onPress={editNotes}
        />
        <ValueRow
          label="Help"
          value="Tell us about it"
          detail="If it keeps happening"
          onPress={() =>
            navigation.navigate('Help', { category: 'bug', songId: song.id })
          }
        />
      </OutcomeLayout>
      <Footer note={quota && formatQuota(quota)}>
        <FieldMessage error={error && getErrorMessage(error)} />
        <Button
          label="Try again"
          isBusy={isBusy}
          disabled={isOffline}
          onPress={resubmitSong}
        />
      </Footer>
    </>
  );
}
