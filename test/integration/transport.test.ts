import { createTestAccount, STACK } from '../support/emulators';
import { disconnectFromEmulators, startEmulatorDevice } from '../support/sync/emulatorDevice';

afterEach(disconnectFromEmulators);

test('a device listens over WebChannel, as on a phone', async () => {
  const openRequest = jest.spyOn(XMLHttpRequest.prototype, 'open');

  await startEmulatorDevice(await createTestAccount());

  expect(openRequest.mock.calls.map(([, url]) => url)).toContainEqual(
    expect.stringContaining('/Listen/channel'),
  );
});

test('fetch leaves no connection to an emulator open', async () => {
  const response = await fetch(`http://${STACK.host}:${STACK.ports.auth}/`);

  expect(response.headers.get('Connection')).toBe('close');
});
