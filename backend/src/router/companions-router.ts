import type { Context } from '../context';
import { removeWomanRecord, requestWomanRecord } from '../service/account/woman-record';
import { getHostProfile } from '../service/carpool/host-profile';
import { startCall } from '../service/trips/calls';
import type { Serve } from './serve';

export function serveCompanions(ctx: Context, serve: Serve): void {
  serve('startCall', ({ userId, input }) => startCall(ctx, userId, input.tripRef));
  serve('getHostProfile', ({ userId, input }) => getHostProfile(ctx, userId, input.id));
  serve('requestWomanRecord', ({ userId }) => requestWomanRecord(ctx, userId));
  serve('removeWomanRecord', ({ userId }) => removeWomanRecord(ctx, userId));
}
