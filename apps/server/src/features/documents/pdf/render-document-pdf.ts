import { formatDate, formatMoney, joinDetails } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import type { Content } from 'pdfmake/interfaces.js';
import { splitByFont } from '../../../pdf/fonts.ts';
import { buildFooter, buildLabel, buildLetterhead } from '../../../pdf/letterhead.ts';
import { CONTENT_WIDTH, renderPdf } from '../../../pdf/render-pdf.ts';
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
  const { seller, heading, number } = view;
  const watermarkText = getWatermarkText(view);
  return renderPdf({
    info: { title: getDocumentName(view), author: seller.name },
    ...(watermarkText && { watermark: { text: watermarkText, opacity: 0.06, bold: true, fontSize: 130, angle: -30 } }),
    footer: (pageNumber, pageCount) => buildFooter(seller, joinDetails(number, `Page ${pageNumber} of ${pageCount}`)),
    content: [
      buildLetterhead({
        seller,
        registration: formatRegistration(seller),
        logo,
        heading,
        subheading: number ?? 'Draft',
      }),
      buildSummary(view),
      view.title ? { text: splitByFont(view.title), bold: true, fontSize: 11.5, marginBottom: 4 } : [],
      buildItemTable(view),
      buildTotals(view),
      view.totalsNotice ? { text: splitByFont(view.totalsNotice), bold: true, marginTop: 24 } : [],
      view.notes ? { stack: [buildLabel('Notes'), { text: splitByFont(view.notes) }], marginTop: 24 } : [],
      buildActionPanel(view),
    ],
  });
}

function getWatermarkText({ isVoid, number }: DocumentView): string | null {
  if (isVoid) return 'VOID';
  return number === null ? 'DRAFT' : null;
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
