import { Header, Screen } from '../../components';

export function PlansScreen() {
  return (
    <Screen>
      <Header title="Plans" />
    </Screen>
  );
}
