import type { Context } from '../context';
import { listCommissionToConfirm } from '../service/money/operator-upi';
import { listPayoutsToSend } from '../service/money/payouts';
import { getDeskCounts } from '../service/staff/counts';
import {
  correctReportedFare,
  refundReportedPayment,
  upholdReportedClaim,
} from '../service/staff/decide-money';
import { confirmUpiTopUp, rejectUpiTopUp } from '../service/staff/decide-top-ups';
import { getReportCase, listOpenReports } from '../service/staff/report-cases';
import { answerReport, closeReportedTrip } from '../service/staff/resolve-report';
import {
  approveDocument,
  getDocumentCase,
  listPendingDocuments,
  rejectDocument,
} from '../service/staff/review-documents';
import {
  clearEarlierDebt,
  clearUser,
  listUserCases,
  restoreUser,
  suspendUser,
} from '../service/staff/review-users';
import {
  redirectPayout,
  confirmCommission,
  rejectCommission,
  markPayoutSent,
  claimPayout,
} from '../service/staff/transfers';
import type { Serve } from './serve';

export function serveStaff(ctx: Context, serve: Serve): void {
  serve('getDeskCounts', ({ userId }) => getDeskCounts(ctx, userId));

  serve('listPendingDocuments', ({ userId, input }) => listPendingDocuments(ctx, userId, input));
  serve('getDocumentCase', ({ input }) => getDocumentCase(ctx, input.id));
  serve('approveDocument', ({ userId, input }) => approveDocument(ctx, userId, input));
  serve('rejectDocument', ({ userId, input }) => rejectDocument(ctx, userId, input));

  serve('listUserCases', ({ userId, input }) => listUserCases(ctx, userId, input));
  serve('clearUser', ({ userId, input }) => clearUser(ctx, userId, input));
  serve('clearEarlierDebt', ({ userId, input }) => clearEarlierDebt(ctx, userId, input));
  serve('suspendUser', ({ userId, input }) => suspendUser(ctx, userId, input));
  serve('restoreUser', ({ userId, input }) => restoreUser(ctx, userId, input));

  serve('listOpenReports', ({ userId, input }) => listOpenReports(ctx, userId, input.cursor));
  serve('getReportCase', ({ userId, input }) => getReportCase(ctx, userId, input.id));
  serve('answerReport', ({ userId, input }) => answerReport(ctx, userId, input));
  serve('refundReportedPayment', ({ userId, input }) => refundReportedPayment(ctx, userId, input));
  serve('upholdReportedClaim', ({ userId, input }) => upholdReportedClaim(ctx, userId, input));
  serve('correctReportedFare', ({ userId, input }) => correctReportedFare(ctx, userId, input));
  serve('closeReportedTrip', ({ userId, input }) => closeReportedTrip(ctx, userId, input.id));

  serve('listPayoutsToSend', ({ input }) => listPayoutsToSend(ctx, input.cursor));
  serve('claimPayout', ({ userId, input }) => claimPayout(ctx, userId, input));
  serve('markPayoutSent', ({ userId, input }) => markPayoutSent(ctx, userId, input));
  serve('redirectPayout', ({ userId, input }) => redirectPayout(ctx, userId, input));

  serve('listCommissionToConfirm', ({ input }) => listCommissionToConfirm(ctx, input.cursor));
  serve('confirmCommission', ({ userId, input }) => confirmCommission(ctx, userId, input));
  serve('rejectCommission', ({ userId, input }) => rejectCommission(ctx, userId, input.id));
  serve('confirmUpiTopUp', ({ userId, input }) => confirmUpiTopUp(ctx, userId, input.id));
  serve('rejectUpiTopUp', ({ userId, input }) => rejectUpiTopUp(ctx, userId, input));
}
