// A locked phone hears nothing from the server, so it rings by itself at the last ETA that it had.
import { linkToTrip, type Eta, type TripSummary } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';

import { onSocketEvent } from '@/api/socket';
import { readLiveTrips } from '@/api/trips';
import { toPhoneTime } from '@/clock/server-clock';
import { device } from '@/device/current';
import type { Unsubscribe } from '@/device/device';
import { isOwnJourney } from '@/features/trips/own-journey';
import { t } from '@/i18n';

/** A shorter reminder could ring between two ETAs, while the user is watching the car. */
const SHORTEST_ETA_S = 30;

/** Moves the reminder with each ETA. `setReminders` cancels it once no car is awaited. */
export function remindOfArrivals(): Unsubscribe {
  return onSocketEvent('eta', (eta) => {
    moveReminder(eta).catch((error) => device().crashReports.capture(error));
  });
}

export function listArrivalReminderIds(trips: TripSummary[]): string[] {
  return trips.filter(mayAwaitCar).map(arrivalReminderId);
}

export function arrivalReminderId({ id }: { id: string }): string {
  return `reminder:${id}:arrival`;
}

async function moveReminder({ tripId, target, etaS, at }: Eta): Promise<void> {
  const trip = readLiveTrips().find((live) => (live.rideId ?? live.id) === tripId);
  if (!trip || !isOwnJourney(trip)) return;

  const { notifications } = device();
  const id = arrivalReminderId(trip);
  if (target !== 'pickup' || etaS < SHORTEST_ETA_S) return notifications.cancelScheduled(id);
  await notifications.schedule(
    {
      id,
      channel: 'reminders',
      title: t('calls.carDue.title'),
      body: t('calls.carDue.body'),
      url: linkToTrip(trip),
    },
    toPhoneTime(addSeconds(at, etaS)),
  );
}

function mayAwaitCar({ role, status, isLive }: TripSummary): boolean {
  if (role === 'rider') return status === 'assigned' || status === 'arriving';
  return role === 'passenger' && isLive;
}
