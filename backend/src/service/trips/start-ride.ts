import { isOnOffer, type CarpoolRide } from '@humraah/contract';
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { Context } from '../../context';
import { listLiveBookings, setJudgeAt } from '../../dao/booking-dao';
import type { Tx } from '../../dao/db';
import { findStartedRide, type RideRow } from '../../dao/ride-dao';
import { findDriversOffer } from '../../dao/taxi-offer-dao';
import { Refusal } from '../../refusal/refusal';
import { lockUserInGoodStanding, requireApprovedVehicle } from '../user/standing';
import { makeSeatsPayable } from '../money/seats';
import { passOnOpenOffer } from '../taxi/presence';
import { notifyPassenger } from '../carpool/booking-status';
import { closeBooking } from '../carpool/close-booking';
import { toSeatBill } from '../carpool/confirm-booking';
import { getRide } from '../carpool/get-rides';
import { emitRideStatus, lockHostedRide, moveRide, refusalForStatus } from '../carpool/ride-status';

export async function startRide(ctx: Context, hostId: string, id: string): Promise<CarpoolRide> {
  await ctx.db.transaction(async (tx) => {
    const ride = await lockHostedRide(tx, hostId, id);
    if (ride.status === 'started') return;
    await checkMayStart(ctx, tx, ride);

    const startedAt = ctx.clock.now();
    const lateS = Math.max(0, differenceInSeconds(startedAt, ride.departAt));
    const dueAt = addSeconds(ride.arriveAt, lateS + ctx.rules.carpool.completeOverdueAfterS);
    await moveRide(ctx, tx, ride, { status: 'started', startedAt, dueAt });
    await passOnOpenOffer(ctx, tx, hostId);
    await setOffWithPassengers(ctx, tx, ride);
  });
  return getRide(ctx, hostId, { id });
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

async function setOffWithPassengers(ctx: Context, tx: Tx, ride: RideRow): Promise<void> {
  const bookings = await listLiveBookings(tx, ride.id);
  for (const booking of bookings) {
    const rideBooking = { ride, booking };
    if (booking.status === 'requested') {
      await closeBooking(ctx, tx, rideBooking, 'ride_started');
    } else {
      await makeSeatsPayable(ctx, tx, toSeatBill(rideBooking));
      await notifyPassenger(ctx, tx, rideBooking, 'ride_started');
      const { dropIdx, boardAt } = booking.match;
      if (dropIdx < ride.stops.length - 1) await setJudgeAt(tx, booking.id, new Date(boardAt));
    }
  }
  emitRideStatus(
    ctx,
    tx,
    ride,
    bookings.map(({ passengerId }) => passengerId),
  );
}
