// No screen starts or stops tracking. It runs exactly while the server says that the user is on duty.
import type { Duty } from '@humraah/contract';

import { onBackOnline } from '@/api/connection';
import { onSocketEvent } from '@/api/socket';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { onSignOut, whileSignedIn } from '@/store/session-store';
import { OFF_DUTY, readDuty, setDuty, useDuty, watchDuty } from './duty';
import { ownCar } from './own-car';
import { readPendingEnd, setPendingEnd, tryToSendBacklog } from './pending-end';
import { eraseQueue } from './ping-queue';
import { askForFix, stopSources, takeTaskFixes } from './sources';
import { superviseTracking } from './watchdog';

/** Call this as the app loads. When the phone starts it with no screen, nothing else runs. */
export function launchTracking(): void {
  device().location.onBackgroundFixes(takeTaskFixes);
  whileSignedIn(followDuty);
  onSignOut(forgetTracking);
}

function followDuty(): Unsubscribe {
  let stopSupervising: Unsubscribe | undefined;

  function follow(duty: Duty | null, before?: Duty | null): void {
    if (!duty) return;
    if (!duty.isOnDuty) {
      stopSupervising?.();
      stopSupervising = undefined;
      if (before?.isOnDuty !== false) void stopSources();
    } else if (!stopSupervising) {
      stopSupervising = superviseTracking();
    } else if (duty.tripId !== before?.tripId) {
      void askForFix();
    }
  }

  follow(useDuty.getState());
  const stops = [
    useDuty.subscribe(follow),
    watchDuty(),
    onBackOnline(() => void tryToSendBacklog()),
    onSocketEvent('connect', () => void tryToSendBacklog()),
    () => stopSupervising?.(),
  ];
  void readDuty();
  void readPendingEnd();
  return () => stops.forEach((stop) => stop());
}

async function forgetTracking(): Promise<void> {
  ownCar.moveTo(null);
  await Promise.all([setDuty(OFF_DUTY), stopSources(), eraseQueue(), setPendingEnd(null)]);
}
