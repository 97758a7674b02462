import { screen } from '@testing-library/react-native';

import { pressButton, renderRoute } from '../../../../jest';
import {
  addListeningHelpers,
  createListeningEnvironment,
} from '../../player/__tests__/playerTesting';
import { requestDownloads } from '../downloadsSlice';

async function openDownloads() {
  const app = addListeningHelpers(
    await renderRoute('Downloads', undefined, createListeningEnvironment()),
  );
  await app.dispatchAndSettle(requestDownloads(['cells', 'enzymes']));
  return app;
}

it('shows the size of each download and the total', async () => {
  await openDownloads();

  expect(screen.getAllByText('2.4 MB · Biology')).toHaveLength(2);
  expect(screen.getByText('2 songs · 4.8 MB')).toBeOnTheScreen();
});

it('removes one download', async () => {
  await openDownloads();

  await pressButton('Remove download of Cells');

  expect(screen.getByText('1 song · 2.4 MB')).toBeOnTheScreen();
});

it('deletes every file after Remove all is confirmed', async () => {
  const { fileStore } = await openDownloads();

  await pressButton('Remove all');
  await pressButton('Remove');

  expect(fileStore.files.size).toBe(0);
});
