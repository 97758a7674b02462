import { Header, Screen } from '../../components';

export function StemsScreen() {
  return (
    <Screen>
      <Header title="Stems" />
    </Screen>
  );
}
