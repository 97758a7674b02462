import { screen } from '@testing-library/react-native';

import { dependencies } from '../../../../package.json';
import { pressButton, renderRoute } from '../../../../jest';
import { libraries } from '../licences.generated.json';

it('lists every dependency; `npm run generate:licences` updates the list', () => {
  const listedNames = libraries.map(({ name }) => name);

  expect(
    Object.keys(dependencies).filter(name => !listedNames.includes(name)),
  ).toEqual([]);
});

it('shows the text of an entry when it is pressed', async () => {
  await renderRoute('Licences');

  await pressButton(/^Flite,/);

  expect(screen.getByText(/Carnegie Mellon University/)).toBeVisible();
});
