import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { selectAccount } from '../../api/accountApi';
import {
  type HelpCategory,
  useCreateHelpRequestMutation,
  useGetCatalogQuery,
} from '../../api/generated';
import { Header, OfflineBanner, Screen, Text } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { SPACING } from '../../theme';
import { DiscardDialog } from './DiscardDialog';
import { Helplines } from './Helplines';
import { HelpTopicFields } from './HelpTopicFields';
import { countExcessCharacters, MessageForm } from './MessageForm';
import { SentConfirmation } from './SentConfirmation';
import { SubmitFooter } from './SubmitFooter';

const MESSAGE_PLACEHOLDERS: Record<HelpCategory, string> = {
  question: 'What would you like to know?',
  bug: 'What went wrong, and what were you doing?',
  song_review: 'Why should we take another look?',
};

function UrgentHelp() {
  return (
    <>
      <Text variant="caption" color="textMuted" style={styles.helplinesNote}>
        We can’t reply straight away. If you need to talk to someone now, these
        are free.
      </Text>
      <Helplines />
    </>
  );
}

export function HelpScreen({ route }: ScreenProps<'Help'>) {
  const email = useAppSelector(state => selectAccount(state)?.email);
  const maxMessageLength = useGetCatalogQuery().data?.maxHelpMessageLength;
  const [category, setCategory] = useState(
    route.params?.category ?? 'question',
  );
  const [songId, setSongId] = useState(route.params?.songId ?? null);
  const [message, setMessage] = useState('');
  const [createHelpRequest, submission] = useCreateHelpRequestMutation();
  const hasMessage = message.trim() !== '';

  return (
    <Screen>
      <Header />
      <OfflineBanner />
      {submission.isSuccess ? (
        <SentConfirmation
          title="Message sent"
          message={`We’ll read it and reply to ${email ?? 'your email address'}.`}
        />
      ) : (
        <>
          <MessageForm
            title="Help"
            label="Message"
            placeholder={MESSAGE_PLACEHOLDERS[category]}
            value={message}
            maxCharacterCount={maxMessageLength}
            onChangeText={setMessage}
            footnote={<UrgentHelp />}
          >
            <HelpTopicFields
              category={category}
              songId={songId}
              onCategoryChange={setCategory}
              onSongChange={setSongId}
            />
          </MessageForm>
          <SubmitFooter
            label="Send"
            isValid={
              hasMessage &&
              countExcessCharacters(message, maxMessageLength) === 0
            }
            submission={submission}
            onSubmit={() =>
              createHelpRequest({
                helpSubmission: { category, songId, message: message.trim() },
              })
            }
          />
        </>
      )}
      <DiscardDialog hasUnsentText={hasMessage && !submission.isSuccess} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  helplinesNote: { marginTop: 'auto', paddingVertical: SPACING.sm },
});
