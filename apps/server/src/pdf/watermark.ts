import { getFontName, LATIN_FAMILY } from './fonts.ts';

/** Draws `text` faintly across the middle of the current page. */
export function drawWatermark(pdf: PDFKit.PDFDocument, text: string): void {
  const centerX = pdf.page.width / 2;
  const centerY = pdf.page.height / 2;
  pdf.save();
  pdf.rotate(-30, { origin: [centerX, centerY] });
  pdf.font(getFontName(LATIN_FAMILY, true), 130).fillColor('black', 0.06);
  pdf.text(text, centerX - pdf.widthOfString(text) / 2, centerY, { baseline: 'middle', lineBreak: false });
  pdf.restore();
}
