import { createShareService } from '@/services/createShareService.web';

const writeText = jest.fn();
const originalNavigator = Object.getOwnPropertyDescriptor(globalThis, 'navigator');

function shareTextWith(share) {
  writeText.mockClear();
  const value = { share, clipboard: { writeText } };
  Object.defineProperty(globalThis, 'navigator', { value, configurable: true });
  return createShareService().shareText('Teams');
}

afterAll(
  () => originalNavigator && Object.defineProperty(globalThis, 'navigator', originalNavigator),
);

test('a dismissed share sheet leaves the clipboard unchanged', async () => {
  const outcome = await shareTextWith(() => Promise.reject(new DOMException('', 'AbortError')));

  expect(outcome).toBe('dismissed');
  expect(writeText).not.toHaveBeenCalled();
});

test('the text is copied when the browser refuses the share sheet', async () => {
  const outcome = await shareTextWith(() =>
    Promise.reject(new DOMException('', 'NotAllowedError')),
  );

  expect(outcome).toBe('copied');
  expect(writeText).toHaveBeenCalledWith('Teams');
});
