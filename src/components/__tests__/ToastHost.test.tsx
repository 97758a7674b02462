import { act, screen } from '@testing-library/react-native';

import { showToast } from '../../store/toastSlice';
import { advanceTime, renderComponent } from '../../../jest';

it('removes a toast once it has been shown', async () => {
  const { store } = await renderComponent(<></>);
  act(() => store.dispatch(showToast('Saved.')));

  await advanceTime(4000);

  expect(screen.queryByText('Saved.')).toBeNull();
});

it('gives a second toast its full duration', async () => {
  const { store } = await renderComponent(<></>);
  act(() => store.dispatch(showToast('Saved.')));
  await advanceTime(2000);

  act(() => store.dispatch(showToast('Deleted.')));
  await advanceTime(2000);

  expect(screen.getByRole('alert')).toHaveTextContent('Deleted.');
});
