import type { NotificationKind, NotificationValues } from '@humraah/contract';
import type { Tx } from '../../dao/db';
import { closeSmsAbout } from '../../dao/sms-dao';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import type { NotifyInput } from '../notifications/notify';

/** Chooses the text that backs up a rider's notification, if its news cannot wait. */
export function chooseRiderSms(
  trip: TaxiTripRow,
  kind: NotificationKind,
  { plate, searchesUntil }: NotificationValues = {},
): NotifyInput['sms'] {
  const about = { topic: topicOf(trip), values: { plate, at: trip.scheduledAt?.toISOString() } };
  if (kind === 'driver_arriving') return { ...about, kind: 'taxi_arrived' };
  if (kind === 'driver_assigned' && trip.scheduledAt) return { ...about, kind: 'driver_found' };
  if (kind === 'no_driver' && searchesUntil) return { ...about, kind: 'still_searching' };
  if (kind === 'no_driver' && trip.scheduledAt) return { ...about, kind: 'no_driver' };
  return undefined;
}

/** Drops any unsent text that says that this trip's driver is coming or waiting. */
export function withdrawRiderSms(tx: Tx, trip: TaxiTripRow): Promise<void> {
  return closeSmsAbout(tx, topicOf(trip));
}

/** A car that circles the block is texted once, but a replacement driver is news again. */
export function topicOf({ id, driverId }: TaxiTripRow): string {
  return [id, driverId].join();
}
