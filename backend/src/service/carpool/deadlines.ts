import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { claimOverdueRide, lockRide } from '../../dao/ride-dao';
import type { Deadline } from '../../sweep/deadline';
import { seatChargeDeadline } from '../money/seats';
import { notify } from '../notifications/notify';
import { requestExpiry } from './answer-booking';
import { cancelLockedRide } from './cancel-ride';
import { middleStopArrival } from './complete-bookings';
import { completeLockedRide } from './complete-ride';
import { bookingCharges } from './confirm-booking';
import { remainingAlerts } from './notify-alerts';
import { seriesEnding } from './ride-series';

/** Cancels a ride that its host forgot to start, or completes one that they forgot to complete. */
const forgottenRide: Deadline = {
  name: 'forgotten ride',
  claim: claimOverdueRide,
  async fire(ctx: Context, tx: Tx, id: string): Promise<void> {
    const ride = await lockRide(tx, id);
    if (!ride) return;

    const wasStarted = ride.status === 'started';
    if (wasStarted) await completeLockedRide(ctx, tx, ride, { isForgotten: true });
    else await cancelLockedRide(ctx, tx, ride, { by: 'not_started', reason: '' });

    await notify(ctx, tx, {
      userId: ride.hostId,
      kind: wasStarted ? 'ride_completed' : 'ride_not_started',
      values: { place: ride.stops.at(-1)?.label },
      trip: { kind: 'ride', id },
    });
  },
};

export const carpoolDeadlines = [
  requestExpiry,
  seatChargeDeadline(bookingCharges),
  middleStopArrival,
  forgottenRide,
  remainingAlerts,
  seriesEnding,
];
