import { istDate, type CommuteLeg } from '@humraah/contract';
import type { CommuteRow } from '../../dao/commute-dao';

/** Returns what the wallet must hold for a commute's legs until the end of a day. */
export function walletNeedPaise(commute: CommuteRow, legs: CommuteLeg[], lastDate: string): number {
  if (commute.paymentMethod !== 'wallet') return 0;
  const soon = legs.filter(({ at }) => istDate(new Date(at)) <= lastDate);
  const unpaidPaise = soon.reduce((sum, leg) => sum + unpaidPaiseOf(leg), 0);
  // Hosts seldom cancel, so the wallet is asked to cover only one of them doing so.
  return unpaidPaise + Math.max(0, ...soon.map((leg) => reservePaiseOf(commute, leg)));
}

function unpaidPaiseOf({
  status,
  seat,
  pricePaise,
  wantedSeatPaise,
  taxiFarePaise,
}: CommuteLeg): number {
  if (status === 'looking' || status === 'asking') return wantedSeatPaise ?? taxiFarePaise;
  return seat?.isConfirmed ? 0 : (pricePaise ?? 0);
}

/** Returns what a taxi that is booked by itself would cost beyond the refund of the leg's seat. */
function reservePaiseOf({ fallback, maxTaxiFarePaise }: CommuteRow, leg: CommuteLeg): number {
  const wouldBookTaxi = fallback === 'taxi' && leg.taxiFarePaise <= (maxTaxiFarePaise ?? Infinity);
  return wouldBookTaxi ? (leg.seat?.savedPaise ?? 0) : 0;
}
