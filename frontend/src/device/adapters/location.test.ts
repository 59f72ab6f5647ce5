import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const native = jest.mocked(Location);
const granted = { status: 'granted', granted: true, canAskAgain: true };
const refused = { status: 'denied', granted: false, canAskAgain: true };

function koramangalaAt(timestamp, coords = {}) {
  return {
    timestamp,
    coords: { latitude: 12.935, longitude: 77.624, heading: 90, accuracy: 8, ...coords },
  };
}

async function watch(positions) {
  const fixes = [];
  await location.watchPosition((fix) => fixes.push(fix));
  positions.forEach(native.watchPositionAsync.mock.lastCall[1]);
  return fixes;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  native.hasServicesEnabledAsync.mockResolvedValue(true);
  native.getForegroundPermissionsAsync.mockResolvedValue(granted);
  native.getLastKnownPositionAsync.mockResolvedValue(null);
});

describe('permission', () => {
  it.each([
    ['granted', granted],
    ['undetermined', { ...refused, status: 'undetermined' }],
    ['denied', refused],
    ['blocked', { ...refused, canAskAgain: false }],
  ])('is reported as %s', async (status, response) => {
    native.requestBackgroundPermissionsAsync.mockResolvedValue(response);

    expect(await location.requestBackgroundPermission()).toBe(status);
  });

  it.each([
    [{ android: { accuracy: 'fine' } }, true],
    [{ android: { accuracy: 'coarse' } }, false],
    [{ ios: { accuracy: 'full' } }, true],
    [{ ios: { accuracy: 'reduced' } }, false],
  ])('for %j is precise: %s', async (details, precise) => {
    native.requestForegroundPermissionsAsync.mockResolvedValue({ ...granted, ...details });

    expect(await location.requestForegroundPermission()).toEqual({ status: 'granted', precise });
  });
});

describe('the current position', () => {
  it('is measured when the phone has no recent one', async () => {
    native.getCurrentPositionAsync.mockResolvedValue(koramangalaAt(1000.4));

    expect(await location.getPosition()).toEqual({
      status: 'found',
      fix: { lat: 12.935, lon: 77.624, heading: 90, accuracyM: 8, atMs: 1000, mocked: false },
    });
  });

  it('comes at once when the phone has a recent one', async () => {
    native.getLastKnownPositionAsync.mockResolvedValue(koramangalaAt(500));
    native.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    expect(await location.getPosition()).toMatchObject({ fix: { atMs: 500 } });
  });

  it('names a missing permission', async () => {
    native.getForegroundPermissionsAsync.mockResolvedValue(refused);

    expect(await location.getPosition()).toEqual({ status: 'no_permission' });
  });

  it('blames the location switch when iOS also calls the permission denied', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);
    native.getForegroundPermissionsAsync.mockResolvedValue(refused);

    expect(await location.getPosition()).toEqual({ status: 'services_off' });
  });

  it('gives up after 15 seconds without a fix', async () => {
    native.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

    const position = location.getPosition();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await position).toEqual({ status: 'no_signal' });
  });
});

describe('watching', () => {
  it('thins a fix every second to one in five', async () => {
    const everySecond = Array.from({ length: 11 }, (_, second) => koramangalaAt(second * 1000));

    const fixes = await watch(everySecond);

    expect(fixes.map((fix) => fix.atMs)).toEqual([0, 5000, 10_000]);
  });

  it('keeps a fix that comes a moment early', async () => {
    expect(await watch([koramangalaAt(0), koramangalaAt(4900)])).toHaveLength(2);
  });

  it.each([-1, 0, null])('reads a heading of %s as unknown', async (heading) => {
    expect(await watch([koramangalaAt(0, { heading })])).toMatchObject([{ heading: null }]);
  });

  it('marks a position that another app made up', async () => {
    expect(await watch([{ ...koramangalaAt(0), mocked: true }])).toMatchObject([{ mocked: true }]);
  });

  it('releases the GPS when stopped', async () => {
    const remove = jest.fn();
    native.watchPositionAsync.mockResolvedValue({ remove });
    const stop = await location.watchPosition(() => {});

    stop();

    expect(remove).toHaveBeenCalled();
  });
});
