import type { TaxiTrip } from '@humraah/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { api } from '@/api/api';
import { isRefusal } from '@/api/api-error';
import { showFailure } from '@/api/describe-failure';
import { useDriverState } from '@/api/driver';
import { useTaxiTrip } from '@/api/taxi';
import { useAction } from '@/api/use-action';
import { endTrip, sendBacklog, usePendingEnd } from '@/features/tracking';
import type { ScreenProps } from '@/router/routes';
import type { PendingEnd } from '@/store/stored-shapes';

export interface StepAction<Input = void> {
  run: (input: Input) => void;
  isPending: boolean;
}

export interface StepActions {
  arrive: StepAction;
  end: StepAction<{ tollsPaise: number }>;
  sendEnd: StepAction;
}

interface DriverTrip {
  query: UseQueryResult<TaxiTrip>;
  /** The driver cancelled the trip or had it taken away, so the server no longer shows it. */
  wasGivenUp: boolean;
  /** Holds the driver's tap on End, for as long as the server has not received it. */
  pendingEnd: PendingEnd | undefined;
  hasNextTrip: boolean;
  actions: StepActions;
  backToConsole: () => void;
  /** Opens the driver's next trip if they have already accepted one, and otherwise the console. */
  leave: () => void;
}

export function useDriverTrip(tripId: string): DriverTrip {
  const navigation = useNavigation<ScreenProps<'DriverTrip'>['navigation']>();
  const query = useTaxiTrip(tripId);
  const pendingEnd = usePendingEnd();
  const currentTripId = useDriverState().data?.tripId;
  const nextTripId = currentTripId === tripId ? null : currentTripId;

  const arrive = useAction(api.arriveAtPickup);
  // Ending is saved on the phone first and must work offline, which `useAction` would refuse.
  const end = useMutation({
    mutationFn: ({ tollsPaise }: { tollsPaise: number }) => endTrip(tripId, tollsPaise),
    networkMode: 'always',
    onError: (error) => showFailure(error),
  });
  const send = useAction(sendBacklog);

  // The console replaces this screen in the stack, so that Back never returns to a finished trip.
  function backToConsole(): void {
    navigation.popTo('DriverConsole');
  }

  function leave(): void {
    if (nextTripId) navigation.navigate('DriverTrip', { tripId: nextTripId });
    else backToConsole();
  }

  return {
    query,
    wasGivenUp: isRefusal(query.error, 'not_found'),
    pendingEnd: pendingEnd?.tripId === tripId ? pendingEnd : undefined,
    hasNextTrip: Boolean(nextTripId),
    actions: {
      arrive: { run: () => arrive.mutate({ id: tripId }), isPending: arrive.isPending },
      end: { run: end.mutate, isPending: end.isPending },
      sendEnd: { run: () => send.mutate(), isPending: send.isPending },
    },
    backToConsole,
    leave,
  };
}
