import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import type { Haptics } from '../device';

const FEEDBACK = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// The vibration ends by itself after 20 seconds, because Android pauses timers in the background.
const OFFER_PATTERN_MS = [0, ...Array<number>(25).fill(800)];

export const haptics: Haptics = {
  play(feel) {
    const playing = feel === 'selection' ? selectionAsync() : notificationAsync(FEEDBACK[feel]);
    // The error is ignored, so that a tap still works on a phone that cannot vibrate.
    playing.catch(() => {});
  },

  startOfferVibration() {
    Vibration.vibrate(OFFER_PATTERN_MS);
    return () => Vibration.cancel();
  },
};
