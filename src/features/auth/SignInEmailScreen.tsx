import { Header, Screen } from '../../components';

export function SignInEmailScreen() {
  return (
    <Screen>
      <Header title="SignInEmail" />
    </Screen>
  );
}
