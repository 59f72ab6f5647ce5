import type { CarpoolRide, RideOffer } from '@humraah/contract';
import type { Context } from '../../context';
import { insertSeries } from '../../dao/ride-series-dao';
import { createOnce, type IdempotencyKey } from '../requests/create-once';
import { getRide } from './get-rides';
import { checkRuns, publishRuns } from './publish-runs';
import { planNextWeeks } from './ride-series';
import { routeRuns } from './route-runs';

/** Publishes a ride with all its repeats and returns, or none of them. */
export async function offerRide(
  ctx: Context,
  hostId: string,
  { repeat, returnAt, returnStops, ...outward }: RideOffer,
  key?: IdempotencyKey,
): Promise<CarpoolRide> {
  const stopsBack = returnStops ?? outward.stops.toReversed();
  const back = returnAt ? { ...outward, stops: stopsBack, departAt: returnAt } : null;
  const offer = { outward, back };
  const runs = await routeRuns(ctx, offer, repeat);

  const id = await createOnce(ctx, key, async (tx) => {
    await checkRuns(ctx, tx, hostId, runs);
    const series =
      repeat && (await insertSeries(tx, { hostId, repeat, ...planNextWeeks(offer, repeat, runs) }));
    return publishRuns(ctx, tx, { hostId, seriesId: series?.id ?? null }, runs);
  });
  return getRide(ctx, hostId, { id });
}
