import { drawLines, LINE_HEIGHT, wrapText, type TextStyle } from './draw-text';

type TableCells = [date: string, reference: string, route: string, total: string];

interface Party {
  role: string;
  name: string;
  /** Empty ones are left out. */
  details: string[];
}

/** A page is a list of these, drawn from the top down. */
export type Block =
  | { type: 'banner'; brand: string; title: string; subtitle: string }
  | { type: 'parties'; parties: [Party, Party] }
  | { type: 'heading'; text: string }
  | { type: 'fact'; label: string; value: string }
  | { type: 'amount' | 'total'; label: string; amount: string }
  | { type: 'tableHead' | 'tableRow'; cells: TableCells };

interface Cell {
  text: string;
  /** This is the cell's share of the row's width. */
  share: number;
  style: TextStyle;
  align?: 'right';
}

// Lengths are in points, on an A4 page.
export const MARGIN = 48;
const WIDTH = 499;
const GUTTER = 12;
const ROW_GAP = 4;
const SECTION_GAP = 16;

const GREEN = '#047857';
const RULE_COLOUR = '#CBD5E1';
const STYLES = {
  brand: { weight: 'bold', size: 24, colour: GREEN },
  title: { weight: 'bold', size: 24, colour: '#111827' },
  heading: { weight: 'bold', size: 11, colour: GREEN },
  strong: { weight: 'bold', size: 13, colour: '#111827' },
  body: { weight: 'regular', size: 10.5, colour: '#1E293B' },
  label: { weight: 'regular', size: 10.5, colour: '#5D6C82' },
} satisfies Record<string, TextStyle>;

export function drawBlock(doc: PDFKit.PDFDocument, block: Block): void {
  const { brand, title, heading, strong, body, label } = STYLES;
  switch (block.type) {
    case 'banner':
      drawRow(doc, [
        { text: block.brand, share: 0.4, style: brand },
        { text: block.title, share: 0.6, style: title, align: 'right' },
      ]);
      return drawRow(doc, [{ text: block.subtitle, share: 1, style: label, align: 'right' }]);
    case 'parties':
      return drawParties(doc, block.parties);
    case 'heading':
      return drawHeading(doc, [{ text: block.text, share: 1, style: heading }]);
    case 'fact':
      return drawRow(doc, [
        { text: block.label, share: 0.24, style: label },
        { text: block.value, share: 0.76, style: body },
      ]);
    case 'amount':
      return drawRow(doc, toAmountCells(block, body));
    case 'total':
      drawRule(doc);
      return drawRow(doc, toAmountCells(block, strong));
    case 'tableHead':
      return drawHeading(doc, toTableCells(block.cells, heading));
    case 'tableRow':
      return drawRow(doc, toTableCells(block.cells, body));
  }
}

function toAmountCells(
  { label, amount }: { label: string; amount: string },
  style: TextStyle,
): Cell[] {
  return [
    { text: label, share: 0.78, style },
    { text: amount, share: 0.22, style, align: 'right' },
  ];
}

function toTableCells([date, reference, route, total]: TableCells, style: TextStyle): Cell[] {
  return [
    { text: date, share: 0.19, style },
    { text: reference, share: 0.15, style },
    { text: route, share: 0.53, style },
    { text: total, share: 0.13, style, align: 'right' },
  ];
}

function drawParties(doc: PDFKit.PDFDocument, parties: Party[]): void {
  const sideBySide = (style: TextStyle, textOf: (party: Party) => string): Cell[] =>
    parties.map((party) => ({ text: textOf(party), share: 0.5, style }));
  doc.y += SECTION_GAP;
  drawRow(
    doc,
    sideBySide(STYLES.label, ({ role }) => role),
  );
  drawRow(
    doc,
    sideBySide(STYLES.strong, ({ name }) => name),
  );
  drawRow(
    doc,
    sideBySide(STYLES.body, ({ details }) => details.filter(Boolean).join('\n')),
  );
}

function drawHeading(doc: PDFKit.PDFDocument, cells: Cell[]): void {
  doc.y += SECTION_GAP;
  drawRow(doc, cells);
  drawRule(doc);
}

function drawRule(doc: PDFKit.PDFDocument): void {
  doc.moveTo(MARGIN, doc.y).lineTo(MARGIN + WIDTH, doc.y);
  doc.lineWidth(0.5).stroke(RULE_COLOUR);
  doc.y += 2 * ROW_GAP;
}

/** Draws cells side by side. A row that does not fit moves to the next page whole. */
function drawRow(doc: PDFKit.PDFDocument, row: Cell[]): void {
  const cells = row.map((cell) => {
    const width = cell.share * WIDTH - (cell.align ? 0 : GUTTER);
    return { ...cell, width, lines: wrapText(doc, cell.text, cell.style, width) };
  });
  const height = Math.max(
    ...cells.map(({ lines, style }) => lines.length * LINE_HEIGHT * style.size),
  );
  if (doc.y + height > doc.page.maxY()) doc.addPage();

  const top = doc.y;
  let left = MARGIN;
  for (const { lines, share, style, width, align } of cells) {
    drawLines(doc, lines, style, { left, top, width, align });
    left += share * WIDTH;
  }
  doc.y = top + height + ROW_GAP;
}
