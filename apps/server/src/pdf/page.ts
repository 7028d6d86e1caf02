import { lightColors as colors } from '@trade-service/theme';

const A4_WIDTH = 595.28;
export const PAGE_MARGIN = 48;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;

/** Adds a page, unless the current one has `height` left. */
export function reserveHeight(pdf: PDFKit.PDFDocument, height: number): void {
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
}

/** Draws a horizontal line at `pdf.y` that ends at the right margin. */
export function drawRule(pdf: PDFKit.PDFDocument, width = CONTENT_WIDTH, color: string = colors.border): void {
  const right = PAGE_MARGIN + CONTENT_WIDTH;
  pdf.moveTo(right - width, pdf.y).lineTo(right, pdf.y);
  pdf.lineWidth(0.5).stroke(color);
}
