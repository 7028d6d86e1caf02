import { lightColors as colors } from '@trade-service/theme';
import { maxBy, sumBy } from 'es-toolkit';
import { getFontName, splitByFont } from './fonts.ts';
import { reserveHeight } from './page.ts';

const BODY_FONT_SIZE = 9.5;
/** Multiples of the font size. They are the same for every font, so that the runs of a line align. */
const LINE_HEIGHT = 1.452;
const ASCENT = 0.969;

export const BODY_LINE_HEIGHT = BODY_FONT_SIZE * LINE_HEIGHT;

export interface TextBlock {
  text: string;
  size?: number;
  isBold?: boolean;
  color?: string;
  link?: string;
}

export interface TextFrame {
  x: number;
  width: number;
  /** Right alignment is for text in one font, such as the documents' own wording. */
  align?: 'right';
  /** Clips the text. Without it, text continues on a new page. */
  height?: number;
}

/** Draws wrapped text from `pdf.y`, and moves `pdf.y` below it. */
export function drawText(pdf: PDFKit.PDFDocument, block: TextBlock, frame: TextFrame): void {
  for (const text of splitParagraphs(block.text)) drawParagraph(pdf, { ...block, text }, frame);
}

/** Returns the height that `drawText` takes. A paragraph in several fonts is measured in that of its longest run. */
export function measureText(pdf: PDFKit.PDFDocument, block: TextBlock, width: number): number {
  const { size = BODY_FONT_SIZE, isBold = false } = block;
  const lineCount = sumBy(splitParagraphs(block.text), (text) => {
    const longestRun = maxBy(splitByFont(text), (run) => run.text.length);
    if (!longestRun) return 1;
    pdf.font(getFontName(longestRun.family, isBold), size);
    return pdf.heightOfString(text, { width }) / pdf.currentLineHeight(true);
  });
  return lineCount * size * LINE_HEIGHT;
}

function splitParagraphs(text: string): string[] {
  if (text === '') return [];
  return (
    text
      .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
      .replaceAll('\t', '    ')
      // pdfkit wraps a word in time quadratic in its length, so a long one gets zero-width spaces.
      .replace(/\S{200}/gu, '$&\u200B')
      .split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/)
  );
}

function drawParagraph(pdf: PDFKit.PDFDocument, block: TextBlock, { x, width, align, height }: TextFrame): void {
  const { size = BODY_FONT_SIZE, isBold = false, color = colors.text, link } = block;
  const lineHeight = size * LINE_HEIGHT;
  const baseline = -size * ASCENT;
  if (height === undefined) reserveHeight(pdf, lineHeight);
  pdf.fillColor(color);

  const runs = splitByFont(block.text);
  if (runs.length === 0) pdf.y += lineHeight;
  for (const [index, { text, family }] of runs.entries()) {
    pdf.font(getFontName(family, isBold), size);
    const freeWidth = width - pdf.widthOfString(text);
    // Most texts fit on one line, and skip pdfkit's line breaker, which is slow to set up.
    if (runs.length === 1 && freeWidth >= 0) {
      pdf.text(text, align === 'right' ? x + freeWidth : x, pdf.y, { baseline, link, lineBreak: false });
      pdf.y += lineHeight;
    } else {
      const lineGap = lineHeight - pdf.currentLineHeight(true);
      pdf.text(text, x, pdf.y, { baseline, link, width, height, align, lineGap, continued: index < runs.length - 1 });
    }
  }
}
