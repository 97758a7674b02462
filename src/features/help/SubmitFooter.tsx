import { getErrorMessage } from '../../api/errors';
import { Button, FieldMessage, Footer } from '../../components';
import { useServices } from '../../services';
import { useIsOffline } from '../../store/hooks';

interface SubmitFooterProps {
  label: string;
  isValid: boolean;
  submission: { isLoading: boolean; error?: unknown };
  onSubmit: () => void;
}

export function SubmitFooter({
  label,
  isValid,
  submission,
  onSubmit,
}: SubmitFooterProps) {
  const isOffline = useIsOffline();
  const { haptics } = useServices();
  return (
    <Footer>
      {isOffline ? (
        <FieldMessage hint="Connect to send this." />
      ) : (
        <FieldMessage
          error={submission.error ? getErrorMessage(submission.error) : null}
        />
      )}
      <Button
        label={label}
        isBusy={submission.isLoading}
        disabled={!isValid || isOffline}
        onPress={() => {
          haptics.playFeedback('impact');
          onSubmit();
        }}
      />
    </Footer>
  );
}
