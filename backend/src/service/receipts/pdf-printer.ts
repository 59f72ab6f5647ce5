import { buffer } from 'node:stream/consumers';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Language } from '@humraah/contract';
import pLimit from 'p-limit';
import PDFDocument from 'pdfkit';
import { Refusal } from '../../refusal/refusal';
import { drawBlock, MARGIN, type Block } from './draw-block';

/** This is about one receipt, and takes a few milliseconds to draw. */
const BLOCKS_PER_TURN = 25;

export type PdfPrinter = (
  pages: Iterable<Block[]>,
  reader: { language: Language; hasHungUp(): boolean },
) => Promise<Buffer>;

/**
 * All the PDFs in hand take turns, and one small part is drawn on each turn of the event loop. A
 * long month therefore holds up neither other calls nor someone else's single receipt.
 */
export function createPdfPrinter(): PdfPrinter {
  const inTurn = pLimit(1);

  return async (pages, reader) => {
    const doc = openDocument(reader.language);
    for (const blocks of pages) {
      doc.addPage();
      for (const [idx, block] of blocks.entries()) {
        if (idx % BLOCKS_PER_TURN === 0) await inTurn(() => nextTurn());
        // Nobody is left to read this refusal. It only ends the work.
        if (reader.hasHungUp()) throw new Refusal('server_busy');
        drawBlock(doc, block);
      }
    }
    doc.end();
    return buffer(doc);
  };
}

function openDocument(lang: Language): PDFKit.PDFDocument {
  return new PDFDocument({
    size: 'A4',
    margin: MARGIN,
    autoFirstPage: false,
    pdfVersion: '1.5',
    lang,
  });
}
