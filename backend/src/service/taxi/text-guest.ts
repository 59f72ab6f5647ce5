// A guest has no app, so all that they need to find their taxi comes by SMS.
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import type { TaxiTripRow } from '../../dao/taxi-trip-dao';
import { getUser } from '../../dao/user-dao';
import { queueSms } from '../notifications/sms-outbox';
import { findOrCreateTripUrl } from '../user/share-links';
import { topicOf } from './rider-sms';
import { driverOf } from './trip-rules';
import { findTripsVehicle } from './trip-view';

/** Sends the driver's name, the plate, the PIN and the live link, if the trip has a guest. */
export async function textCarToGuest(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
  kind: 'guest_taxi' | 'guest_taxi_arrived',
): Promise<void> {
  const { id: tripRef, riderId: userId, guest, pin } = trip;
  if (!guest) return;
  const values = {
    name: (await getUser(tx, driverOf(trip))).name,
    plate: (await findTripsVehicle(tx, trip))?.plate,
    pin,
    url: await findOrCreateTripUrl(ctx, tx, { userId, tripRef }),
  };
  await queueSms(ctx, tx, { kind, values, userId, phone: guest.phone, topic: topicOf(trip) });
}

/** Does nothing unless the trip has a guest who has been told of a car. */
export async function textGuestCarIsNotComing(
  ctx: Context,
  tx: Tx,
  trip: TaxiTripRow,
): Promise<void> {
  const { riderId: userId, guest } = trip;
  const vehicle = guest && (await findTripsVehicle(tx, trip));
  if (!guest || !vehicle) return;
  const values = { name: (await getUser(tx, userId)).name, plate: vehicle.plate };
  await queueSms(ctx, tx, { kind: 'guest_taxi_not_coming', values, userId, phone: guest.phone });
}
