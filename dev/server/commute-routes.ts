import type { Server } from '@humraah/backend/create-server';
import { authenticate } from '@humraah/backend/middleware/authenticate';
import { parseInput } from '@humraah/backend/refusal/parse-input';
import { cancelRide } from '@humraah/backend/service/carpool/cancel-ride';
import { getBooking } from '@humraah/backend/service/carpool/get-bookings';
import { getRide } from '@humraah/backend/service/carpool/get-rides';
import { idSchema } from '@humraah/contract';
import type { Router } from 'express';
import { z } from 'zod';

const bookingSchema = z.object({ bookingId: idSchema });

/** Adds the route that lets a passenger see what their commute does when its host cancels. */
export function addCommuteRoutes(router: Router, { ctx, sweeper }: Server): void {
  router.post('/dev/host-cancels', async (request, response) => {
    const { userId } = await authenticate(ctx, request);
    const { rideId: id } = await getBooking(
      ctx,
      userId,
      parseInput(bookingSchema, request.body).bookingId,
    );
    const { hostId } = await getRide(ctx, userId, { id });
    await cancelRide(ctx, hostId, { id, reason: 'Sorry, the car will not start.' });
    await sweeper.sweepNow();
    response.json({});
  });
}
