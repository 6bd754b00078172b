import { DeviceEventEmitter } from 'react-native';
import { nativeNetInfo } from '../../../test/native/nativeModuleMocks';
import { createConnectivity } from './connectivity';

const fetchMock = jest.fn(() => new Promise<Response>(() => {}));
globalThis.fetch = fetchMock;

beforeEach(() => {
  nativeNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
  });
});

function waitForFirstState(): Promise<boolean> {
  return new Promise(resolve =>
    createConnectivity().subscribeToConnection(resolve),
  );
}

test('reports the current state after subscribing', async () => {
  expect(await waitForFirstState()).toBe(true);
});

test('sends no reachability request', async () => {
  await waitForFirstState();

  expect(fetchMock).not.toHaveBeenCalled();
});

test.each([
  [false, false],
  [null, true],
])('reports isConnected %s as %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribeToConnection(listener);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});
