import { Header, Screen } from '../../components';

export function NewSongScreen() {
  return (
    <Screen>
      <Header title="NewSong" />
    </Screen>
  );
}
