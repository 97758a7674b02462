import { Header, Screen } from '../../components';

export function PlaylistScreen() {
  return (
    <Screen>
      <Header title="Playlist" />
    </Screen>
  );
}
