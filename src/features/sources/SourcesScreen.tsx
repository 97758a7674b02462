import { Header, Screen } from '../../components';

export function SourcesScreen() {
  return (
    <Screen>
      <Header title="Sources" />
    </Screen>
  );
}
