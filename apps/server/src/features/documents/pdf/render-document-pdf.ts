import { formatDate, formatMoney, joinDetails } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import {
  buildLabel,
  drawColumns,
  drawFullWidth,
  drawPanel,
  PANEL_PADDING,
  type Block,
  type Column,
} from '../../../pdf/columns.ts';
import { drawFooter, drawLetterhead } from '../../../pdf/letterhead.ts';
import { CONTENT_WIDTH } from '../../../pdf/page.ts';
import { renderPdf } from '../../../pdf/render-pdf.ts';
import { drawWatermark } from '../../../pdf/watermark.ts';
import { getDocumentName, type DocumentView } from '../document-view.ts';
import { formatRegistration, getTransferDetails } from '../seller-details.ts';
import { drawItemTable } from './item-table.ts';
import { drawTotals } from './totals.ts';

const SECTION_GAP = 24;
/** Fits the longest link, and leaves the rest of the panel for an account name or a PayID. */
const LINK_WIDTH = 160;
const TRANSFER_WIDTH = CONTENT_WIDTH - LINK_WIDTH - 4 * PANEL_PADDING;

const buyerLabels: Record<DocumentView['noun'], string> = {
  quote: 'Prepared for',
  invoice: 'Bill to',
  'adjustment note': 'Issued to',
};

export function renderDocumentPdf(view: DocumentView, logo: Buffer | null): Promise<Buffer> {
  const { seller, heading, number, totalsNotice, notes } = view;
  return renderPdf({
    title: getDocumentName(view),
    author: seller.name,
    drawContent(pdf) {
      const registration = formatRegistration(seller);
      drawLetterhead(pdf, { seller, registration, logo, heading, subheading: number ?? 'Draft' });
      drawColumns(pdf, buildSummary(view), { gap: 12 });
      drawSection(pdf, [{ text: view.title, isBold: true, size: 11.5 }]);
      drawItemTable(pdf, view);
      drawTotals(pdf, view);
      if (totalsNotice) drawSection(pdf, [{ text: totalsNotice, isBold: true }]);
      if (notes) drawSection(pdf, [buildLabel('Notes'), { text: notes }]);
      drawActionPanel(pdf, view);
    },
    decoratePage(pdf, pageLabel) {
      drawFooter(pdf, seller, joinDetails(number, pageLabel));
      if (view.isVoid) drawWatermark(pdf, 'VOID');
      else if (number === null) drawWatermark(pdf, 'DRAFT');
    },
  });
}

function drawSection(pdf: PDFKit.PDFDocument, blocks: Block[]): void {
  pdf.y += SECTION_GAP;
  drawFullWidth(pdf, blocks);
}

function buildSummary({ buyer, noun, issueDate, deadline, headline }: DocumentView): Column[] {
  return [
    {
      width: 180,
      blocks: [buildLabel(buyerLabels[noun]), { text: buyer.name, isBold: true }, { text: buyer.address }],
    },
    { width: 70, blocks: [buildLabel('Issued'), { text: formatDate(issueDate, 'full') }] },
    { width: 70, blocks: [buildLabel(deadline.label), { text: formatDate(deadline.date, 'full') }] },
    {
      width: 143,
      align: 'right',
      blocks: [buildLabel(headline.label), { text: formatMoney(headline.amountCents), isBold: true, size: 17 }],
    },
  ];
}

function drawActionPanel(pdf: PDFKit.PDFDocument, view: DocumentView): void {
  const columns = [buildTransferColumn(view), buildLinkColumn(view)].filter((column) => column !== null);
  if (columns.length === 0) return;
  pdf.y += SECTION_GAP;
  drawPanel(pdf, columns);
}

function buildTransferColumn({ requestedAction, seller, number }: DocumentView): Column | null {
  const details = requestedAction === 'pay' ? getTransferDetails(seller, number) : [];
  if (details.length === 0) return null;
  const blocks = [
    { text: 'Pay by bank transfer', isBold: true },
    ...details.map(({ label, value }) => ({ label, text: value })),
  ];
  return { width: TRANSFER_WIDTH, blocks };
}

function buildLinkColumn({ requestedAction, acceptsCard, link }: DocumentView): Column | null {
  if (requestedAction === null || link === null) return null;
  const payWording: [string, string] = acceptsCard
    ? ['Pay by card', 'Pay this invoice online']
    : ['Online copy', 'View this invoice and its balance'];
  const [heading, linkText] =
    requestedAction === 'accept' ? ['Ready to go ahead?', 'Accept this quote online'] : payWording;
  const blocks = [
    { text: heading, isBold: true },
    { text: linkText, link, color: colors.primary, isBold: true },
  ];
  return { width: LINK_WIDTH, blocks };
}
