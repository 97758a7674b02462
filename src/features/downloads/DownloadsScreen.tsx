import { Header, Screen } from '../../components';

export function DownloadsScreen() {
  return (
    <Screen>
      <Header title="Downloads" />
    </Screen>
  );
}
