import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { useVerifyCodeMutation } from '../../api/generated';
import { Button, TextField } from '../../components';
import { getDeviceTimezone } from '../../formatting/time';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { completeSignIn } from '../../store/sessionThunks';
import { ResendCodeButton } from './ResendCodeButton';
import { SignInLayout } from './SignInLayout';

const CODE_DIGIT_COUNT = 6;

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email, ageAnswer } = route.params;
  const dispatch = useAppDispatch();
  const [digits, setDigits] = useState('');
  const [verifyCode, { error, isLoading, reset }] = useVerifyCodeMutation();

  async function submitCode(code: string) {
    const { data } = await verifyCode({
      codeVerification: {
        ...ageAnswer,
        email,
        code,
        timezone: getDeviceTimezone(),
      },
    });
    if (data) {
      dispatch(completeSignIn(data));
    }
  }

  function changeCode(text: string) {
    const code = text.replace(/\D/g, '').slice(0, CODE_DIGIT_COUNT);
    // A seventh digit must not spend another attempt on the same code.
    if (code === digits || isLoading) {
      return;
    }
    setDigits(code);
    reset();
    if (code.length === CODE_DIGIT_COUNT) {
      submitCode(code);
    }
  }

  return (
    <SignInLayout
      title="Check your email"
      explanation={`We sent a six-digit code to\n${email}`}
      action={
        <Button
          label="Sign in"
          isBusy={isLoading}
          disabled={digits.length < CODE_DIGIT_COUNT}
          onPress={() => submitCode(digits)}
        />
      }
    >
      <TextField
        label="Code"
        variant="title"
        placeholder="––––––"
        hint="It works for ten minutes."
        error={error && getErrorMessage(error)}
        value={digits}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.code}
      />
      <ResendCodeButton email={email} onSent={() => changeCode('')} />
    </SignInLayout>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: 8 } });
