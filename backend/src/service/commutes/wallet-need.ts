// All of a user's commutes draw on one wallet, so each amount here covers them all.
import { addIstDays, istDate } from '@humraah/contract';
import type { Db } from '../../dao/db';
import { listWalletLegs, type WalletLeg } from '../../dao/leg-wallet-dao';
import { getWalletRow } from '../../dao/wallet-dao';
import type { LegOfCommute } from './leg-status';

/** Returns what the wallet lacks for the legs of today and tomorrow. */
export async function findWalletShortPaise(db: Db, userId: string, now: Date): Promise<number> {
  const legs = await listWalletLegs(db, userId, istDate(now));
  const soon = legs.filter(({ at }) => istDate(at) <= istDate(addIstDays(now, 1)));
  const needPaise = sumNeedPaise(soon, now);
  if (needPaise === 0) return 0;
  return Math.max(0, needPaise - (await getWalletRow(db, userId)).balancePaise);
}

/**
 * Returns how much of the wallet a leg's seat must leave to other legs. Otherwise next week's seats
 * would spend the fare of a booked taxi, or the top-up that the summary asked for.
 */
export async function findReservedPaise(
  db: Db,
  { commute, leg }: LegOfCommute,
  now: Date,
): Promise<number> {
  const { userId, paymentMethod, summarisedDate } = commute;
  const isSummarised = (at: Date): boolean =>
    summarisedDate !== null && istDate(at) <= summarisedDate;
  if (paymentMethod !== 'wallet' || isSummarised(leg.at)) return 0;

  const legs = await listWalletLegs(db, userId, istDate(now));
  return sumNeedPaise(
    legs.filter(({ at, status }) => isSummarised(at) || (status === 'taxi' && at < leg.at)),
    now,
  );
}

function sumNeedPaise(legs: WalletLeg[], now: Date): number {
  const coming = legs.filter(({ at, status }) => at > now || status === 'taxi');
  const unpaidPaise = coming.reduce((sum, leg) => sum + unpaidPaiseOf(leg), 0);
  // Hosts seldom cancel, so the wallet is asked to cover only one of them doing so.
  return unpaidPaise + Math.max(0, ...coming.map(extraPaiseIfHostCancels));
}

function unpaidPaiseOf(leg: WalletLeg): number {
  if (leg.status === 'taxi') return leg.heldTaxiPaise;
  if (leg.status === 'seat') return leg.isSeatPaid ? 0 : leg.heldSeatPaise;
  return leg.obstacle === 'other_plans' ? 0 : (leg.wantedSeatPaise ?? leg.taxiFarePaise);
}

/** Returns what a taxi that is booked by itself would cost beyond the refund of the leg's seat. */
function extraPaiseIfHostCancels(leg: WalletLeg): number {
  const { status, fallback, taxiFarePaise, maxTaxiFarePaise, heldSeatPaise } = leg;
  const wouldBookTaxi = fallback === 'taxi' && taxiFarePaise <= (maxTaxiFarePaise ?? Infinity);
  return status === 'seat' && wouldBookTaxi ? taxiFarePaise - heldSeatPaise : 0;
}
