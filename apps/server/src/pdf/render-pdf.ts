import { buffer } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import PDFDocument from 'pdfkit';
import { registerFonts } from './fonts.ts';
import { PAGE_MARGIN } from './page.ts';

const FOOTER_HEIGHT = 60;

interface PdfDefinition {
  title: string;
  author: string;
  drawContent(pdf: PDFKit.PDFDocument): void;
  /** Called for each page once the content is complete. */
  decoratePage(pdf: PDFKit.PDFDocument, pageLabel: string): void;
}

/** Renders an A4 PDF with the shared margins and fonts. */
export function renderPdf(definition: PdfDefinition): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: { top: PAGE_MARGIN, left: PAGE_MARGIN, right: PAGE_MARGIN, bottom: FOOTER_HEIGHT },
    lang: 'en-AU',
    info: { Title: definition.title, Author: definition.author },
    bufferPages: true,
    // Without this, pdfkit loads Helvetica.
    font: '',
  });
  registerFonts(pdf);
  definition.drawContent(pdf);

  const pageCount = pdf.bufferedPageRange().count;
  for (const pageIndex of range(pageCount)) {
    pdf.switchToPage(pageIndex);
    definition.decoratePage(pdf, `Page ${pageIndex + 1} of ${pageCount}`);
  }
  pdf.end();
  return buffer(pdf);
}
