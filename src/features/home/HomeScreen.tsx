import { Header, Screen } from '../../components';

export function HomeScreen() {
  return (
    <Screen>
      <Header title="Home" />
    </Screen>
  );
}
