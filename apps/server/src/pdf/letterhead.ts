import { formatPhone, joinDetails, type Seller } from '@trade-service/domain';
import { sumBy } from 'es-toolkit';
import { buildLabel, drawColumns, type Column } from './columns.ts';
import { CONTENT_WIDTH, PAGE_MARGIN } from './page.ts';
import { drawText } from './text.ts';

const COLUMN_GAP = 12;
const LOGO_SIZE = 48;

interface Letterhead {
  seller: Seller;
  /** The ABN and licence line. */
  registration: string;
  logo: Buffer | null;
  heading: string;
  subheading: string;
}

export function drawLetterhead(pdf: PDFKit.PDFDocument, letterhead: Letterhead): void {
  const { seller, registration, logo, heading, subheading } = letterhead;
  const columns: Column[] = logo ? [{ width: LOGO_SIZE, blocks: [{ image: logo, fit: [LOGO_SIZE, LOGO_SIZE] }] }] : [];
  columns.push({
    width: logo ? 255 : 300,
    blocks: [{ text: seller.name, isBold: true, size: 14 }, buildLabel(registration), buildLabel(seller.address)],
  });
  columns.push({
    width: CONTENT_WIDTH - sumBy(columns, ({ width }) => width + COLUMN_GAP),
    align: 'right',
    blocks: [{ text: heading, isBold: true, size: 20 }, buildLabel(subheading)],
  });
  drawColumns(pdf, columns, { gap: COLUMN_GAP });
  pdf.y += 32;
}

export function drawFooter(pdf: PDFKit.PDFDocument, { phone, email }: Seller, pageLabel: string): void {
  const top = pdf.page.maxY() + 20;
  const frame = { x: PAGE_MARGIN, height: pdf.page.height - top };
  pdf.y = top;
  drawText(pdf, { ...buildLabel(joinDetails(formatPhone(phone), email)), size: 8 }, { ...frame, width: 340 });
  pdf.y = top;
  drawText(pdf, { ...buildLabel(pageLabel), size: 8 }, { ...frame, width: CONTENT_WIDTH, align: 'right' });
}
