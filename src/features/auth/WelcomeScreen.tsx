import { Header, Screen } from '../../components';

export function WelcomeScreen() {
  return (
    <Screen>
      <Header title="Welcome" />
    </Screen>
  );
}
