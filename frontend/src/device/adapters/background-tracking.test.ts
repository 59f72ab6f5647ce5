import { isRunningInExpoGo } from 'expo';
import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { location } from './location';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: jest.fn() }));
jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));

const native = jest.mocked(Location);
// This is read before any test runs, because loading the module must define the task.
const [taskName, runTask] = jest.mocked(defineTask).mock.lastCall;
const notice = { title: 'You are online', body: 'Sharing your location' };

function deliver(...timestamps) {
  const coords = { latitude: 12.935, longitude: 77.624, heading: 90, accuracy: 8 };
  const locations = timestamps.map((timestamp) => ({ timestamp, coords }));
  return runTask({ data: { locations }, error: null });
}

async function track(getIntervalMs?) {
  const times = [];
  location.onBackgroundFixes(
    async (fixes) => times.push(...fixes.map((fix) => fix.atMs)),
    getIntervalMs,
  );
  await location.startBackgroundTracking(notice);
  return times;
}

beforeEach(() => {
  jest.resetAllMocks();
  native.hasServicesEnabledAsync.mockResolvedValue(true);
});

it('asks the phone for fixes at the given interval', async () => {
  await location.startBackgroundTracking(notice, 12_000);

  expect(native.startLocationUpdatesAsync.mock.lastCall[1].timeInterval).toBe(12_000);
});

describe('the task', () => {
  it('thins its fixes to the interval that the receiver wants', async () => {
    const times = await track(() => 2000);

    await deliver(0, 1000, 2000, 3000, 4000);

    expect(times).toEqual([0, 2000, 4000]);
  });

  it('hands over fixes in time order', async () => {
    const times = await track();

    await deliver(10_000, 0, 5000);

    expect(times).toEqual([0, 5000, 10_000]);
  });

  it('hands over a repeated fix once', async () => {
    const times = await track();
    await deliver(0, 5000);

    await deliver(5000, 10_000);

    expect(times).toEqual([0, 5000, 10_000]);
  });

  it('delivers again after a restart when the clock was set back', async () => {
    await track();
    await deliver(600_000);
    const times = await track();

    await deliver(5000);

    expect(times).toEqual([5000]);
  });

  it('survives an error that comes without data', async () => {
    const times = await track();

    await runTask({ data: null, error: { code: 0, message: 'Location unknown' } });

    expect(times).toEqual([]);
  });

  it('keeps the phone awake until the handler is done', async () => {
    await track();
    const sent = jest.fn();
    location.onBackgroundFixes(() => new Promise((done) => setImmediate(done)).then(sent));

    await deliver(0);

    expect(sent).toHaveBeenCalled();
  });
});

describe('starting', () => {
  it('keeps a parked driver reporting', async () => {
    await location.startBackgroundTracking(notice);

    expect(native.startLocationUpdatesAsync).toHaveBeenCalledWith(
      taskName,
      expect.objectContaining({ distanceInterval: 0, pausesUpdatesAutomatically: false }),
    );
  });

  it('tells the driver in the status bar', async () => {
    await location.startBackgroundTracking(notice);

    expect(native.startLocationUpdatesAsync.mock.lastCall[1].foregroundService).toEqual({
      notificationTitle: 'You are online',
      notificationBody: 'Sharing your location',
    });
  });

  it('reports that it runs', async () => {
    expect(await location.startBackgroundTracking(notice)).toBe(true);
  });

  it('reports a refusal instead of throwing', async () => {
    native.startLocationUpdatesAsync.mockRejectedValue(new Error('The app is in the background'));

    expect(await location.startBackgroundTracking(notice)).toBe(false);
  });

  it('does not claim to run with location switched off', async () => {
    native.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await location.startBackgroundTracking(notice)).toBe(false);
  });
});

describe('stopping', () => {
  it('ends a running task', async () => {
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

    await location.stopBackgroundTracking();

    expect(native.stopLocationUpdatesAsync).toHaveBeenCalledWith(taskName);
  });

  it('is harmless when nothing runs', async () => {
    native.hasStartedLocationUpdatesAsync.mockResolvedValue(false);
    native.stopLocationUpdatesAsync.mockRejectedValue(new Error('Task not found'));

    await expect(location.stopBackgroundTracking()).resolves.toBeUndefined();
  });
});

describe('in Expo Go', () => {
  beforeEach(() => jest.mocked(isRunningInExpoGo).mockReturnValue(true));

  it('does not start', async () => {
    expect(await location.startBackgroundTracking(notice)).toBe(false);
  });

  it('calls the permission blocked instead of throwing', async () => {
    native.getBackgroundPermissionsAsync.mockRejectedValue(new Error('Not in the manifest'));

    expect(await location.getBackgroundPermission()).toBe('blocked');
  });
});
