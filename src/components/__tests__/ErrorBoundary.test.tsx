import { screen } from '@testing-library/react-native';

import { createFakeCrashReporter } from '../../../dev/crashReporter.fake';
import { pressButton, renderComponent } from '../../../jest';
import { Text } from '..';
import { ErrorBoundary } from '../ErrorBoundary';

const RENDER_ERROR = new Error('Render failed');

async function renderFailingChild() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const crashReporter = createFakeCrashReporter();
  const Child = jest.fn().mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await renderComponent(
    <ErrorBoundary crashReporter={crashReporter}>
      <Child />
    </ErrorBoundary>,
  );
  return { Child, crashReporter };
}

it('reports a rendering error', async () => {
  const { crashReporter } = await renderFailingChild();

  expect(crashReporter.reportedErrors).toEqual([RENDER_ERROR]);
});

it('mounts its children again from the recovery button', async () => {
  const { Child } = await renderFailingChild();
  Child.mockImplementation(() => <Text>Library</Text>);

  await pressButton('Back to Earmark');

  expect(screen.getByText('Library')).toBeOnTheScreen();
});
