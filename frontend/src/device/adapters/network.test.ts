import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { watchNetwork } from './network';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

const native = jest.mocked(NetInfo);

function reportsFor(answers) {
  const reports = [];
  watchNetwork('https://api.example.com').onChange((isOnline) => reports.push(isOnline));
  const [onState] = native.addEventListener.mock.lastCall;
  answers.forEach((isInternetReachable) => onState({ isInternetReachable }));
  return reports;
}

it('asks our own server, on both systems', () => {
  watchNetwork('https://api.example.com');

  expect(native.configure.mock.lastCall[0]).toMatchObject({
    reachabilityUrl: 'https://api.example.com/alive',
    useNativeReachability: false,
  });
});

it.each([
  [200, true],
  [503, false],
])('takes a %i from the server as online: %s', async (status, isOnline) => {
  watchNetwork('https://api.example.com');

  expect(await native.configure.mock.lastCall[0].reachabilityTest({ status })).toBe(isOnline);
});

it('does not call the phone offline while the first check is under way', () => {
  expect(reportsFor([null, true])).toEqual([true]);
});

it('reports each change once', () => {
  expect(reportsFor([true, true, false, null, false, true])).toEqual([true, false, true]);
});

it('checks again when the app comes back to the screen', () => {
  watchNetwork('https://api.example.com');
  const [, onAppState] = jest.mocked(AppState.addEventListener).mock.lastCall;

  onAppState('active');

  expect(native.refresh).toHaveBeenCalled();
});
