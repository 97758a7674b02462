import { fireEvent, screen } from '@testing-library/react-native';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';

import { pressButton, renderComponent, settleApp } from '../../../jest';
import { BottomSheet, MenuItem } from '..';

function Menu({ onRename = () => {}, keepsSheetOpen = false }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <BottomSheet label="Menu" isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <MenuItem
        icon={Pencil}
        label="Rename"
        onPress={onRename}
        keepsSheetOpen={keepsSheetOpen}
      />
    </BottomSheet>
  );
}

function isSheetVisible() {
  return screen.queryByText('Rename') !== null;
}

it('runs the action of a menu item after the sheet has closed', async () => {
  const onRename = jest.fn(isSheetVisible);
  await renderComponent(<Menu onRename={onRename} />);

  await pressButton('Rename');

  expect(onRename).toHaveReturnedWith(false);
});

it('runs the action once after a double press', async () => {
  const onRename = jest.fn();
  await renderComponent(<Menu onRename={onRename} />);

  fireEvent.press(screen.getByText('Rename'));
  await pressButton('Rename');

  expect(onRename).toHaveBeenCalledTimes(1);
});

it('stays open for an item with keepsSheetOpen', async () => {
  await renderComponent(<Menu keepsSheetOpen />);

  await pressButton('Rename');

  expect(isSheetVisible()).toBe(true);
});

it('closes on the Android back button', async () => {
  await renderComponent(<Menu />);

  fireEvent(screen.getByText('Rename'), 'requestClose');
  await settleApp();

  expect(isSheetVisible()).toBe(false);
});

it('closes on a press of the backdrop', async () => {
  await renderComponent(<Menu />);

  fireEvent.press(screen.getByTestId('TouchableOpacity'));
  await settleApp();

  expect(isSheetVisible()).toBe(false);
});

it.each([
  { distance: 30, isOpen: true },
  { distance: 120, isOpen: false },
])(
  'has isOpen $isOpen after a drag of $distance dp',
  async ({ distance, isOpen }) => {
    await renderComponent(<Menu />);
    const handle = screen.getByTestId('sheet-handle');

    fireEvent(handle, 'responderGrant', { nativeEvent: { pageY: 400 } });
    fireEvent(handle, 'responderRelease', {
      nativeEvent: { pageY: 400 + distance },
    });
    await settleApp();

    expect(isSheetVisible()).toBe(isOpen);
  },
);
