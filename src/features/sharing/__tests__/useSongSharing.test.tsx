import { act, screen } from '@testing-library/react-native';

import { Button } from '../../../components';
import {
  buildSong,
  createTestEnvironment,
  pressButton,
  renderComponent,
} from '../../../../jest';
import { useSongSharing } from '../useSongSharing';

const SHARE = { token: 'abc', url: 'https://api.test/s/abc' };

function SharingButtons() {
  const { isShared, shareSong, revokeLink } = useSongSharing('song-1');
  return isShared ? (
    <Button label="Revoke" onPress={revokeLink} />
  ) : (
    <Button label="Share" onPress={shareSong} />
  );
}

function renderButtons({ isShared }: { isShared: boolean }) {
  const environment = createTestEnvironment({
    songs: [buildSong({ title: 'Cells', isShared })],
  });
  environment.api.setReply('POST /songs/song-1/share', SHARE);
  environment.api.setReply('DELETE /songs/song-1/share', null);
  return renderComponent(<SharingButtons />, environment);
}

it('opens the share sheet with the link', async () => {
  const { services } = await renderButtons({ isShared: false });

  await pressButton('Share');

  expect(services.shareSheet.sharedLinks).toEqual([
    { url: SHARE.url, message: 'Listen to “Cells” on Earmark' },
  ]);
});

it('offers to revoke the link after sharing', async () => {
  await renderButtons({ isShared: false });

  await pressButton('Share');

  expect(screen.getByText('Revoke')).toBeVisible();
});

it('says that the phone is offline instead of opening the sheet', async () => {
  const { services } = await renderButtons({ isShared: false });
  act(() => services.network.setConnected(false));

  await pressButton('Share');

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(services.shareSheet.sharedLinks).toEqual([]);
});

it('marks the song as not shared after revoking', async () => {
  await renderButtons({ isShared: true });

  await pressButton('Revoke');

  expect(screen.getByText('Share')).toBeVisible();
});

it('keeps the song shared when revoking fails', async () => {
  const { api } = await renderButtons({ isShared: true });
  api.setError('DELETE /songs/song-1/share', 500, 'internal_error');

  await pressButton('Revoke');

  expect(screen.getByText('Revoke')).toBeVisible();
});
