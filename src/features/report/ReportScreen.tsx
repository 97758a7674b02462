import { useState } from 'react';

import { type ReportReason, useGetCatalogQuery } from '../../api/generated';
import {
  FieldGroup,
  Header,
  OfflineBanner,
  Screen,
  Text,
  ValueRow,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { DiscardDialog } from '../help/DiscardDialog';
import { Helplines } from '../help/Helplines';
import { countExcessCharacters, MessageForm } from '../help/MessageForm';
import { SentConfirmation } from '../help/SentConfirmation';
import { SubmitFooter } from '../help/SubmitFooter';
import { ReasonField } from './ReasonField';
import { useReportTarget } from './useReportTarget';

function ReportConfirmation({ reason }: { reason: ReportReason | null }) {
  return (
    <SentConfirmation
      title="Report received"
      message="Thanks for telling us. We’ll check this song and remove it if it shouldn’t be here."
    >
      {reason === 'harmful' && (
        <>
          <Text color="textMuted">
            If it upset you, you can talk to someone now.
          </Text>
          <Helplines />
        </>
      )}
    </SentConfirmation>
  );
}

export function ReportScreen({ route }: ScreenProps<'Report'>) {
  const { title, submission, sendReport } = useReportTarget(route.params);
  const maxCommentLength = useGetCatalogQuery().data?.maxReportCommentLength;
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [comment, setComment] = useState('');

  return (
    <Screen>
      <Header title="Report" leading="close" />
      <OfflineBanner />
      {submission.isSuccess ? (
        <ReportConfirmation reason={reason} />
      ) : (
        <>
          <MessageForm
            title="What’s wrong?"
            label="Comment"
            placeholder="Tell us more, if you like."
            value={comment}
            maxCharacterCount={maxCommentLength}
            onChangeText={setComment}
          >
            {title !== undefined && (
              <FieldGroup>
                <ValueRow
                  label="Song"
                  value={title}
                  detail={
                    'shareToken' in route.params
                      ? 'Whoever shared it won’t be told who reported it.'
                      : undefined
                  }
                />
              </FieldGroup>
            )}
            <ReasonField reason={reason} onChange={setReason} />
          </MessageForm>
          <SubmitFooter
            label="Send report"
            isValid={
              reason !== null &&
              countExcessCharacters(comment, maxCommentLength) === 0
            }
            submission={submission}
            onSubmit={() =>
              reason && sendReport({ reason, comment: comment.trim() || null })
            }
          />
        </>
      )}
      <DiscardDialog
        hasUnsentText={comment.trim() !== '' && !submission.isSuccess}
      />
    </Screen>
  );
}
