import { Header, Screen } from '../../components';

export function SettingsScreen() {
  return (
    <Screen>
      <Header title="Settings" />
    </Screen>
  );
}
