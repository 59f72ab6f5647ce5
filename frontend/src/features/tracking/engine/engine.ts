// No screen starts or stops tracking. It runs exactly while the server says that the user is on duty,
// or while their SOS is on.
import type { Duty } from '@humraah/contract';

import { onBackOnline } from '@/api/connection';
import { onSocketEvent } from '@/api/socket';
import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { storedSos } from '@/features/sos/sos-outbox';
import { forgetDutyFetch, storedDuty, watchDuty } from './duty';
import { ownCar } from './own-car';
import { watchPingSetting } from './ping-interval';
import { forgetLastFix } from './record-fixes';
import { tryToSendBacklog } from './send-backlog';
import { askForFix, forgetSources, isTrackingNeeded, stopSources } from './sources';
import { superviseTracking } from './watchdog';

export function trackWhileNeeded(): Unsubscribe {
  let stopSupervising: Unsubscribe | undefined;

  function startOrStop(): void {
    if (isTrackingNeeded()) {
      stopSupervising ??= superviseTracking();
    } else if (stopSupervising) {
      stopSupervising();
      stopSupervising = undefined;
      void stopSources();
    }
  }

  function followDuty(duty: Duty, previous: Duty): void {
    if (stopSupervising && duty.isOnDuty && duty.tripId !== previous.tripId) void askForFix();
    startOrStop();
  }

  // At launch, the background task may have been left running.
  if (!isTrackingNeeded()) void stopSources();
  startOrStop();
  return combineStops([
    storedDuty.subscribe(followDuty),
    storedSos.subscribe(startOrStop),
    watchDuty(),
    watchPingSetting(),
    onBackOnline(() => void tryToSendBacklog()),
    onSocketEvent('connect', () => void tryToSendBacklog()),
    () => stopSupervising?.(),
  ]);
}

export function forgetTracking(): void {
  ownCar.moveTo(null);
  forgetDutyFetch();
  forgetLastFix();
  forgetSources();
}
