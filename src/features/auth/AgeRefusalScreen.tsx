import { Header, Screen } from '../../components';

export function AgeRefusalScreen() {
  return (
    <Screen>
      <Header title="AgeRefusal" />
    </Screen>
  );
}
