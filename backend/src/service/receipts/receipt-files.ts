import {
  formatTripReference,
  istDate,
  istMonthSpan,
  type Language,
  type Page,
  type ParsedInputOf,
  type ReceiptFile,
  type ReceiptMonth,
} from '@humraah/contract';
import type { Context } from '../../context';
import { countBilledTripsByMonth, listBilledTripIds } from '../../dao/receipt-dao';
import { findTripSides } from '../../dao/trip-sides-dao';
import { getUser } from '../../dao/user-dao';
import { Refusal } from '../../refusal/refusal';
import { onePage } from '../requests/paging';
import { getCompany, NO_COMPANY } from './business';
import { loadReceipts, type Addressee } from './load-receipts';
import { layOutMonth, layOutReceipt } from './receipt-pages';
import { writeCsv } from './receipts-csv';

/** A longer PDF might not be ready before the phone stops waiting for it. */
const MAX_RECEIPTS_IN_PDF = 500;

interface Reader {
  userId: string;
  language: Language;
  hasHungUp(): boolean;
}

/** A driver or host can hand out the receipt too, but is not shown the traveller's company or note. */
export async function getReceipt(
  ctx: Context,
  reader: Reader,
  tripRef: string,
): Promise<ReceiptFile> {
  const { travellerId, driverId } = (await findTripSides(ctx.db, tripRef)) ?? {};
  const isOwn = reader.userId === travellerId;
  if (!travellerId || !(isOwn || reader.userId === driverId)) throw new Refusal('not_found');

  const addressee = await loadAddressee(ctx, travellerId, reader.language);
  const [receipt] = await loadReceipts(ctx, addressee, [tripRef], reader.userId);
  if (!receipt) throw new Refusal('no_receipt');

  const page = isOwn
    ? layOutReceipt(ctx.config, addressee, receipt)
    : layOutReceipt(
        ctx.config,
        { ...addressee, company: NO_COMPANY },
        { ...receipt, business: null },
      );
  const name = `Humraah-receipt-${istDate(receipt.at)}-${formatTripReference(tripRef)}`;
  return toPdfFile(name, await ctx.printPdf([page], reader));
}

export async function listReceiptMonths(ctx: Context, userId: string): Promise<Page<ReceiptMonth>> {
  return onePage(await countBilledTripsByMonth(ctx.db, userId));
}

export async function getMonthOfReceipts(
  ctx: Context,
  reader: Reader,
  { month, format, tag }: ParsedInputOf<'getMonthOfReceipts'>,
): Promise<ReceiptFile> {
  const ids = await listBilledTripIds(ctx.db, reader.userId, { ...istMonthSpan(month), tag });
  if (ids.length === 0) throw new Refusal('no_receipts_in_month');
  if (format === 'pdf' && ids.length > MAX_RECEIPTS_IN_PDF) {
    throw new Refusal('too_many_receipts', { count: MAX_RECEIPTS_IN_PDF });
  }

  const addressee = await loadAddressee(ctx, reader.userId, reader.language);
  const receipts = await loadReceipts(ctx, addressee, ids, reader.userId);
  const name = tag ? `Humraah-${tag}-receipts-${month}` : `Humraah-receipts-${month}`;
  if (format === 'csv') {
    const base64 = Buffer.from(writeCsv(addressee, receipts)).toString('base64');
    return { name: `${name}.csv`, mimeType: 'text/csv', base64 };
  }
  const pages = layOutMonth(ctx.config, addressee, receipts, { month, tag });
  return toPdfFile(name, await ctx.printPdf(pages, reader));
}

async function loadAddressee(ctx: Context, userId: string, language: Language): Promise<Addressee> {
  const [{ name }, company] = await Promise.all([getUser(ctx.db, userId), getCompany(ctx, userId)]);
  return { userId, name, company, language };
}

function toPdfFile(name: string, pdf: Buffer): ReceiptFile {
  return { name: `${name}.pdf`, mimeType: 'application/pdf', base64: pdf.toString('base64') };
}
