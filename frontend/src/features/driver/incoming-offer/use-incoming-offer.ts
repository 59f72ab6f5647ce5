import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, Keyboard } from 'react-native';

import { api } from '@/api/api';
import { useAction } from '@/api/use-action';
import { clearOfferFromTray } from '@/features/tracking/engine/receive-offer';
import { t } from '@/i18n';
import { useRinging } from './use-ringing';

interface OfferAnswers {
  accept: () => void;
  decline: () => void;
  isAccepting: boolean;
  isDeclining: boolean;
}

export function useIncomingOffer(tripId: string): OfferAnswers {
  const accepting = useAction(() => api.acceptOffer({ id: tripId }));
  const declining = useAction(() => api.declineOffer({ id: tripId }));
  const isUnanswered = accepting.isIdle && declining.isIdle;

  useRinging(isUnanswered);

  useEffect(() => {
    Keyboard.dismiss();
    AccessibilityInfo.announceForAccessibility(t('driver.offer.title'));
    // Android's Back is ignored, so that it cannot lose the offer or close the screen behind it.
    const back = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => {
      back.remove();
      void clearOfferFromTray();
    };
  }, []);

  return {
    accept: () => accepting.mutate(),
    decline: () => declining.mutate(),
    isAccepting: accepting.isPending,
    isDeclining: declining.isPending,
  };
}
