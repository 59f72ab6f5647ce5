import { computeFare, type LegObstacle, type LegQuestion } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { notify } from '../notifications/notify';
import { ifUnchanged, moveLeg, type LegOfCommute } from './leg-status';
import { closesAt, seatWindow } from './leg-times';
import { bookTaxiForLeg, quoteTaxiForLeg } from './leg-trips';
import { toObstacle } from './obstacles';

/** Books a Mini for a leg that has no seat, if the passenger chose that. Otherwise it asks them. */
export async function fallBack(
  ctx: Context,
  seen: LegOfCommute,
  obstacle: LegObstacle | null,
): Promise<void> {
  const { commute, leg } = seen;
  // After an outage, a leg whose time has long passed must not send a car.
  const isTooLate = ctx.clock.now() > seatWindow(ctx.rules, leg).end;
  const isBlocked = obstacle === 'other_plans' || obstacle === 'card_failed';
  if (commute.fallback === 'ask' || isTooLate || isBlocked)
    return ask(ctx, seen, 'no_seat', obstacle);

  try {
    await bookMiniWithinLimit(ctx, seen);
  } catch (error) {
    await ask(ctx, seen, 'no_seat', toObstacle(error));
  }
}

async function bookMiniWithinLimit(ctx: Context, seen: LegOfCommute): Promise<void> {
  const quote = await quoteTaxiForLeg(ctx, seen);
  const taxiFarePaise = computeFare(
    ctx.rules.fares.mini,
    quote.distanceM,
    quote.durationS,
  ).farePaise;
  const priced = { commute: seen.commute, leg: { ...seen.leg, taxiFarePaise } };
  if (taxiFarePaise > (seen.commute.maxTaxiFarePaise ?? Infinity))
    return ask(ctx, priced, 'above_limit');

  await ifUnchanged(ctx, priced, async (tx) => {
    // The passenger agreed to a fare up to their limit, and not to dues on top of it.
    const { id } = await bookTaxiForLeg(ctx, tx, priced, {
      quoteId: quote.id,
      collectsDues: false,
    });
    await notifyOfTaxi(ctx, tx, priced, 'commute_taxi', id);
  });
}

/** Asks the passenger of a leg that holds nothing whether they want a taxi. */
export function ask(
  ctx: Context,
  seen: LegOfCommute,
  question: LegQuestion,
  obstacle: LegObstacle | null = null,
): Promise<void> {
  return ifUnchanged(ctx, seen, async (tx) => {
    await moveLeg(ctx, tx, seen, {
      status: 'asking',
      question,
      obstacle,
      reviewAt: closesAt(seen.leg),
    });
    // A taxi that found no driver has told its rider already.
    if (question === 'no_driver' || question === seen.leg.question) return;
    await notifyOfTaxi(
      ctx,
      tx,
      seen,
      question === 'host_late' ? 'commute_host_late' : 'commute_no_seat',
    );
  });
}

export function notifyOfTaxi(
  ctx: Context,
  tx: Tx,
  { commute, leg }: LegOfCommute,
  kind: 'commute_no_seat' | 'commute_host_late' | 'commute_taxi',
  taxiTripId?: string,
): Promise<void> {
  return notify(ctx, tx, {
    userId: commute.userId,
    kind,
    values: {
      place: leg.destination.label,
      at: leg.at.toISOString(),
      amountPaise: leg.taxiFarePaise,
    },
    trip: taxiTripId ? { kind: 'taxi', id: taxiTripId } : null,
  });
}
