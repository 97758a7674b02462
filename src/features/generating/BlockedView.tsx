import Phone from 'lucide-react-native/icons/phone';
import { Linking } from 'react-native';

import { selectAccount } from '../../api/accountApi';
import type { HarmCategory, SongSummary } from '../../api/generated';
import { Button, FieldGroup, Footer, Icon, ValueRow } from '../../components';
import { formatQuota } from '../../formatting/quota';
import { useAppSelector, useIsOffline, useShowToast } from '../../store/hooks';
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

const HELPLINES = [
  {
    region: 'UK',
    name: 'Childline',
    detail: 'Call 0800 1111',
    phoneNumber: '08001111',
  },
  {
    region: 'US',
    name: '988 Lifeline',
    detail: 'Call or text 988',
    phoneNumber: '988',
  },
];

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

function Helplines() {
  const showToast = useShowToast();
  return (
    <FieldGroup>
      {HELPLINES.map(({ region, name, detail, phoneNumber }) => (
        <ValueRow
          key={region}
          label={region}
          value={name}
          detail={detail}
          trailing={<Icon icon={Phone} size={18} />}
          onPress={() =>
            Linking.openURL(`tel:${phoneNumber}`).catch(() =>
              showToast(`${detail} from any phone.`),
            )
          }
        />
      ))}
    </FieldGroup>
  );
}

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
