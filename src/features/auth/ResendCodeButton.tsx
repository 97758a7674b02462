import { useEffect, useState } from 'react';

import { getErrorMessage } from '../../api/errors';
import { useRequestCodeMutation } from '../../api/generated';
import { ValueRow } from '../../components';
import { formatDuration } from '../../formatting/text';
import { useShowToast } from '../../store/hooks';

const RESEND_DELAY_MS = 30_000;

interface ResendCodeButtonProps {
  email: string;
  onSent: () => void;
}

export function ResendCodeButton({ email, onSent }: ResendCodeButtonProps) {
  const showToast = useShowToast();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  // Clock times rather than a counter: timers stop while the user reads their email.
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [nowMs, setNowMs] = useState(sentAtMs);
  const elapsedMs = Math.max(0, Math.round((nowMs - sentAtMs) / 1000) * 1000);
  const isWaiting = elapsedMs < RESEND_DELAY_MS;

  useEffect(() => {
    if (isWaiting) {
      const timer = setInterval(() => setNowMs(Date.now()), 1000);
      return () => clearInterval(timer);
    }
  }, [isWaiting]);

  async function resendCode() {
    const { error } = await requestCode({ codeRequest: { email } });
    showToast(error ? getErrorMessage(error) : 'We’ve sent you a new code.');
    if (!error) {
      setSentAtMs(Date.now());
      onSent();
    }
  }

  return (
    <ValueRow
      value="Send a new code"
      detail={
        isWaiting
          ? `In ${formatDuration(RESEND_DELAY_MS - elapsedMs)}`
          : 'Check your junk folder first'
      }
      disabled={isWaiting || isLoading}
      onPress={resendCode}
    />
  );
}
