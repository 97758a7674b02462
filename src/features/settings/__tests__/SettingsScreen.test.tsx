import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import type { Account } from '../../../api/generated';
import { selectAreNotificationsEnabled } from '../../../store/preferencesSlice';
import {
  buildAccount,
  createTestEnvironment,
  enterText,
  getCurrentRoute,
  pressButton,
  renderRoute,
} from '../../../../jest';

const PLUS_PLAN = {
  tier: 'plus',
  tierExpiresAt: '2100-02-10T12:00:00Z',
  isTierRenewing: true,
} as const;
const ALERTS_SWITCH = 'Alert me when a song is ready';

function renderSettings(account: Partial<Account> = {}) {
  return renderRoute(
    'Settings',
    undefined,
    createTestEnvironment({ account: buildAccount(account) }),
  );
}

it('shows the new name after a change', async () => {
  const { api } = await renderSettings();
  const account = buildAccount({ displayName: 'Night owl' });
  api.setReply('PATCH /me', account);
  api.setReply('GET /me', account);

  await pressButton(/^Name,/);
  await enterText('Name or nickname', 'Night owl');
  await pressButton('Save');

  expect(screen.getByText('Night owl')).toBeVisible();
});

describe('plan', () => {
  it.each([
    [true, 'Renews 10 February'],
    [false, 'Ends 10 February'],
  ])(
    'with isTierRenewing %s shows "%s"',
    async (isTierRenewing, expectedText) => {
      await renderSettings({ ...PLUS_PLAN, isTierRenewing });

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('cancels through the subscription management of the phone', async () => {
    const { services } = await renderSettings(PLUS_PLAN);
    const openManagement = jest.spyOn(
      services.billing,
      'openSubscriptionManagement',
    );

    await pressButton('Cancel subscription');

    expect(openManagement).toHaveBeenCalledTimes(1);
  });

  it('has no subscription row on the free tier', async () => {
    await renderSettings();

    expect(screen.queryByText(/subscription/)).toBeNull();
  });
});

describe('alerts', () => {
  it('stores the preference when the switch is turned off', async () => {
    const environment = createTestEnvironment();
    await environment.services.notifier.requestPermission();
    const { store } = await renderRoute('Settings', undefined, environment);

    await pressButton(ALERTS_SWITCH, 'switch');

    expect(selectAreNotificationsEnabled(store.getState())).toBe(false);
  });

  it('turns on once permission is granted', async () => {
    await renderSettings();

    await pressButton(ALERTS_SWITCH, 'switch');

    expect(screen.getByRole('switch')).toBeChecked();
  });

  it('leads to the settings of the phone when permission is refused', async () => {
    const { services } = await renderSettings();
    services.notifier.grantsPermission = false;

    await pressButton(ALERTS_SWITCH, 'switch');
    await pressButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});

describe('account', () => {
  it('signs out after confirmation', async () => {
    await renderSettings();

    await pressButton('Sign out');
    await pressButton('Yes, sign out');

    expect(getCurrentRoute().name).toBe('Welcome');
  });

  it('says that deletion keeps saved copies and the store subscription', async () => {
    await renderSettings();

    await pressButton('Delete account');

    expect(screen.getByText(/Friends keep copies/)).toBeOnTheScreen();
    expect(screen.getByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  it('removes the token after deletion', async () => {
    const { api, services } = await renderSettings();
    api.setReply('DELETE /me', null);

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await services.tokenStore.loadCredentials()).toBeNull();
  });

  it('stays signed in and says so when deletion fails', async () => {
    const { api } = await renderSettings();
    api.setError('DELETE /me', 500, 'internal_error');

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(
      screen.getByText(/Something went wrong on our side/),
    ).toBeOnTheScreen();
  });

  it('disables deletion while offline', async () => {
    const { services } = await renderSettings();

    act(() => services.network.setConnected(false));

    expect(
      screen.getByRole('button', { name: /^Delete account/ }),
    ).toBeDisabled();
  });
});
