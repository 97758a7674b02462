import { screen } from '@testing-library/react-native';

import { enterText, pressButton, renderComponent } from '../../../jest';
import { RenameDialog } from '..';

async function renderDialog() {
  const onSubmit = jest.fn();
  await renderComponent(
    <RenameDialog
      isOpen
      title="Rename song"
      label="Title"
      initialValue="Cells"
      onSubmit={onSubmit}
      onCancel={() => {}}
    />,
  );
  return onSubmit;
}

it('submits the trimmed text', async () => {
  const onSubmit = await renderDialog();

  await enterText('Title', ' Osmosis ');
  await pressButton('Save');

  expect(onSubmit).toHaveBeenCalledWith('Osmosis');
});

it.each([
  ['only spaces', '  '],
  ['81 characters', 'x'.repeat(81)],
])('disables Save for %s', async (_description, text) => {
  await renderDialog();

  await enterText('Title', text);

  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
