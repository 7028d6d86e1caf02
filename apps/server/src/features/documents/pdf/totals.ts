import { formatMoney, type AmountRow } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import { buildLabel, drawColumns, type Column } from '../../../pdf/columns.ts';
import { CONTENT_WIDTH, drawRule, PAGE_MARGIN, reserveHeight } from '../../../pdf/page.ts';
import { BODY_LINE_HEIGHT, type TextBlock } from '../../../pdf/text.ts';
import { getNoGstNotice, type DocumentView } from '../document-view.ts';

const LABEL_WIDTH = 165;
const AMOUNT_WIDTH = 95;
const WIDTH = LABEL_WIDTH + AMOUNT_WIDTH;
const LEFT = PAGE_MARGIN + CONTENT_WIDTH - WIDTH;
const ROW_GAP = 5;

export function drawTotals(pdf: PDFKit.PDFDocument, view: DocumentView): void {
  const { subtotalRows, totalCents, balanceRows, seller } = view;
  pdf.y += 12;
  // The rule, the total and the GST notice take at most three rows.
  reserveHeight(pdf, (subtotalRows.length + balanceRows.length + 3) * (BODY_LINE_HEIGHT + ROW_GAP));

  for (const row of subtotalRows) drawAmountRow(pdf, row);
  if (subtotalRows.length > 0) {
    drawRule(pdf, WIDTH, colors.text);
    pdf.y += 9;
  }
  drawAmountRow(pdf, { label: 'Total (AUD)', amountCents: totalCents }, { isBold: true, size: 11.5 });
  for (const row of balanceRows) drawAmountRow(pdf, row);
  if (!seller.gstRegistered) {
    drawColumns(pdf, [{ width: WIDTH, blocks: [buildLabel(getNoGstNotice(view))] }], { left: LEFT });
  }
}

function drawAmountRow(pdf: PDFKit.PDFDocument, row: AmountRow, style: Omit<TextBlock, 'text'> = {}): void {
  const columns: Column[] = [
    { width: LABEL_WIDTH, blocks: [{ ...style, text: row.label }] },
    { width: AMOUNT_WIDTH, align: 'right', blocks: [{ ...style, text: formatMoney(row.amountCents) }] },
  ];
  drawColumns(pdf, columns, { left: LEFT });
  pdf.y += ROW_GAP;
}
