import { setStringAsync } from 'expo-clipboard';
import * as Linking from 'expo-linking';
import { Linking as NativeLinking, Platform, Share } from 'react-native';

import { links } from './links';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-linking');

const native = jest.mocked(Linking);
const airport = { lat: 13.199, lon: 77.706 };

beforeEach(() => jest.resetAllMocks());

it('reports that a UPI app opened', async () => {
  expect(await links.open('upi://pay?pa=asha@okbank')).toBe(true);
});

it('reports that no app opened, instead of throwing', async () => {
  native.openURL.mockRejectedValue(new Error('No handler'));

  expect(await links.open('upi://pay?pa=asha@okbank')).toBe(false);
});

it('opens directions in Google Maps alone when the phone has it', async () => {
  await links.openDirections(airport, 'driving');

  expect(native.openURL.mock.calls.flat()).toEqual([
    Platform.select({
      ios: 'comgooglemaps://?daddr=13.199,77.706&directionsmode=driving',
      android: 'google.navigation:q=13.199,77.706&mode=d',
    }),
  ]);
});

it("opens directions in the phone's own maps app otherwise", async () => {
  native.openURL.mockRejectedValueOnce(new Error('No handler'));

  await links.openDirections(airport, 'driving');

  expect(native.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=13.199,77.706&dirflg=d',
      android: 'geo:13.199,77.706?q=13.199,77.706',
    }),
  );
});

it('opens directions on foot', async () => {
  await links.openDirections(airport, 'walking');

  expect(native.openURL).toHaveBeenCalledWith(expect.stringMatching(/mode=w(alking)?$/));
});

it('leads as near to the location switch as the system allows', async () => {
  await links.openLocationSwitch();

  expect(
    Platform.select({ ios: native.openSettings, android: NativeLinking.sendIntent }),
  ).toHaveBeenCalledTimes(1);
});

it('writes one SMS to several people, with its text kept as text', async () => {
  await links.composeSms(['+91 91234 56789', '+916000123456'], 'A & B?');

  expect(native.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'sms:/open?addresses=+919123456789,+916000123456&body=A%20%26%20B%3F',
      android: 'sms:+919123456789,+916000123456?body=A%20%26%20B%3F',
    }),
  );
});

it('shares text as the message, the one part that both systems pass on', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await links.share('Follow my trip');

  expect(share).toHaveBeenCalledWith({ message: 'Follow my trip' });
});

it('copies text to the clipboard', async () => {
  await links.copy('asha@okbank');

  expect(setStringAsync).toHaveBeenCalledWith('asha@okbank');
});

it.each([
  ['humraah://trips/1', 'humraah://trips/1'],
  ['exp://192.168.1.5:8081', null],
  [null, null],
])('reads a start from %s as %s', async (url, expected) => {
  native.getInitialURL.mockResolvedValue(url);

  expect(await links.getInitialUrl()).toBe(expected);
});

it('passes on only our own links while running', () => {
  const received = [];
  links.onUrl((url) => received.push(url));
  const events = [{ url: 'exp://192.168.1.5:8081' }, { url: 'humraah://rides/2' }];

  events.forEach(native.addEventListener.mock.lastCall[1]);

  expect(received).toEqual(['humraah://rides/2']);
});
