import { isLegOpen, istDate, type Commute, type CommuteLeg, type Page } from '@humraah/contract';
import type { Context } from '../../context';
import type { BookingRow } from '../../dao/booking-dao';
import {
  findCommute,
  listRunningCommutes,
  sumCommuteSavings,
  type CommuteRow,
} from '../../dao/commute-dao';
import { listRecentLegs } from '../../dao/commute-leg-dao';
import type { Db } from '../../dao/db';
import { listLiveLegBookings, listLiveLegTaxis } from '../../dao/leg-trip-dao';
import { listUsers, type PublicUserRow } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { sumOpenDues } from '../money/dues';
import { onePage } from '../requests/paging';
import { toPublicUser } from '../user/user-view';
import { reviewLaggingLegs } from './review-leg';
import { findWalletShortPaise } from './wallet-need';

export async function listCommutes(ctx: Context, userId: string): Promise<Page<Commute>> {
  const commutes = await listRunningCommutes(ctx.db, userId);
  return onePage(await Promise.all(commutes.map((commute) => toCommute(ctx, commute))));
}

export async function getCommute(ctx: Context, userId: string, id: string): Promise<Commute> {
  await reviewLaggingLegs(ctx, userId);
  return toCommute(ctx, requireOwnCommute(await findCommute(ctx.db, id), userId));
}

export function requireOwnCommute(commute: CommuteRow | undefined, userId: string): CommuteRow {
  if (commute?.userId !== userId) throw new Refusal('not_found');
  return commute;
}

async function toCommute(ctx: Context, commute: CommuteRow): Promise<Commute> {
  const now = ctx.clock.now();
  const [legs, savedPaise, walletShortPaise, duesPaise] = await Promise.all([
    listShownLegs(ctx.db, commute.id, now),
    sumCommuteSavings(ctx.db, commute.id),
    commute.paymentMethod === 'wallet' ? findWalletShortPaise(ctx.db, commute.userId, now) : 0,
    sumOpenDues(ctx.db, commute.userId),
  ]);
  const isPauseOver = commute.pause?.until && commute.pause.until < istDate(now);

  return {
    id: commute.id,
    origin: commute.origin,
    destination: commute.destination,
    weekdays: commute.weekdays,
    leaveAt: commute.leaveAt,
    returnAt: commute.returnAt,
    maxSeatPricePaise: commute.maxSeatPricePaise,
    paymentMethod: commute.paymentMethod,
    cardId: commute.cardId,
    fallback: commute.fallback,
    maxTaxiFarePaise: commute.maxTaxiFarePaise,
    womenOnly: commute.womenOnly,
    pause: isPauseOver ? null : commute.pause,
    stoppedAt: commute.stoppedAt?.toISOString() ?? null,
    legs,
    savedPaise,
    walletShortPaise,
    duesPaise,
  };
}

/** Lists the legs that are open or still to come, soonest first, each with its seat or taxi. */
export async function listShownLegs(db: Db, commuteId: string, now: Date): Promise<CommuteLeg[]> {
  const recent = await listRecentLegs(db, commuteId, istDate(now));
  const legs = recent.filter((leg) => isLegOpen(leg) || leg.at > now);
  const legIds = legs.map(({ id }) => id);
  const bookings = await listLiveLegBookings(db, legIds);
  const taxis = await listLiveLegTaxis(db, legIds);
  const hosts = await listUsers(
    db,
    bookings.map(({ hostId }) => hostId),
  );

  return legs.map((leg) => {
    const booking = bookings.find(({ id }) => id === leg.bookingId);
    const host = hosts.find(({ id }) => id === booking?.hostId);
    const taxi = taxis.find(({ id }) => id === leg.taxiTripId);
    // A seat or a taxi can end between the leg's last review and this read.
    const hasLostTrip = (leg.bookingId ?? leg.taxiTripId) && !booking && !taxi;
    return {
      id: leg.id,
      date: leg.date,
      direction: leg.direction,
      at: leg.at.toISOString(),
      origin: leg.origin,
      destination: leg.destination,
      status: hasLostTrip ? 'looking' : leg.status,
      bookingId: booking?.id ?? null,
      taxiTripId: taxi?.id ?? null,
      seat: booking && host ? toSeat(booking, host) : null,
      pricePaise: booking?.amountPaise ?? taxi?.fareEstimatePaise ?? null,
      taxiFarePaise: leg.taxiFarePaise,
      question: leg.question,
      obstacle: leg.obstacle,
      wantedSeatPaise: leg.wantedSeatPaise,
    };
  });
}

function toSeat(
  { status, match, amountPaise }: BookingRow,
  host: PublicUserRow,
): CommuteLeg['seat'] {
  return {
    host: toPublicUser(host),
    isConfirmed: status === 'confirmed',
    boardAt: match.boardAt,
    boardingPoint: match.boardingPoint,
    toBoardingM: match.toBoardingM,
    savedPaise: Math.max(0, match.taxiFarePaise - amountPaise),
  };
}
