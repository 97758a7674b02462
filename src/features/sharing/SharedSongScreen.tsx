import { Header, Screen } from '../../components';

export function SharedSongScreen() {
  return (
    <Screen>
      <Header title="SharedSong" />
    </Screen>
  );
}
