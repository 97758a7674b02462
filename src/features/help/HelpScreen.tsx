import { Header, Screen } from '../../components';

export function HelpScreen() {
  return (
    <Screen>
      <Header title="Help" />
    </Screen>
  );
}
