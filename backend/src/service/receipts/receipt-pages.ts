// This file decides what a receipt says, and draw-block.ts decides how it looks.
import {
  formatPlate,
  formatRupees,
  formatTripReference,
  istMonthSpan,
  sumPaise,
  wordFullDate,
  wordMonthAndYear,
  wordTime,
  type BillLine,
  type Language,
  type TripTag,
} from '@humraah/contract';
import type { Config } from '../../config/config';
import type { Block } from './draw-block';
import type { Addressee, Receipt } from './load-receipts';
import { RECEIPT_WORDS, type ReceiptWords } from './words';

export function layOutReceipt(config: Config, addressee: Addressee, receipt: Receipt): Block[] {
  const { language } = addressee;
  const words = RECEIPT_WORDS[language];
  const subtitle = `${words.reference} ${formatTripReference(receipt.id)}`;
  const paid = receipt.paid.map(({ method, amountPaise }) => ({
    label: words.paid,
    caption: method,
    amountPaise,
  }));
  const settlement = [...paid, ...listNotPaid(words, [receipt])].map(toAmount);

  return [
    { type: 'banner', brand: words.brand, title: words.receipt, subtitle },
    layOutParties(config, addressee),
    ...section(words.trip, layOutTrip(language, receipt)),
    ...section(words.route, layOutRoute(language, receipt)),
    ...section(words.charges, receipt.lines.map(toAmount)),
    { type: 'total', label: words.total, amount: formatRupees(sumPaise(receipt.lines)) },
    ...section(words.payment, settlement),
  ];
}

/** Gives a summary and then each receipt. A page is laid out only when the printer asks for it. */
export function* layOutMonth(
  config: Config,
  addressee: Addressee,
  receipts: Receipt[],
  { month, tag }: { month: string; tag?: TripTag },
): Generator<Block[]> {
  const { language } = addressee;
  const words = RECEIPT_WORDS[language];
  const title = tag ? words.businessReceipts : words.receipts;
  const subtitle = wordMonthAndYear(language, istMonthSpan(month).from);
  const totalPaise = sumPaise(receipts.flatMap(({ lines }) => lines));
  const paidPaise = sumPaise(receipts.flatMap(({ paid }) => paid));

  yield [
    { type: 'banner', brand: words.brand, title, subtitle },
    layOutParties(config, addressee),
    { type: 'tableHead', cells: [words.date, words.reference, words.route, words.total] },
    ...receipts.map((receipt) => toSummaryRow(language, receipt)),
    { type: 'total', label: words.totalOf(receipts.length), amount: formatRupees(totalPaise) },
    toAmount({ label: words.paid, amountPaise: paidPaise }),
    ...listNotPaid(words, receipts).map(toAmount),
  ];
  for (const receipt of receipts) yield layOutReceipt(config, addressee, receipt);
}

function layOutParties(config: Config, { name, company, language }: Addressee): Block {
  const words = RECEIPT_WORDS[language];
  const { operatorName, operatorAddress = '', support } = config;
  const gstin = company.gstin && `${words.gstin} ${company.gstin}`;
  return {
    type: 'parties',
    parties: [
      { role: words.issuedTo, name, details: [company.name, gstin] },
      {
        role: words.issuedBy,
        name: operatorName,
        details: [operatorAddress, support.email, support.phone],
      },
    ],
  };
}

function layOutTrip(language: Language, receipt: Receipt): Block[] {
  const words = RECEIPT_WORDS[language];
  const { at, vehicle, business } = receipt;
  const when = `${wordFullDate(language, at)}, ${wordTime(language, at)}`;
  return [
    ...fact(words.kind[receipt.kind], when),
    ...fact(words.guest, receipt.guestName),
    ...fact(words.driver, receipt.driverName),
    ...fact(
      words.vehicle,
      vehicle && withCaption(`${vehicle.make} ${vehicle.model}`, formatPlate(vehicle.plate)),
    ),
    ...fact(words.purpose, business && withCaption(words.business, business.note)),
  ];
}

function layOutRoute(language: Language, { stops, stopChanges }: Receipt): Block[] {
  const words = RECEIPT_WORDS[language];
  const names = stops.map(({ label, area }) => withCaption(label, area));
  const changes = stopChanges.flatMap((change) =>
    fact(
      words.changedAt(wordTime(language, change.at)),
      words.change(
        nameRoute(change.previousStops),
        formatRupees(change.previousEstimatePaise),
        formatRupees(change.fareEstimatePaise),
      ),
    ),
  );
  return [
    ...fact(words.from, names[0]),
    ...names.slice(1, -1).flatMap((name) => fact(words.via, name)),
    ...fact(words.to, names.at(-1)),
    ...changes,
  ];
}

function toSummaryRow(language: Language, { id, at, stops, lines }: Receipt): Block {
  const total = formatRupees(sumPaise(lines));
  return {
    type: 'tableRow',
    cells: [wordFullDate(language, at), formatTripReference(id), nameRoute(stops), total],
  };
}

function listNotPaid(words: ReceiptWords, receipts: Receipt[]): BillLine[] {
  const sumOf = (field: 'refundedPaise' | 'waivedPaise' | 'unpaidPaise'): number =>
    receipts.reduce((sum, receipt) => sum + receipt[field], 0);
  return [
    { label: words.refunded, amountPaise: -sumOf('refundedPaise') },
    { label: words.waived, amountPaise: sumOf('waivedPaise') },
    { label: words.unpaid, amountPaise: sumOf('unpaidPaise') },
  ].filter(({ amountPaise }) => amountPaise);
}

function section(heading: string, blocks: Block[]): Block[] {
  return blocks.length > 0 ? [{ type: 'heading', text: heading }, ...blocks] : [];
}

function fact(label: string, value: string | null | undefined): Block[] {
  return value ? [{ type: 'fact', label, value }] : [];
}

function toAmount({ label, caption, amountPaise }: BillLine): Block {
  return { type: 'amount', label: withCaption(label, caption), amount: formatRupees(amountPaise) };
}

function withCaption(text: string, caption: string | undefined): string {
  return caption ? `${text} · ${caption}` : text;
}

function nameRoute(stops: Receipt['stops']): string {
  return stops.map(({ label }) => label).join(' – ');
}
