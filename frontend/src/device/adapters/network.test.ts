import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const native = jest.mocked(NetInfo);
const server = jest.spyOn(globalThis, 'fetch');
let reports;

beforeEach(() => {
  jest.useFakeTimers();
  server.mockReset().mockResolvedValue({ ok: true });
  reports = [];
  watchNetwork('https://api.example.com').onChange((isOnline) => reports.push(isOnline));
});

afterEach(() => jest.useRealTimers());

function phoneReports(state) {
  const [onState] = native.addEventListener.mock.lastCall;
  onState(state);
  return jest.advanceTimersByTimeAsync(0);
}

it('is online when our server answers, whatever Android says of the internet', async () => {
  await phoneReports({ isConnected: true, isInternetReachable: false });

  expect(reports).toEqual([true]);
});

it('is offline when our server fails, whatever Android says of the internet', async () => {
  server.mockResolvedValue({ ok: false });

  await phoneReports({ isConnected: true, isInternetReachable: true });

  expect(reports).toEqual([false]);
});

it('is offline as soon as the phone has no connection', async () => {
  await phoneReports({ isConnected: false });

  expect(reports).toEqual([false]);
});

it('notices within five seconds that the server is back', async () => {
  server.mockRejectedValueOnce(new Error('Network request failed'));
  await phoneReports({ isConnected: true });

  await jest.advanceTimersByTimeAsync(5000);

  expect(reports).toEqual([false, true]);
});

it('ignores a hung check that times out after a later one has answered', async () => {
  server.mockImplementationOnce(
    (_url, { signal }) =>
      new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );
  await phoneReports({ isConnected: true });
  await phoneReports({ isConnected: true });

  await jest.advanceTimersByTimeAsync(15_000);

  expect(reports).toEqual([true]);
});

it('checks again when the app comes back to the screen', () => {
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  onAppState('active');

  expect(native.refresh).toHaveBeenCalled();
});
