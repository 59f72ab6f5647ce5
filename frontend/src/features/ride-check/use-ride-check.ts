import type { RideCheck } from '@humraah/contract';
import { useEffect, useSyncExternalStore } from 'react';
import { BackHandler, Keyboard } from 'react-native';

import { useOpenRideCheck } from '@/api/ride-checks';
import { showToast } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { navigationRef, onRouteChange } from '@/router/navigation-ref';
import { useStoredValue } from '@/store/stored-value';
import { submitAnswer, unsentAnswers } from './unsent-answers';

/** The question waits while Safety is open, so that it never covers Call 112 or breaks an SOS. */
export function useCheckToShow(): RideCheck | null {
  const check = useOpenRideCheck();
  const isAnswered = useStoredValue(unsentAnswers).some(({ id }) => id === check?.id);
  const isOnSafety = useSyncExternalStore(onRouteChange, isSafetyInFront);
  return isAnswered || isOnSafety ? null : check;
}

export function useRideCheck({ id, tripRef }: RideCheck): {
  sayFine: () => void;
  getHelp: () => void;
} {
  useEffect(() => {
    Keyboard.dismiss();
    // It makes no sound, because the driver sits beside the phone.
    device().haptics.play('warning');
    // Android's Back is ignored, so that it cannot close the screen behind the question.
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => back.remove();
  }, []);

  async function sayFine(): Promise<void> {
    const isSent = await submitAnswer({ id, answer: 'fine' });
    showToast(t(isSent ? 'rideCheck.thanks' : 'rideCheck.notSent'));
  }

  return {
    sayFine: () => void sayFine(),
    getHelp() {
      navigationRef.navigate('Safety', { tripRef });
      void submitAnswer({ id, answer: 'help' });
    },
  };
}

function isSafetyInFront(): boolean {
  return navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Safety';
}
