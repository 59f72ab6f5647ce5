import { fallbackAt, type LegObstacle } from '@humraah/contract';
import type { Context } from '../../context';
import type { LegRow } from '../../dao/commute-leg-dao';
import { awaitBalance } from '../../dao/leg-wallet-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import {
  hasEnoughRequests,
  isConfirmedAtOnce,
  listLegSeatChoices,
  type SeatChoice,
} from './choose-seat';
import { ifUnchanged, type LegOfCommute } from './leg-status';
import { bookSeatForLeg } from './leg-trips';
import { isCardResting, toObstacle } from './obstacles';
import { findReservedPaise } from './wallet-need';

/** Says why a leg got no seat. */
export interface NoSeat {
  obstacle: LegObstacle | null;
  wantedSeatPaise?: number;
  /**
   * A new ride or a top-up starts another review of the leg. This obstacle can clear without
   * either, so the leg is reviewed every hour.
   */
  mayPassUnnoticed?: boolean;
}

export async function takeBestSeat(ctx: Context, seen: LegOfCommute): Promise<'booked' | NoSeat> {
  const { commute, leg } = seen;
  // Someone who was kept waiting, or left a question open past its time, may have gone another way.
  const mayHaveLeft = leg.question === 'host_late' || (leg.question && ctx.clock.now() >= leg.at);
  if (mayHaveLeft) return { obstacle: null };
  if (await isCardResting(ctx, commute)) return { obstacle: 'card_failed', mayPassUnnoticed: true };

  const choices = (await listLegSeatChoices(ctx, seen)).filter((choice) =>
    isWorthTrying(ctx, leg, choice),
  );
  const withinLimit = choices.filter(
    ({ ride }) => ride.pricePerSeatPaise <= commute.maxSeatPricePaise,
  );
  if (withinLimit.length > 0) return tryInTurn(ctx, seen, withinLimit);
  return { obstacle: choices.length > 0 ? 'seats_cost_more' : null };
}

/** A request is sent only while there is time for an answer, and to a host who is likely to give one. */
function isWorthTrying(ctx: Context, leg: LegRow, choice: SeatChoice): boolean {
  if (isConfirmedAtOnce(choice)) return true;
  const { ride, history } = choice;
  if (history.hasIgnored || hasEnoughRequests(ride, history.automaticRequests)) return false;
  return ctx.clock.now() < fallbackAt(ctx.rules, leg);
}

async function tryInTurn(
  ctx: Context,
  seen: LegOfCommute,
  choices: SeatChoice[],
): Promise<'booked' | NoSeat> {
  const { reservedPaise, sparePaise } = await splitWallet(ctx, seen);
  let obstacle: LegObstacle | null = null;
  let wantedSeatPaise = Infinity;
  for (const choice of choices) {
    const pricePaise = choice.ride.pricePerSeatPaise;
    if (pricePaise >= wantedSeatPaise) continue;
    const outcome = pricePaise > sparePaise ? 'wallet_short' : await trySeat(ctx, seen, choice);
    if (outcome === 'booked') return outcome;
    if (outcome === 'wallet_short') wantedSeatPaise = pricePaise;
    obstacle = outcome ?? obstacle;
  }
  if (obstacle !== 'wallet_short') return { obstacle, mayPassUnnoticed: obstacle !== null };

  await awaitBalance(ctx.db, seen.commute.userId, reservedPaise + wantedSeatPaise);
  return { obstacle, wantedSeatPaise, mayPassUnnoticed: reservedPaise > 0 };
}

/**
 * Splits the balance into what is reserved for other legs and what this leg may spend. If the
 * wallet cannot cover the reserve anyway, nothing is reserved, and the booking checks the balance
 * itself.
 */
async function splitWallet(
  { db, clock }: Context,
  seen: LegOfCommute,
): Promise<{ reservedPaise: number; sparePaise: number }> {
  const noReserve = { reservedPaise: 0, sparePaise: Infinity };
  const reservedPaise = await findReservedPaise(db, seen, clock.now());
  if (reservedPaise === 0) return noReserve;
  const sparePaise = (await getWalletRow(db, seen.commute.userId)).balancePaise - reservedPaise;
  return sparePaise < 0 ? noReserve : { reservedPaise, sparePaise };
}

async function trySeat(
  ctx: Context,
  seen: LegOfCommute,
  { ride, match }: SeatChoice,
): Promise<'booked' | LegObstacle | null> {
  const seat = {
    rideId: ride.id,
    expectedAmountPaise: ride.pricePerSeatPaise,
    expectedBoardAt: match.boardAt,
    isAutomatic: true,
  };
  try {
    await ifUnchanged(ctx, seen, (tx) => bookSeatForLeg(ctx, tx, seen, seat));
    return 'booked';
  } catch (error) {
    return toObstacle(error);
  }
}
