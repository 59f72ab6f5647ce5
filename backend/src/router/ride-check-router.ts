import type { Context } from '../context';
import { answerRideCheck, getOpenRideCheck } from '../service/safety/ride-check/ask-traveller';
import type { Serve } from './serve';

export function serveRideChecks(ctx: Context, serve: Serve): void {
  serve('getOpenRideCheck', ({ userId }) => getOpenRideCheck(ctx, userId));
  serve('answerRideCheck', ({ userId, input }) => answerRideCheck(ctx, userId, input));
}
