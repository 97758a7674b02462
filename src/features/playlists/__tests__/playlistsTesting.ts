import {
  createListeningEnvironment,
  SONG_IDS,
} from '../../player/__tests__/playerTesting';

export const PLAYLIST = {
  id: 'biology',
  name: 'Biology',
  subject: 'Biology',
  isAuto: true,
  songIds: SONG_IDS,
  createdAt: '2026-05-01T10:00:00Z',
};

export function createPlaylistEnvironment() {
  const environment = createListeningEnvironment();
  environment.api.setReply('GET /playlists', [PLAYLIST]);
  return environment;
}
