import { Header, Screen } from '../../components';

export function PrivacyScreen() {
  return (
    <Screen>
      <Header title="Privacy" />
    </Screen>
  );
}
