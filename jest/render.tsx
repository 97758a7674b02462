import { jest } from '@jest/globals';
import { CommonActions, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  act,
  cleanupAsync,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { navigationRef } from '../src/navigation/navigationRef';
import { NavigationRoot } from '../src/navigation/NavigationRoot';
import type { RootStackParamList, RouteName } from '../src/navigation/types';
import { createAppStore } from '../src/store/createStore';
import { useAppSelector } from '../src/store/hooks';
import { startApp } from '../src/store/startApp';
import { createTestEnvironment, type TestEnvironment } from './environment';

// Long enough for a request, a sheet or a dialog; shorter than a toast or a poll.
const SETTLE_DURATION_MS = 500;
const SETTLE_STEP_COUNT = 10;

export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Advances in steps, because React renders only at the end of each `act`. */
export async function settleApp(): Promise<void> {
  for (let stepIndex = 0; stepIndex < SETTLE_STEP_COUNT; stepIndex += 1) {
    await advanceTime(SETTLE_DURATION_MS / SETTLE_STEP_COUNT);
  }
}

export async function pressButton(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export async function enterText(label: string, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await settleApp();
}

export function getCurrentRoute() {
  const route = navigationRef.getCurrentRoute();
  return { name: route?.name, params: route?.params };
}

/** Starts the store, with its listeners and cache, without any component. */
export async function startStore(
  environment: TestEnvironment = createTestEnvironment(),
) {
  const store = createAppStore(environment.services);
  store.dispatch(startApp());
  await jest.advanceTimersByTimeAsync(SETTLE_DURATION_MS);
  return { ...environment, store };
}

async function renderWithProviders(
  element: ReactElement,
  environment: TestEnvironment,
) {
  // A second render in one test is a restart, so the first must be unmounted.
  await cleanupAsync();
  const store = createAppStore(environment.services);
  render(
    <AppProviders services={environment.services} store={store}>
      {element}
    </AppProviders>,
  );
  await settleApp();
  return { ...environment, store };
}

/** Renders the whole app at its first screen. */
export function renderApp(
  environment: TestEnvironment = createTestEnvironment(),
) {
  return renderWithProviders(<NavigationRoot />, environment);
}

/** Renders the whole app and opens one route on top of Home. */
export async function renderRoute<Name extends RouteName>(
  name: Name,
  params?: RootStackParamList[Name],
  environment?: TestEnvironment,
) {
  const app = await renderApp(environment);
  act(() => navigationRef.dispatch(CommonActions.navigate(name, params)));
  await settleApp();
  return app;
}

const Stack = createNativeStackNavigator();

function SingleScreenNavigator({ element }: { element: ReactElement }) {
  if (useAppSelector(state => state.session.status) === 'restoring') {
    return null;
  }
  return (
    <NavigationContainer>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Test">{() => element}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/** Renders one component that does not navigate, with the store and services. */
export function renderComponent(
  element: ReactElement,
  environment: TestEnvironment = createTestEnvironment(),
) {
  return renderWithProviders(
    <SingleScreenNavigator element={element} />,
    environment,
  );
}
