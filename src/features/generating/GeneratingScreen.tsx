import { Header, Screen } from '../../components';

export function GeneratingScreen() {
  return (
    <Screen>
      <Header title="Generating" />
    </Screen>
  );
}
