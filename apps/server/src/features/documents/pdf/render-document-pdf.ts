import { formatDate, formatMoney, formatPhone, joinDetails } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import type { Column, Content } from 'pdfmake/interfaces.js';
import { splitByFont } from '../../../pdf/fonts.ts';
import { CONTENT_WIDTH, PAGE_MARGIN, renderPdf } from '../../../pdf/render-pdf.ts';
import { getDocumentName, type DocumentView } from '../document-view.ts';
import { formatRegistration, getTransferDetails } from '../seller-details.ts';
import { buildItemTable, buildTotals } from './item-table.ts';

// Columns that hold users' text have fixed widths: in a flexible one, a long word pushes its neighbours off the page.

const buyerLabels: Record<DocumentView['noun'], string> = {
  quote: 'Prepared for',
  invoice: 'Bill to',
  'adjustment note': 'Issued to',
};

export function renderDocumentPdf(view: DocumentView, logo: Buffer | null): Promise<Buffer> {
  const watermarkText = getWatermarkText(view);
  return renderPdf({
    info: { title: getDocumentName(view), author: view.seller.name },
    ...(watermarkText && { watermark: { text: watermarkText, opacity: 0.06, bold: true, fontSize: 130, angle: -30 } }),
    footer: (pageNumber, pageCount) => buildFooter(view, `Page ${pageNumber} of ${pageCount}`),
    content: [
      buildHeader(view, logo),
      buildSummary(view),
      view.title ? { text: splitByFont(view.title), bold: true, fontSize: 11.5, marginBottom: 4 } : [],
      buildItemTable(view),
      buildTotals(view),
      view.notes ? { stack: [buildLabel('Notes'), { text: splitByFont(view.notes) }], marginTop: 24 } : [],
      buildActionPanel(view),
    ],
  });
}

function getWatermarkText({ isVoid, number }: DocumentView): string | null {
  if (isVoid) return 'VOID';
  return number === null ? 'DRAFT' : null;
}

function buildHeader({ seller, heading, number }: DocumentView, logo: Buffer | null): Content {
  const logoColumns: Column[] = logo
    ? [{ image: `data:image/png;base64,${logo.toString('base64')}`, fit: [48, 48], width: 48 }]
    : [];
  return {
    columnGap: 12,
    columns: [
      ...logoColumns,
      {
        width: 300,
        stack: [
          { text: splitByFont(seller.name), bold: true, fontSize: 14 },
          { text: splitByFont(formatRegistration(seller)), color: colors.textSecondary },
          { text: splitByFont(seller.address), color: colors.textSecondary },
        ],
      },
      {
        alignment: 'right',
        stack: [
          { text: heading, bold: true, fontSize: 20, lineHeight: 1.05 },
          { text: number ?? 'Draft', color: colors.textSecondary },
        ],
      },
    ],
  };
}

function buildSummary({ buyer, noun, issueDate, deadline, headline }: DocumentView): Content {
  return {
    marginTop: 32,
    marginBottom: 28,
    columnGap: 12,
    columns: [
      {
        width: 185,
        stack: [
          buildLabel(buyerLabels[noun]),
          { text: splitByFont(buyer.name), bold: true },
          { text: splitByFont(buyer.address) },
        ],
      },
      { width: 70, stack: [buildLabel('Issued'), formatDate(issueDate, 'full')] },
      { width: 70, stack: [buildLabel(deadline.label), formatDate(deadline.date, 'full')] },
      {
        alignment: 'right',
        stack: [buildLabel(headline.label), { text: formatMoney(headline.amountCents), bold: true, fontSize: 17 }],
      },
    ],
  };
}

function buildActionPanel({ requestedAction, acceptsCard, seller, number, link }: DocumentView): Content {
  const sections: Content[] = [];
  const transferDetails = requestedAction === 'pay' ? getTransferDetails(seller, number) : [];
  if (transferDetails.length > 0) {
    sections.push([
      { text: 'Pay by bank transfer', bold: true },
      ...transferDetails.map(({ label, value }) => ({
        text: [{ text: `${label}  `, color: colors.textSecondary }, ...splitByFont(value)],
      })),
    ]);
  }
  if (requestedAction !== null && link !== null) {
    const payWording: [string, string] = acceptsCard
      ? ['Pay by card', 'Pay this invoice online']
      : ['Online copy', 'View this invoice and its balance'];
    const [heading, linkText] =
      requestedAction === 'accept' ? ['Ready to go ahead?', 'Accept this quote online'] : payWording;
    sections.push([
      { text: heading, bold: true },
      { text: linkText, link, color: colors.primary, bold: true },
    ]);
  }
  if (sections.length === 0) return [];

  return {
    marginTop: 28,
    unbreakable: true,
    layout: 'panel',
    table: { widths: sections.map(() => CONTENT_WIDTH / sections.length - 32), body: [sections] },
  };
}

function buildFooter({ seller, number }: DocumentView, pageLabel: string): Content {
  return {
    margin: [PAGE_MARGIN, 20, PAGE_MARGIN, 0],
    fontSize: 8,
    color: colors.textSecondary,
    columns: [
      { width: 340, text: joinDetails(formatPhone(seller.phone), seller.email) },
      { alignment: 'right', text: joinDetails(number, pageLabel) },
    ],
  };
}

function buildLabel(text: string): Content {
  return { text, color: colors.textSecondary, marginBottom: 2 };
}
