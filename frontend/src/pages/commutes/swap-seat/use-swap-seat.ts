import type { CommuteLeg, MatchedRide } from '@humraah/contract';
import { StackActions } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { api } from '@/api/api';
import { useCommutes, useLegSeats } from '@/api/commutes';
import { showToast } from '@/components';
import { device } from '@/device/current';
import { t } from '@/i18n';
import { navigationRef } from '@/router/navigation-ref';
import type { ScreenProps } from '@/router/routes';

interface SwapSeatState {
  leg: CommuteLeg | undefined;
  query: UseQueryResult<MatchedRide[]>;
  /** The passenger is being asked to confirm this ride. */
  chosen: MatchedRide | null;
  choose: (ride: MatchedRide | null) => void;
  swapTo: (ride: MatchedRide) => Promise<void>;
}

export function useSwapSeat({ route, navigation }: ScreenProps<'SwapSeat'>): SwapSeatState {
  const { legId } = route.params;
  const legs = useCommutes({ refetchOnMount: false }).data?.flatMap((commute) => commute.legs);
  const leg = legs?.find(({ id }) => id === legId);
  const [chosen, choose] = useState<MatchedRide | null>(null);

  async function swapTo(ride: MatchedRide): Promise<void> {
    const commute = await api.swapLegSeat({
      id: legId,
      rideId: ride.id,
      expectedAmountPaise: ride.pricePerSeatPaise,
    });
    const after = commute.legs.find(({ id }) => id === legId);
    if (after?.taxiTripId) showToast(t('swap.taxiStaysUntil'));
    if (after?.bookingId && after.bookingId === leg?.bookingId) {
      const action = { label: t('shell.tabs.Trips'), onPress: openTrips };
      showToast(t('swap.seatStaysUntil'), { action });
    }
    device().haptics.play('success');
    navigation.goBack();
  }

  return {
    leg,
    query: useLegSeats(legId),
    chosen,
    choose,
    swapTo,
  };
}

/** The new seat waits in Trips. The toast outlives this screen, so it cannot use its navigation. */
function openTrips(): void {
  navigationRef.dispatch(
    StackActions.popTo('Tabs', { screen: 'Trips', params: { when: 'upcoming' } }),
  );
}
