import type { Context } from '../context';
import { getCompany, saveCompany, tagTrip } from '../service/receipts/business';
import {
  getMonthOfReceipts,
  getReceipt,
  listReceiptMonths,
} from '../service/receipts/receipt-files';
import type { Serve } from './serve';

export function serveReceipts(ctx: Context, serve: Serve): void {
  serve('getReceipt', (call) => getReceipt(ctx, call, call.input.tripRef));
  serve('tagTrip', ({ userId, input }) => tagTrip(ctx, userId, input));
  serve('listReceiptMonths', ({ userId }) => listReceiptMonths(ctx, userId));
  serve('getMonthOfReceipts', (call) => getMonthOfReceipts(ctx, call, call.input));
  serve('getCompany', ({ userId }) => getCompany(ctx, userId));
  serve('saveCompany', ({ userId, input }) => saveCompany(ctx, userId, input));
}
