import { Header, Screen } from '../../components';

export function PlayerScreen() {
  return (
    <Screen>
      <Header title="Player" />
    </Screen>
  );
}
