import { setImmediate as nextTurn } from 'node:timers/promises';
import { inks, newPdf, page, textStyles, type PdfOptions } from './document';
import { drawText, forgetShapedWords, type Pdf, type TextStyle } from './text';

export interface ReportColumn<Row> {
  heading: string;
  width: number;
  /** Set to the right, on one line. */
  isAmount?: boolean;
  cell: (row: Row) => string;
}

export interface Report<Row> extends PdfOptions {
  heading: string;
  /** Side by side under the heading, each a label over its text. */
  facts: [label: string, text: string][];
  columns: ReportColumn<Row>[];

  rows: AsyncIterable<Row>;
  isTotals: (row: Row) => boolean;
  closingNote: string;
}

const { title, label, strong, note } = textStyles;
const cellStyle = { ...textStyles.body, size: 8.5 };

const PADDING = 6;
const ONE_LINE = 13;
const TALLEST_TEXT = 4 * ONE_LINE;
const FOOT = 50;

const widthOf = (pdf: Pdf): number => pdf.page.width - 2 * page.left;

function drawHead<Row>(pdf: Pdf, { heading, facts }: Report<Row>): number {
  const y =
    drawText(pdf, heading, { x: page.left, y: page.top - 8, width: widthOf(pdf) }, title) + 8;
  const share = widthOf(pdf) / facts.length;
  const bottoms = facts.map(([name, text], index) => {
    const box = { x: page.left + index * share, width: share - 2 * PADDING };
    const below = drawText(pdf, name, { ...box, y }, label);
    return drawText(pdf, text, { ...box, y: below, maxHeight: 90 }, strong);
  });
  return Math.max(...bottoms) + 16;
}

function drawCells<Row>(
  pdf: Pdf,
  columns: ReportColumn<Row>[],
  top: number,
  textOf: (column: ReportColumn<Row>) => string,
  style: TextStyle,
): number {
  let x = page.left;
  let bottom = top + PADDING + ONE_LINE;
  for (const column of columns) {
    const box = { x: x + PADDING, y: top + PADDING, width: column.width - 2 * PADDING };
    const fit = column.isAmount
      ? ({ align: 'right', maxHeight: ONE_LINE } as const)
      : { maxHeight: TALLEST_TEXT };
    const text = textOf(column);
    if (text) bottom = Math.max(bottom, drawText(pdf, text, { ...box, ...fit }, style));
    x += column.width;
  }
  return bottom + PADDING;
}

function drawBand(pdf: Pdf, top: number, color: string): void {
  pdf.roundedRect(page.left, top, widthOf(pdf), ONE_LINE + 2 * PADDING, 4).fill(color);
}

/** The column headings and the foot, which every page repeats. */
function startPage<Row>(pdf: Pdf, report: Report<Row>, top: number, pageNumber: number): number {
  const foot = { x: page.left, y: pdf.page.height - FOOT + 14, width: widthOf(pdf) };
  drawText(pdf, report.title, foot, note);
  drawText(pdf, `Page ${pageNumber}`, { ...foot, align: 'right' }, note);
  drawBand(pdf, top, inks.tint);
  return drawCells(pdf, report.columns, top, (column) => column.heading, label);
}

/** A table of any length, given out a page at a time. */
export async function* reportPdf<Row>(report: Report<Row>): AsyncGenerator<Buffer> {
  const pdf = newPdf(report);
  let pageNumber = 1;
  let y = startPage(pdf, report, drawHead(pdf, report), pageNumber);

  for await (const row of report.rows) {
    if (y + TALLEST_TEXT + 2 * PADDING > pdf.page.height - FOOT) {
      y = startPage(pdf.addPage(), report, page.top, ++pageNumber);
      forgetShapedWords(pdf);
      yield pdf.read() as Buffer;
    }
    const textOf = (column: ReportColumn<Row>): string => column.cell(row);
    if (report.isTotals(row)) {
      drawBand(pdf, y + PADDING, inks.accent);
      const onAccent = { ...cellStyle, weight: 'bold', color: 'white' } as const;
      y = drawCells(pdf, report.columns, y + PADDING, textOf, onAccent);
    } else {
      y = drawCells(pdf, report.columns, y, textOf, cellStyle);
      pdf
        .moveTo(page.left, y)
        .lineTo(page.left + widthOf(pdf), y)
        .lineWidth(0.4)
        .stroke(inks.line);
    }
    // Drawing is slow, so other requests get a turn after each row.
    await nextTurn();
  }
  const closing = { x: page.left, y: y + PADDING, width: widthOf(pdf), maxHeight: 3 * ONE_LINE };
  drawText(pdf, report.closingNote, closing, note);
  pdf.end();
  yield* pdf as AsyncIterable<Buffer>;
}
