import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { haptics } from './haptics';

jest.mock('expo-haptics');

const vibrate = jest.spyOn(Vibration, 'vibrate');
const cancel = jest.spyOn(Vibration, 'cancel');

it.each(['success', 'warning', 'error'])("plays the phone's own feel for %s", (feel) => {
  jest.mocked(notificationAsync).mockResolvedValue();

  haptics.play(feel);

  expect(notificationAsync).toHaveBeenLastCalledWith(feel);
});

it('vibrates for an offer for 20 seconds at most, even if nobody stops it', () => {
  haptics.startOfferVibration();

  const [pattern, repeats = false] = vibrate.mock.lastCall;
  const totalMs = pattern.reduce((sum, ms) => sum + ms);
  expect({ totalMs, repeats }).toEqual({ totalMs: 20_000, repeats: false });
});

it('stops vibrating when the offer is answered', () => {
  const stop = haptics.startOfferVibration();

  stop();

  expect(cancel).toHaveBeenCalled();
});
