import { selectAccount } from '../../api/accountApi';
import type { HarmCategory, SongSummary } from '../../api/generated';
import { Button, Footer, ValueRow } from '../../components';
import { formatQuota } from '../../formatting/quota';
import { useAppSelector, useIsOffline } from '../../store/hooks';
import { Helplines } from '../help/Helplines';
import { OutcomeLayout } from './OutcomeLayout';
import { ReviewRequestRow } from './ReviewRequestRow';
import { useEditNotes } from './useEditNotes';

const CATEGORY_LABELS: Record<HarmCategory, string> = {
  hate: 'Hateful language',
  bullying: 'Words that could hurt someone',
  self_harm: 'Self-harm',
  sexual_content: 'Sexual content',
  violence: 'Threats or violence',
  dangerous_instructions: 'Dangerous instructions',
};

const DEFAULT_MESSAGE = {
  heading: 'We can’t sing these notes',
  explanation:
    'Our safety check flagged part of them. Take that part out and have another go.',
};

const SELF_HARM_MESSAGE = {
  heading: 'Are you doing OK?',
  explanation:
    'We can’t sing these notes. If any of this is about you or a friend, you can talk to someone now, for free.',
};

export function BlockedView({ song }: { song: SongSummary }) {
  const isOffline = useIsOffline();
  const quota = useAppSelector(state => selectAccount(state)?.quota);
  const { editNotes, isLoadingNotes } = useEditNotes(song);
  const isSelfHarm = song.blockReason === 'self_harm';
  return (
    <>
      <OutcomeLayout
        song={song}
        {...(isSelfHarm ? SELF_HARM_MESSAGE : DEFAULT_MESSAGE)}
      >
        {isSelfHarm && <Helplines />}
        {song.blockReason && (
          <ValueRow label="Reason" value={CATEGORY_LABELS[song.blockReason]} />
        )}
        <ReviewRequestRow songId={song.id} />
      </OutcomeLayout>
      <Footer note={quota && formatQuota(quota)}>
        <Button
          label="Edit notes"
          isBusy={isLoadingNotes}
          disabled={isOffline}
          onPress={editNotes}
        />
      </Footer>
    </>
  );
}
