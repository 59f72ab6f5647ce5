import type { Rules } from './rules';

/** From this moment, a passenger who is still waiting for the car may cancel, even after Start. */
export function hostLateAt({ carpool }: Rules, { boardAt }: { boardAt: string }): Date {
  return new Date(Date.parse(boardAt) + carpool.hostLateAfterS * 1000);
}

/** Until this moment "I didn't ride" refunds a booking that the trace could not judge. */
export function denialClosesAt({ carpool }: Rules, completedAt: Date | string): Date {
  return new Date(new Date(completedAt).getTime() + carpool.denialWindowS * 1000);
}
