import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  buildAccount,
  createTestEnvironment,
  enterText,
  getCurrentRoute,
  pressButton,
  renderApp,
  TEST_TOKEN,
} from '../../../../jest';

const CURRENT_YEAR = new Date().getFullYear();

async function submitBirthYear(year: number) {
  const app = await renderApp(createTestEnvironment({ isSignedIn: false }));
  app.api.setReply('POST /auth/request-code', null);
  app.api.setReply('POST /auth/verify', {
    token: TEST_TOKEN,
    account: buildAccount(),
  });
  await enterText('Born in', String(year));
  await pressButton('Continue');
  return app;
}

async function submitEmail() {
  await enterText('Email', ' student@example.com ');
  await pressButton('Send code');
}

async function openCodeScreen() {
  const app = await submitBirthYear(CURRENT_YEAR - 16);
  await submitEmail();
  return app;
}

it('asks for all four digits of a short year', async () => {
  await submitBirthYear(11);

  expect(screen.getByRole('alert')).toHaveTextContent(/four digits/);
});

it('keeps a refusal across a restart', async () => {
  await renderApp(await submitBirthYear(CURRENT_YEAR - 12));

  expect(getCurrentRoute().name).toBe('AgeRefusal');
});

it.each([
  ['Yes', 'SignInEmail'],
  ['Not yet', 'AgeRefusal'],
])(
  'follows the birthday answer "%s" with %s in the thirteenth year',
  async (answer, routeName) => {
    await submitBirthYear(CURRENT_YEAR - 13);

    await pressButton(answer, 'radio');
    await pressButton('Continue');

    expect(getCurrentRoute().name).toBe(routeName);
  },
);

it('says when the email cannot be sent', async () => {
  const { api } = await submitBirthYear(CURRENT_YEAR - 16);
  api.setError('POST /auth/request-code', 503, 'mail_unavailable');

  await submitEmail();

  expect(screen.getByRole('alert')).toHaveTextContent(/can’t send emails/);
});

it('signs in as soon as six digits are entered', async () => {
  await openCodeScreen();

  await enterText('Code', '123456');

  expect(getCurrentRoute().name).toBe('Home');
});

it('sends a pasted code and email address without their spaces', async () => {
  const { api } = await openCodeScreen();

  await enterText('Code', ' 123 456\n');

  expect(api.getRequests('POST /auth/verify')).toMatchObject([
    { body: { code: '123456', email: 'student@example.com' } },
  ]);
});

it('says when the code is wrong', async () => {
  const { api } = await openCodeScreen();
  api.setError('POST /auth/verify', 400, 'code_incorrect');

  await enterText('Code', '123456');

  expect(screen.getByRole('alert')).toHaveTextContent(/That code isn’t right/);
});

it('spends no attempt on a seventh digit', async () => {
  const { api } = await openCodeScreen();
  api.setError('POST /auth/verify', 400, 'code_incorrect');
  await enterText('Code', '123456');

  await enterText('Code', '1234567');

  expect(api.getRequests('POST /auth/verify')).toHaveLength(1);
});

it('disables resending for 30 s', async () => {
  await openCodeScreen();

  await advanceTime(10_000);

  expect(
    screen.getByRole('button', { name: 'Send a new code, In 0:20' }),
  ).toBeDisabled();
});

it('resends the code after 30 s', async () => {
  const { api } = await openCodeScreen();
  await advanceTime(30_000);

  await pressButton(/Send a new code/);

  expect(api.getRequests('POST /auth/request-code')).toHaveLength(2);
});
