import { Header, Screen } from '../../components';

export function SignInCodeScreen() {
  return (
    <Screen>
      <Header title="SignInCode" />
    </Screen>
  );
}
