import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { confirmAction } from '@/components/confirmAction';
import { openSheet } from '@/components/sheetStack';
import { showToast } from '@/components/toast';

import { advanceTime, getRouteName, navigateTo, press, renderApp } from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const CONFIRMATION = { title: 'Delete?', message: 'It will be gone.', confirmLabel: 'Yes' };

async function openConfirmation() {
  const onResult = jest.fn();
  await act(async () => void confirmAction(CONFIRMATION).then(onResult));
  return onResult;
}

test.each(['Matches', 'Players', 'Stats', 'Settings'])(
  'the %s tab opens its route',
  async (name) => {
    await renderApp();
    await press(name, 'tab');
    expect(getRouteName()).toBe(name);
  },
);

test('a storage read failure offers a retry that opens the app', async () => {
  const services = createTestServices();
  services.storage.failReads = true;
  await renderApp({ services });
  expect(screen.getByText('Couldn’t open your data')).toBeOnTheScreen();

  services.storage.failReads = false;
  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Pick' })).toBeOnTheScreen();
});

test('a render error shows a screen that returns to the first tab', async () => {
  function ThrowingSheet() {
    throw new Error('Simulated render error.');
  }
  await renderApp({ route: 'Privacy' });
  jest.mocked(console.error).mockImplementation(() => undefined);
  await act(async () => openSheet(() => <ThrowingSheet />));

  await press('Back to the start');

  expect(getRouteName()).toBe('Pick');
});

test('confirmAction resolves with true on confirmation', async () => {
  await renderApp();
  const onResult = await openConfirmation();
  await press('Yes');
  expect(onResult).toHaveBeenCalledWith(true);
});

test('the hardware back button closes a sheet and keeps the route', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ route: 'Privacy' });
  const onResult = await openConfirmation();

  await act(async () => addEventListener.mock.lastCall[1]());

  expect(onResult).toHaveBeenCalledWith(false);
  expect(getRouteName()).toBe('Privacy');
});

test('navigation closes an open sheet', async () => {
  await renderApp();
  await openConfirmation();
  await navigateTo('Privacy');
  expect(screen.queryByText('Delete?')).toBeNull();
});

test('a sheet hides the screen beneath it from accessibility', async () => {
  await renderApp();
  await openConfirmation();
  expect(screen.queryByRole('tab', { name: 'Pick' })).toBeNull();
});

test('a toast calls onExpire after its timeout', async () => {
  await renderApp();
  const onExpire = jest.fn();
  await act(async () => showToast({ message: 'Deleted', onExpire }));
  await advanceTime(10_000);
  expect(onExpire).toHaveBeenCalledTimes(1);
});

test('pressing a toast action prevents onExpire', async () => {
  await renderApp();
  const onExpire = jest.fn();
  const action = { label: 'Undo', onPress: jest.fn() };
  await act(async () => showToast({ message: 'Deleted', action, onExpire }));

  await press('Undo');
  await advanceTime(10_000);

  expect(action.onPress).toHaveBeenCalledTimes(1);
  expect(onExpire).not.toHaveBeenCalled();
});
