import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '@/App';
import { useSheetStack } from '@/components/sheetStack';
import { useToast } from '@/components/toast';
import { navigationRef } from '@/navigation/navigationRef';
import { LocalDatabase } from '@/store/localDatabase';

import { createTestServices } from './testServices';

const TAB_NAMES = ['Pick', 'Matches', 'Players', 'Stats', 'Settings'];

/** Runs pending promises, and the timers that are due within `durationMs`. */
export function advanceTime(durationMs = 0) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function navigateTo(name, params?) {
  await act(async () =>
    TAB_NAMES.includes(name)
      ? navigationRef.navigate('Tabs', { screen: name }, { pop: true })
      : navigationRef.navigate(name, params),
  );
  await advanceTime(100);
}

export function getRouteName() {
  return navigationRef.getCurrentRoute()?.name;
}

/** Presses the control with the accessible name `name` and lets its effects finish. */
export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(100);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(200);
}

/**
 * Renders the whole app on fake services. Takes the options of `createTestServices`, or
 * `services`, and `route` with `params`. `readState` loads what the device has stored.
 */
export async function renderApp({ route, params, services: givenServices, ...options } = {}) {
  const services = givenServices ?? createTestServices(options);
  useSheetStack.setState({ sheets: [] });
  useToast.setState({ toast: null });
  render(<App services={services} />);
  await advanceTime(100);
  await advanceTime(100);
  if (route) await navigateTo(route, params);
  async function readState() {
    const ownerId = services.auth.currentAccount?.id ?? 'guest';
    return (await LocalDatabase.open(ownerId, services)).getState();
  }
  return { services, readState };
}
