import { useState } from 'react';

import { getErrorCode, getErrorMessage } from '../../api/errors';
import { useRequestCodeMutation } from '../../api/generated';
import { Button, TextField } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { SignInLayout } from './SignInLayout';

function getEmailErrorMessage(error: unknown): string {
  return getErrorCode(error) === 'invalid_request'
    ? 'That doesn’t look like an email address. Check the spelling.'
    : getErrorMessage(error);
}

export function SignInEmailScreen({
  navigation,
  route,
}: ScreenProps<'SignInEmail'>) {
  const [emailText, setEmailText] = useState('');
  const [requestCode, { error, isLoading, reset }] = useRequestCodeMutation();
  const email = emailText.trim();

  function changeEmail(text: string) {
    setEmailText(text);
    if (error) {
      reset();
    }
  }

  async function submitEmail() {
    if (!email || isLoading) {
      return;
    }
    const result = await requestCode({ codeRequest: { email } });
    if (!result.error && navigation.isFocused()) {
      navigation.navigate('SignInCode', { ...route.params, email });
    }
  }

  return (
    <SignInLayout
      title="What’s your email?"
      explanation="We’ll send you a code to sign in or make your account. No password needed."
      action={
        <Button
          label="Send code"
          isBusy={isLoading}
          disabled={!email}
          onPress={submitEmail}
        />
      }
    >
      <TextField
        label="Email"
        placeholder="you@example.com"
        error={error && getEmailErrorMessage(error)}
        value={emailText}
        onChangeText={changeEmail}
        onSubmitEditing={submitEmail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        autoFocus
      />
    </SignInLayout>
  );
}
