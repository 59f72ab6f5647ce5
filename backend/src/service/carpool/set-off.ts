import { isOnOffer } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import { listLiveBookings, setJudgeAt } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { findStartedRide, type RideRow } from '../../dao/ride-dao';
import { findDriversOffer } from '../../dao/taxi-offer-dao';
import { startWatch } from '../../dao/trip-watch-dao';
import { Refusal } from '../../refusal/refusal';
import { makeSeatsPayable } from '../money/seats';
import { shareWithContacts } from '../tracking/share-with-contacts';
import { lockUserInGoodStanding, requireApprovedVehicle } from '../user/standing';
import { closeBooking } from './close-booking';
import { toSeatBill } from './confirm-booking';
import { notifyPassenger } from './notify-sides';
import { emitRideStatus, moveRide, refusalForStatus } from './ride-status';

/** Starts a locked ride, rejects its open requests, and bills its cash and UPI bookings. */
export async function startLockedRide(ctx: Context, tx: Tx, ride: RideRow): Promise<RideRow> {
  await checkMayStart(ctx, tx, ride);

  const startedAt = ctx.clock.now();
  const lateS = Math.max(0, differenceInSeconds(startedAt, ride.departAt));
  const dueAt = addSeconds(ride.arriveAt, lateS + ctx.rules.carpool.completeOverdueAfterS);
  const started = await moveRide(ctx, tx, ride, { status: 'started', startedAt, dueAt });
  await shareRideWithContacts(ctx, tx, started, lateS);
  await startWatch(tx, 'ride', ride.id, startedAt);
  return setOffWithPassengers(ctx, tx, started);
}

async function checkMayStart(ctx: Context, tx: Tx, ride: RideRow): Promise<void> {
  const { startOpensS } = ctx.rules.carpool;
  if (!isOnOffer(ride)) throw refusalForStatus(ride);
  if (addSeconds(ctx.clock.now(), startOpensS) < ride.departAt) {
    throw new Refusal('too_early_to_start', { minutes: startOpensS / 60 });
  }

  const host = await lockUserInGoodStanding(tx, ride.hostId);
  await requireApprovedVehicle(tx, host, ride.vehicleId);
  const isOnTaxiTrip = (await findDriversOffer(tx, ride.hostId))?.status === 'accepted';
  if (isOnTaxiTrip || (await findStartedRide(tx, ride.hostId)))
    throw new Refusal('already_driving');
}

async function setOffWithPassengers(ctx: Context, tx: Tx, started: RideRow): Promise<RideRow> {
  const bookings = await listLiveBookings(tx, started.id);
  let ride = started;
  for (const booking of bookings) {
    const rideBooking = { ride, booking };
    if (booking.status === 'requested') {
      ride = (await closeBooking(ctx, tx, rideBooking, 'ride_started')).ride;
    } else {
      await makeSeatsPayable(ctx, tx, toSeatBill(rideBooking));
      await notifyPassenger(ctx, tx, rideBooking, 'ride_started');
      const { dropIdx, boardAt } = booking.match;
      if (dropIdx < ride.stops.length - 1) await setJudgeAt(tx, booking.id, new Date(boardAt));
    }
  }
  const passengerIds = bookings.map(({ passengerId }) => passengerId);
  emitRideStatus(ctx, tx, ride, passengerIds);
  return ride;
}

async function shareRideWithContacts(
  ctx: Context,
  tx: Tx,
  ride: RideRow,
  lateS: number,
): Promise<void> {
  const share = (userId: string, tripRef: string, dueAt: Date | string): Promise<void> =>
    shareWithContacts(ctx, tx, {
      userId,
      tripRef,
      vehicleId: ride.vehicleId,
      arriveAt: addSeconds(dueAt, lateS),
    });

  await share(ride.hostId, ride.id, ride.arriveAt);
  for (const { id, status, passengerId, match } of await listLiveBookings(tx, ride.id)) {
    if (status === 'confirmed') await share(passengerId, id, match.dropAt);
  }
}
