import type { CaseCause, CaseFigures, Report, TripLink } from '@humraah/contract';
import type { Context } from '../../context';
import type { Tx } from '../../dao/db';
import { upsertCase } from '../../dao/report-dao';

const TOPICS: Record<CaseCause, Report['topic']> = {
  late_pings: 'fare',
  claim_objection: 'payment',
  never_received: 'payment',
  did_not_ride: 'payment',
  staff_review: 'fare',
};

interface NewCase {
  trip: TripLink;
  /**
   * The case belongs to this user. If they raised it themselves, they see it and are sent the
   * answer.
   */
  userId: string;
  cause: CaseCause;
  figures: CaseFigures;
  /** This is what the user wrote, if anything. */
  text?: string;
  /** This is set when the case is about one of the trip's payments. */
  paymentId?: string;
}

/**
 * Puts a trip in the staff's queue of reports, and returns the case's id. If the same case is
 * already open, only its figures change.
 */
export function openCase(ctx: Context, tx: Tx, input: NewCase): Promise<string> {
  const { trip, userId, cause, figures, text = '', paymentId = null } = input;
  return upsertCase(tx, {
    tripKind: trip.kind,
    tripRef: trip.id,
    reporterId: userId,
    topic: TOPICS[cause],
    text,
    cause,
    figures,
    paymentId,
    createdAt: ctx.clock.now(),
  });
}

/** Nobody is waiting for an answer to a case that the server or the staff opened by themselves. */
export function wasRaisedByUser({ cause }: Pick<Report, 'cause'>): boolean {
  return cause !== 'late_pings' && cause !== 'staff_review';
}
