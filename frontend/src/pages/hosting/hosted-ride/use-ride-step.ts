import type { CarpoolRide } from '@humraah/contract';
import { useSyncExternalStore } from 'react';
import { createStore } from 'zustand';

import { useIsOnline } from '@/api/connection';
import { doneStepIds } from '@/features/hosting/done-steps';
import { useGuidance, useNextStop, type Guidance } from '@/features/tracking';
import { missedPickups } from '@/features/tracking/engine/missed-pickups';
import { ownCar } from '@/features/tracking/engine/own-car';
import { useHasJustChanged } from '@/hooks/use-has-just-changed';
import { useStoredValue } from '@/store/stored-value';
import { findCurrentStep, isAtStep, leadsTo, listRideSteps, type RideStep } from './ride-steps';
import type { RideWithBookings } from './ride-with-bookings';

const NO_DIRECTIONS: Pick<Guidance, 'directions' | 'progress'> = {
  directions: null,
  progress: createStore(() => null),
};

export interface CurrentStep {
  /** This ride counts the stops that the phone has passed with no signal. */
  ride: CarpoolRide;
  step: RideStep | undefined;
  isCarThere: boolean;
  /** A step's buttons take the place of the last one's, so they wait out a second tap. */
  isNew: boolean;
  guidance: Guidance;
  finishStep: () => void;
}

/** Works out what the host of a running ride does next. It needs no signal. */
export function useRideStep({ ride, bookings }: RideWithBookings): CurrentStep {
  const doneIds = useStoredValue(doneStepIds);
  const missedIds = useStoredValue(missedPickups);
  const steps = listRideSteps(
    ride,
    bookings.filter(({ id, status }) => status === 'confirmed' && !missedIds.includes(id)),
  );
  const { nextStopIdx, reachStop } = useNextStop(ride, {
    isStopNext: (idx) =>
      steps.every(
        ({ id, stopIdx, isAtStop }) => stopIdx !== idx || isAtStop || doneIds.includes(id),
      ),
  });
  const guidance = useGuidance({ tripId: ride.id, stopIdx: nextStopIdx });

  // The car moves every few seconds, and these redraw the screen only when their answer changes.
  const progress = { doneIds, nextStopIdx, directions: guidance.directions };
  const stepId = useSyncExternalStore(
    ownCar.subscribe,
    () => findCurrentStep(steps, { ...progress, car: ownCar.current() })?.id,
  );
  const stepIdx = steps.findIndex(({ id }) => id === stepId);
  const [step, stepAfter] = [steps[stepIdx], steps[stepIdx + 1]];
  const isCarThere = useSyncExternalStore(
    ownCar.subscribe,
    () => step !== undefined && isAtStep(ownCar.current(), step),
  );

  function finishStep(): void {
    void doneStepIds.set(steps.slice(0, stepIdx + 1).map(({ id }) => id));
    if (stepAfter && stepAfter.stopIdx > nextStopIdx) reachStop();
  }

  // With no signal, the directions to a passenger who is already in the car cannot be replaced.
  const isOutdated =
    !useIsOnline() && steps.slice(stepIdx).every((ahead) => !leadsTo(guidance.directions, ahead));
  const isNew = useHasJustChanged(stepId ?? ride.id);
  return {
    ride: { ...ride, nextStopIdx },
    step,
    isCarThere,
    isNew,
    guidance: isOutdated ? { ...guidance, ...NO_DIRECTIONS } : guidance,
    finishStep,
  };
}
