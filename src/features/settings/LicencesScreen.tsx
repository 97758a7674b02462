import { Header, Screen } from '../../components';

export function LicencesScreen() {
  return (
    <Screen>
      <Header title="Licences" />
    </Screen>
  );
}
