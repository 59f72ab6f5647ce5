import type { ReceiptFile } from '@humraah/contract';
import { parse } from 'csv-parse/sync';
import { extractText } from 'unpdf';

/** Returns the text of each page, on one line. */
export async function readPdf(file: Promise<ReceiptFile>) {
  const { text } = await extractText(new Uint8Array(Buffer.from((await file).base64, 'base64')));
  return text.map((page) => page.replace(/\s+/g, ' '));
}

export async function readCsv(file: Promise<ReceiptFile>) {
  return parse<Record<string, string>>(Buffer.from((await file).base64, 'base64'), {
    bom: true,
    columns: true,
  });
}
