// No screen starts or stops tracking. It runs exactly while the server says that the user is on duty.
import type { Duty } from '@humraah/contract';

import { onBackOnline } from '@/api/connection';
import { onSocketEvent } from '@/api/socket';
import { combineStops } from '@/device/combine-stops';
import type { Unsubscribe } from '@/device/device';
import { forgetDutyFetch, storedDuty, watchDuty } from './duty';
import { ownCar } from './own-car';
import { tryToSendBacklog } from './pending-end';
import { watchPingSetting } from './ping-interval';
import { forgetLastFix } from './record-fixes';
import { askForFix, forgetSources, stopSources } from './sources';
import { superviseTracking } from './watchdog';

export function trackWhileOnDuty(): Unsubscribe {
  let stopSupervising: Unsubscribe | undefined;

  function follow(duty: Duty, previous?: Duty): void {
    if (!duty.isOnDuty) {
      stopSupervising?.();
      stopSupervising = undefined;
      // At launch there is no previous duty, and the background task may have been left running.
      if (!previous || previous.isOnDuty) void stopSources();
    } else if (!stopSupervising) {
      stopSupervising = superviseTracking();
    } else if (duty.tripId !== previous?.tripId) {
      void askForFix();
    }
  }

  follow(storedDuty.get());
  return combineStops([
    storedDuty.subscribe(follow),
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
