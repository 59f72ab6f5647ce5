// Reminders are scheduled on the phone, so they need neither push nor a signal.
import {
  linkToTrip,
  nameDestination,
  type AppNotification,
  type NotificationKind,
  type TripStatus,
  type TripSummary,
} from '@humraah/contract';
import { subMinutes } from 'date-fns/subMinutes';

import { serverNow, toPhoneTime } from '@/clock/server-clock';
import { device } from '@/device/current';
import type { LocalNotification } from '@/device/device';
import { t } from '@/i18n';
import { formatTime } from '@/i18n/format';
import { arrivalReminderId, listArrivalReminderIds } from './arrival-reminder';

const REMIND_BEFORE_MIN = 30;
const ID_PREFIX = 'reminder:';

/** Whom each status reminds. A request that the host has yet to accept reminds nobody. */
const REMINDED: Partial<Record<TripStatus, 'rider' | 'passenger' | 'host'>> = {
  scheduled: 'rider',
  confirmed: 'passenger',
  open: 'host',
  full: 'host',
};

const CALLED_OFF: NotificationKind[] = ['ride_cancelled', 'trip_cancelled_by_staff'];

let lastChange: Promise<void> = Promise.resolve();

/** Schedules a reminder for each of these trips, and cancels those that no longer apply. */
export function setReminders(trips: TripSummary[]): Promise<void> {
  // Calls run in turn, or a slow earlier call could put back what a later one has cancelled.
  lastChange = lastChange
    .then(() => replaceReminders(trips))
    .catch((error) => device().crashReports.capture(error));
  return lastChange;
}

/** A closed app does not watch its trips, so the push about a cancellation drops the reminder. */
export async function dropReminderIfCalledOff({ kind, trip }: AppNotification): Promise<void> {
  if (!trip || !CALLED_OFF.includes(kind)) return;
  await device().notifications.cancelScheduled(`${ID_PREFIX}${trip.id}`);
  await device().notifications.cancelScheduled(arrivalReminderId(trip));
}

async function replaceReminders(trips: TripSummary[]): Promise<void> {
  const { notifications } = device();
  const wanted = trips.flatMap(toReminder).filter(({ at }) => at > serverNow());
  const keptIds = [...wanted.map(({ id }) => id), ...listArrivalReminderIds(trips)];
  const stale = (await notifications.listScheduledIds()).filter(
    (id) => id.startsWith(ID_PREFIX) && !keptIds.includes(id),
  );
  await Promise.all([
    ...stale.map((id) => notifications.cancelScheduled(id)),
    ...wanted.map(({ at, ...reminder }) => notifications.schedule(reminder, toPhoneTime(at))),
  ]);
}

function toReminder(trip: TripSummary): (LocalNotification & { at: Date })[] {
  const role = REMINDED[trip.status];
  if (!role || trip.isLive) return [];

  const blanks = {
    time: formatTime(trip.startsAt),
    from: trip.stops[0]?.label ?? '',
    place: nameDestination(trip.stops),
  };
  return [
    {
      id: `${ID_PREFIX}${trip.id}`,
      channel: 'reminders',
      title: t(`notifications.reminder.${role}.title`, blanks),
      body: t(`notifications.reminder.${role}.body`, blanks),
      url: linkToTrip(trip),
      at: subMinutes(trip.startsAt, REMIND_BEFORE_MIN),
    },
  ];
}
