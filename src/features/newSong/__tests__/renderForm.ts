import { screen } from '@testing-library/react-native';

import {
  buildSong,
  createTestEnvironment,
  type EnvironmentOptions,
  renderRoute,
} from '../../../../jest';
import type { DraftFields } from '../draftSlice';

export const NOTES = 'The nucleus controls the cell. Ribosomes make protein.';

export function renderForm(
  fields: Partial<DraftFields> = {},
  options?: EnvironmentOptions,
) {
  const environment = createTestEnvironment(options);
  environment.api.setReply('POST /songs', () => {
    const song = buildSong({ status: 'queued' });
    environment.api.setReply('GET /songs', [song]);
    return song;
  });
  return renderRoute(
    'NewSong',
    {
      prefill: { title: 'Cells', subject: 'Biology', notes: NOTES, ...fields },
    },
    environment,
  );
}

export function getNotes(): string {
  return screen.getByLabelText('Notes').props.value;
}
