import { lightColors as colors } from '@trade-service/theme';
import { sumBy } from 'es-toolkit';
import { CONTENT_WIDTH, PAGE_MARGIN, reserveHeight } from './page.ts';
import { BODY_LINE_HEIGHT, drawText, measureText, type TextBlock, type TextFrame } from './text.ts';

export const PANEL_PADDING = 16;
const PANEL_VERTICAL_PADDING = 13;
const LABEL_WIDTH = 82;
const MAX_UNSPLIT_HEIGHT = 5 * BODY_LINE_HEIGHT;

interface ImageBlock {
  /** A JPEG or a PNG. */
  image: Buffer;
  fit: [width: number, height: number];
}

/** Text with a one-line label to its left. */
interface LabelledBlock extends TextBlock {
  label: string;
}

export type Block = TextBlock | LabelledBlock | ImageBlock;

export interface Column {
  width: number;
  align?: 'right';
  /** From top to bottom. */
  blocks: Block[];
}

/** Draws `columns` side by side from `pdf.y`, and moves `pdf.y` below the longest. One may continue on new pages. */
export function drawColumns(pdf: PDFKit.PDFDocument, columns: Column[], { left = PAGE_MARGIN, gap = 0 } = {}): void {
  reserveHeight(pdf, BODY_LINE_HEIGHT);
  const top = pdf.y;
  const firstPageIndex = getLastPageIndex(pdf);
  const ends: { page: PDFKit.PDFPage; y: number }[] = [];
  let x = left;
  for (const { width, align, blocks } of columns) {
    pdf.switchToPage(firstPageIndex);
    pdf.y = top;
    for (const block of blocks) drawBlock(pdf, block, { x, width, align });
    ends.push({ page: pdf.page, y: pdf.y });
    x += width + gap;
  }
  const lastPage = pdf.switchToPage(getLastPageIndex(pdf));
  pdf.y = Math.max(...ends.filter(({ page }) => page === lastPage).map(({ y }) => y));
}

/** Returns the height that `drawColumns` takes, or more if an image is lower than its frame. */
export function measureColumns(pdf: PDFKit.PDFDocument, columns: Column[]): number {
  return Math.max(...columns.map(({ width, blocks }) => sumBy(blocks, (block) => measureBlock(pdf, block, width))));
}

/** Adds a page, unless the current one has room for `columns` or for their first `MAX_UNSPLIT_HEIGHT`, below `gap`. */
export function reserveColumns(pdf: PDFKit.PDFDocument, columns: Column[], gap = 0): void {
  // Measuring is slow, and is needed only near the end of a page.
  if (pdf.y + gap + MAX_UNSPLIT_HEIGHT > pdf.page.maxY()) reserveHeight(pdf, gap + measureColumns(pdf, columns));
}

/** Draws `columns` on a shaded band, each with `PANEL_PADDING` on both sides. */
export function drawPanel(pdf: PDFKit.PDFDocument, columns: Column[]): void {
  const height = measureColumns(pdf, columns) + 2 * PANEL_VERTICAL_PADDING;
  reserveHeight(pdf, height);
  pdf.rect(PAGE_MARGIN, pdf.y, CONTENT_WIDTH, height).fill(colors.background);
  pdf.y += PANEL_VERTICAL_PADDING;
  drawColumns(pdf, columns, { left: PAGE_MARGIN + PANEL_PADDING, gap: 2 * PANEL_PADDING });
  pdf.y += PANEL_VERTICAL_PADDING;
}

export function drawFullWidth(pdf: PDFKit.PDFDocument, blocks: Block[]): void {
  const columns = [{ width: CONTENT_WIDTH, blocks }];
  reserveColumns(pdf, columns);
  drawColumns(pdf, columns);
}

export function buildLabel(text: string): TextBlock {
  return { text, color: colors.textSecondary };
}

function drawBlock(pdf: PDFKit.PDFDocument, block: Block, frame: TextFrame): void {
  if ('image' in block) {
    pdf.x = frame.x;
    pdf.image(block.image, { fit: block.fit });
  } else if ('label' in block) {
    drawText(pdf, buildLabel(block.label), frame);
    pdf.y -= BODY_LINE_HEIGHT;
    drawText(pdf, block, { x: frame.x + LABEL_WIDTH, width: frame.width - LABEL_WIDTH });
  } else {
    drawText(pdf, block, frame);
  }
}

function measureBlock(pdf: PDFKit.PDFDocument, block: Block, width: number): number {
  if ('image' in block) return block.fit[1];
  return measureText(pdf, block, 'label' in block ? width - LABEL_WIDTH : width);
}

function getLastPageIndex(pdf: PDFKit.PDFDocument): number {
  return pdf.bufferedPageRange().count - 1;
}
