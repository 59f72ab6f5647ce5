import {
  formatPlate,
  formatTripReference,
  istDate,
  istParts,
  sharedWords,
  sumPaise,
} from '@humraah/contract';
import { stringify } from 'csv-stringify/sync';
import type { Addressee, Receipt } from './load-receipts';
import { RECEIPT_WORDS } from './words';

/** A spreadsheet would turn text like "007", "12/3" or "1e5" into a number or a date. */
const LOOKS_LIKE_NUMBER = /^(?=.*\d)[\d\s.,:/%()₹e-]+$/i;
/** It does the same when these words stand beside the digits, as in "March 2027" or "10 am". */
const DATE_WORDS =
  /jan(uary)?|feb(ruary)?|mar(ch)?|apr(il)?|may|june?|july?|aug(ust)?|sep(t|tember)?\b|oct(ober)?|(nov|dec)(ember)?|[ap]m/gi;

/** Writes a row for each receipt, with amounts in rupees. */
export function writeCsv(addressee: Addressee, receipts: Receipt[]): string {
  const rows = receipts.map((receipt) => toRow(addressee, receipt));
  // Excel needs the byte order mark to read Hindi.
  return stringify(rows, {
    header: true,
    bom: true,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
}

function toRow(
  { name, company, language }: Addressee,
  receipt: Receipt,
): Record<string, string | number | null> {
  const words = RECEIPT_WORDS[language];
  const { bill } = sharedWords[language];
  const { at, business, distanceM, vehicle } = receipt;
  const stops = receipt.stops.map(({ label }) => label);
  const { hour, minute } = istParts(at);

  return {
    [words.date]: istDate(at),
    [words.time]: `${hour}:${String(minute).padStart(2, '0')}`,
    [words.reference]: `#${formatTripReference(receipt.id)}`,
    [words.trip]: words.kind[receipt.kind],
    [words.from]: keepAsText(stops[0]),
    [words.via]: keepAsText(stops.slice(1, -1).join(' – ')),
    [words.to]: keepAsText(stops.at(-1)),
    [words.km]: distanceM === null ? null : Math.round(distanceM / 100) / 10,
    [words.fare]: receipt.farePaise / 100,
    [bill.kind.tolls]: receipt.tollsPaise / 100,
    [words.dues]: receipt.duesPaise / 100,
    [bill.carriedOver]: receipt.carriedOverPaise / 100,
    [words.total]: sumPaise(receipt.lines) / 100,
    [words.waived]: receipt.waivedPaise / 100,
    [words.refunded]: receipt.refundedPaise / 100,
    [words.unpaid]: receipt.unpaidPaise / 100,
    [words.netPaid]: (sumPaise(receipt.paid) - receipt.refundedPaise) / 100,
    [words.payment]: receipt.paid.map(({ method }) => method).join(', '),
    [words.purpose]: business ? words.business : words.personal,
    [words.note]: keepAsText(business?.note),
    [words.name]: keepAsText(name),
    [words.guest]: keepAsText(receipt.guestName),
    [words.company]: keepAsText(company.name),
    [words.gstin]: company.gstin,
    [words.driver]: keepAsText(receipt.driverName),
    [words.vehicle]: vehicle && formatPlate(vehicle.plate),
  };
}

/** The library puts the same apostrophe before text that looks like a formula. */
function keepAsText(typed: string | null | undefined): string {
  if (!typed) return '';
  return LOOKS_LIKE_NUMBER.test(typed.replace(DATE_WORDS, '')) ? `'${typed}` : typed;
}
