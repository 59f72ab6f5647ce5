// PDFKit sets a text in one font and from left to right, but a name may mix scripts or be in Urdu.
import createBidi from 'bidi-js';
import { splitIntoRuns, toPrintable, type Run, type Weight } from './pdf-fonts';

export interface TextStyle {
  weight: Weight;
  size: number;
  colour: string;
}

interface Box {
  left: number;
  top: number;
  width: number;
  align?: 'right';
}

// These are multiples of the text's size, so that all typefaces on a line share its baseline.
export const LINE_HEIGHT = 1.3;
const BASELINE = 0.9;

const bidi = createBidi();
const graphemes = new Intl.Segmenter();

/** Breaks a text into lines between its words, and inside any word that is longer than a line. */
export function wrapText(
  doc: PDFKit.PDFDocument,
  text: string,
  style: TextStyle,
  width: number,
): string[] {
  const fits = (line: string): boolean => measureLine(doc, line.trimEnd(), style) <= width;
  const splitIfTooLong = (word: string): string[] =>
    fits(word) ? [word] : Array.from(graphemes.segment(word), ({ segment }) => segment);

  const lines: string[] = [];
  for (const paragraph of toPrintable(text).split('\n')) {
    const pieces = fits(paragraph)
      ? [paragraph]
      : paragraph.split(/(?<= )/).flatMap(splitIfTooLong);
    let line = '';
    for (const piece of pieces) {
      if (line && !fits(line + piece)) {
        lines.push(line.trimEnd());
        line = '';
      }
      line += piece;
    }
    lines.push(line);
  }
  return lines;
}

export function drawLines(
  doc: PDFKit.PDFDocument,
  lines: string[],
  style: TextStyle,
  box: Box,
): void {
  doc.fillColor(style.colour);
  for (const [idx, line] of lines.entries()) {
    const y = box.top + (idx * LINE_HEIGHT + BASELINE) * style.size;
    let x = box.align ? box.left + box.width - measureLine(doc, line, style) : box.left;
    const runs = listRunsFromLeft(line);
    // Indian scripts are drawn out of their spelling order, so searching and copying need the text.
    const hasIndianScript = runs.some(({ script }) => script !== 'Latin');
    if (hasIndianScript) doc.markContent('Span', { actual: line });
    for (const run of runs) {
      withFont(doc, run, style).text(run.text, x, y, { lineBreak: false, baseline: 'alphabetic' });
      x += doc.widthOfString(run.text);
    }
    if (hasIndianScript) doc.endMarkedContent();
  }
}

function measureLine(doc: PDFKit.PDFDocument, line: string, style: TextStyle): number {
  return splitIntoRuns(line).reduce(
    (width, run) => width + withFont(doc, run, style).widthOfString(run.text),
    0,
  );
}

/** The font turns an Urdu word round by itself, so each such word goes back to its spelling order. */
function listRunsFromLeft(line: string): Run[] {
  const fromLeft = bidi.getReorderedString(line, bidi.getEmbeddingLevels(line, 'ltr'));
  return splitIntoRuns(fromLeft).flatMap((run) =>
    run.script === 'Arabic'
      ? run.text.split(/( )/).map((word) => ({ ...run, text: [...word].reverse().join('') }))
      : run,
  );
}

function withFont(doc: PDFKit.PDFDocument, run: Run, style: TextStyle): PDFKit.PDFDocument {
  // PDFKit takes an opened font, although its types list only files and bytes.
  return doc.font(run.typeface[style.weight] as unknown as Buffer, style.size);
}
