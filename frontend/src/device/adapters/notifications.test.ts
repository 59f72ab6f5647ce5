import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { notifications } from './notifications';

jest.mock('expo', () => ({ isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { NOTIFICATION_RINGTONE: 6 },
  AndroidImportance: { HIGH: 6, MAX: 7 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  deleteNotificationChannelAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const native = jest.mocked(Notifications);
const [foregroundHandler] = native.setNotificationHandler.mock.lastCall;
const reminder = {
  id: 'reminder-1',
  channel: 'reminders',
  title: 'Taxi at 6:30 pm',
  body: 'To the airport',
  url: 'humraah://trips/1',
};

function tapOn(identifier, data) {
  return { notification: { request: { identifier, content: { data } } } };
}

function startFromTap(tap) {
  native.getLastNotificationResponse.mockReturnValue(tap);
  native.clearLastNotificationResponse.mockImplementation(() =>
    native.getLastNotificationResponse.mockReturnValue(null),
  );
}

function listenForTaps() {
  const taps = [];
  notifications.onTap((tap) => taps.push(tap));
  return taps;
}

beforeEach(() => {
  jest.resetAllMocks();
  native.getPermissionsAsync.mockResolvedValue({ granted: true });
});

it('shows notifications while the app is open', async () => {
  expect(await foregroundHandler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('gives offers an urgent channel with their own sound, on the one system that has channels', async () => {
  await notifications.nameChannels({ offers: 'Ride requests' });

  const urgent = {
    name: 'Ride requests',
    importance: Notifications.AndroidImportance.MAX,
    sound: 'offer_ring.wav',
  };
  expect(native.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.select({ ios: [], android: [['offers-ringing', urgent]] }),
  );
});

it('reports a permission refused for good as blocked', async () => {
  native.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await notifications.requestPermission()).toBe('blocked');
});

it('shows one at once, under its id and on its channel', async () => {
  await notifications.show(reminder);

  expect(native.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'reminder-1',
    content: expect.objectContaining({ title: reminder.title, data: { url: reminder.url } }),
    trigger: { channelId: 'reminders' },
  });
});

it('rings for an offer, even through a Focus', async () => {
  await notifications.show({ ...reminder, channel: 'offers' });

  expect(native.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { sound: 'offer_ring.wav', interruptionLevel: 'timeSensitive' },
    trigger: { channelId: 'offers-ringing' },
  });
});

it('posts nothing without permission', async () => {
  native.getPermissionsAsync.mockResolvedValue({ granted: false });

  await notifications.show(reminder);

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('schedules one for its time', async () => {
  const inAnHour = new Date(Date.now() + 3_600_000);

  await notifications.schedule(reminder, inAnHour);

  expect(native.scheduleNotificationAsync.mock.lastCall[0].trigger).toEqual({
    type: 'date',
    date: inAnHour,
    channelId: 'reminders',
  });
});

it('ignores a time that has passed', async () => {
  await notifications.schedule(reminder, new Date(Date.now() - 1000));

  expect(native.scheduleNotificationAsync).not.toHaveBeenCalled();
});

it('lists what is scheduled by id', async () => {
  native.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'reminder-1' }]);

  expect(await notifications.listScheduledIds()).toEqual(['reminder-1']);
});

it('delivers the tap that started the app', () => {
  startFromTap(tapOn('reminder-1', { url: 'humraah://trips/1' }));

  expect(listenForTaps()).toEqual([{ id: 'reminder-1', url: 'humraah://trips/1' }]);
});

it('does not deliver that tap again to a later listener', () => {
  startFromTap(tapOn('reminder-1', { url: 'humraah://trips/1' }));
  listenForTaps();

  expect(listenForTaps()).toEqual([]);
});

it('delivers a tap with no link while the app runs', () => {
  const taps = listenForTaps();
  const [onResponse] = native.addNotificationResponseReceivedListener.mock.lastCall;

  onResponse(tapOn('offer-1', null));

  expect(taps).toEqual([{ id: 'offer-1', url: null }]);
});
