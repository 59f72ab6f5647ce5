import type { LegObstacle, RefusalCode } from '@humraah/contract';
import { addHours } from 'date-fns/addHours';
import type { Context } from '../../context';
import type { CommuteRow } from '../../dao/commute-dao';
import { countCardFailures } from '../../dao/seat-request-dao';
import { Refusal } from '../../refusal/refusal';

/** A declined card is left alone for this long, instead of being tried for every leg and ride. */
const CARD_REST_HOURS = 12;

const OBSTACLES: Partial<Record<RefusalCode, LegObstacle>> = {
  wallet_short: 'wallet_short',
  card_needed: 'card_failed',
  dues_over_limit: 'dues',
  too_many_objections: 'dues',
  seats_overlap: 'other_plans',
  trips_overlap: 'other_plans',
  already_on_trip: 'other_plans',
};

/**
 * Reads why a booking failed. A refusal that concerns only the one ride gives null, and an error that
 * is not a refusal is thrown again.
 */
export function toObstacle(error: unknown): LegObstacle | null {
  if (!(error instanceof Refusal)) throw error;
  return OBSTACLES[error.code] ?? null;
}

export async function isCardResting(
  ctx: Context,
  { userId, cardId }: CommuteRow,
): Promise<boolean> {
  if (!cardId) return false;
  const since = addHours(ctx.clock.now(), -CARD_REST_HOURS);
  return (await countCardFailures(ctx.db, userId, cardId, since)) > 0;
}
