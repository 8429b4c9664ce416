import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  DeviceEventEmitter,
  Dimensions,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
} from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { confirmAction } from '@/components/confirmAction';
import { KickoffSheet } from '@/components/KickoffSheet';
import { openSheet } from '@/components/sheetStack';
import { SizePicker } from '@/components/SizePicker';
import { showToast } from '@/components/toast';
import { navigationRef } from '@/navigation/navigationRef';
import { MIN_TOUCH_SIZE, textVariants } from '@/theme';

import { buildLevelTeams, toUnsavedBoard } from '../support/boards';
import { NOW } from '../support/factories';
import {
  advanceTime,
  enterText,
  getRouteName,
  navigateTo,
  press,
  renderApp,
} from '../support/renderApp';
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

test.each(['TeamBoard', 'PlayerEditor', 'PasteList'])(
  'the %s route disables the full-screen back swipe',
  async (route) => {
    await renderApp({ route });
    expect(navigationRef.getCurrentOptions()).toMatchObject({ fullScreenGestureEnabled: false });
  },
);

test('the size options keep the minimum touch size, with hitSlop, in a narrow window', () => {
  const dimensions = { ...Dimensions.get('window'), width: 320 };
  const getDimensions = jest.spyOn(Dimensions, 'get').mockReturnValue(dimensions);
  render(<SizePicker value={5} onChange={jest.fn()} />);
  getDimensions.mockRestore();
  const option = screen.getByRole('radio', { name: '6-a-side' });
  expect(option).toHaveStyle({ minWidth: MIN_TOUCH_SIZE - 2 * option.props.hitSlop });
});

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

test('a sheet announces its title', async () => {
  await renderApp();
  await openConfirmation();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Delete?');
});

test.each([
  ['a completed', 1, State.END],
  ['a cancelled', 0, State.CANCELLED],
])('%s downward drag closes %i sheets', async (_, expectedCount, finalState) => {
  await renderApp();
  const onResult = await openConfirmation();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE, translationY: 200 },
      { state: finalState, translationY: 200 },
    ]),
  );
  await advanceTime(100);
  expect(onResult).toHaveBeenCalledTimes(expectedCount);
});

describe('a form in a sheet', () => {
  const WINDOW_HEIGHT = 844;
  const KEYBOARD_HEIGHT = 336;

  /** Returns the sheet's keyboard-avoiding container. */
  async function openForm() {
    await renderApp();
    await act(async () =>
      openSheet((close) => (
        <KickoffSheet details={{ kickoff: NOW, pitch: '' }} onSubmit={jest.fn()} onClose={close} />
      )),
    );
    return screen.UNSAFE_getAllByType(KeyboardAvoidingView).at(-1);
  }

  it('ends above an open keyboard', async () => {
    const [container] = (await openForm()).children;
    const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
    const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
    await act(async () => {
      fireEvent(container, 'layout', { nativeEvent: { layout }, persist: jest.fn() });
      const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
      DeviceEventEmitter.emit(eventName, { endCoordinates });
    });
    expect(container.children[0]).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
  });

  it('keeps its button inside the keyboard-avoiding view and outside the scroll view', async () => {
    const container = within(await openForm());
    expect(container.getByRole('button', { name: 'Done' })).toBeOnTheScreen();
    expect(within(container.UNSAFE_getByType(ScrollView)).queryByText('Done')).toBeNull();
  });

  it('gives a screen reader the error of the focused field', async () => {
    await openForm();
    await enterText('Pitch', 'x'.repeat(81));
    await press('Done');
    expect(screen.getByLabelText('Pitch').props.accessibilityHint).toContain('80');
  });
});

test('a toast calls onExpire when the app leaves the foreground', async () => {
  await renderApp();
  const onExpire = jest.fn();
  await act(async () => showToast({ message: 'Deleted', onExpire }));
  await act(async () => jest.mocked(AppState.addEventListener).mock.lastCall[1]('background'));
  expect(onExpire).toHaveBeenCalledTimes(1);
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

describe('the board on a 390-point phone', () => {
  const initialWindow = Dimensions.get('window');
  afterEach(() => act(() => Dimensions.set({ window: initialWindow })));

  function renderBoard(fontScale) {
    Dimensions.set({ window: { ...initialWindow, width: 390, height: 844, fontScale } });
    return renderApp({ ...toUnsavedBoard(buildLevelTeams()), route: 'TeamBoard' });
  }

  test.each([
    [1, '5 of 5'],
    [2, '5/5'],
  ])('at font scale %i counts a side as "%s"', async (fontScale, expectedLabel) => {
    await renderBoard(fontScale);

    expect(screen.getAllByText(expectedLabel)).toHaveLength(2);
  });

  test('at font scale 2 has compact totals, which leave room for the gap', async () => {
    await renderBoard(2);

    expect(screen.getByTestId('total-teamA')).toHaveStyle(textVariants.title);
  });
});
