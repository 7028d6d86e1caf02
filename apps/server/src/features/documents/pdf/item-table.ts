import { formatMoney, type GstCode } from '@trade-service/domain';
import { sumBy } from 'es-toolkit';
import { buildLabel, drawColumns, reserveColumns } from '../../../pdf/columns.ts';
import { CONTENT_WIDTH, drawRule, reserveHeight } from '../../../pdf/page.ts';
import { BODY_LINE_HEIGHT, type TextBlock } from '../../../pdf/text.ts';
import type { DocumentView, LineView } from '../document-view.ts';

const ROW_PADDING_TOP = 8;
const ROW_PADDING_BOTTOM = 6.5;
const ROW_PADDING = ROW_PADDING_TOP + ROW_PADDING_BOTTOM;
const MIN_ROW_HEIGHT = BODY_LINE_HEIGHT + ROW_PADDING;

const gstColumnLabels: Record<GstCode, string> = { GST: '10%', FREE: 'Free', NONE: 'None' };

interface ItemColumn {
  heading: string;
  width: number;
  isBold?: boolean;
  format(line: LineView): string;
}

/** Repeats the headings above the first row that starts on each page. */
export function drawItemTable(pdf: PDFKit.PDFDocument, view: DocumentView): void {
  const figureColumns = getFigureColumns(view);
  const descriptionWidth = CONTENT_WIDTH - sumBy(figureColumns, ({ width }) => width);
  const columns: ItemColumn[] = [
    { heading: 'Description', width: descriptionWidth, format: (line) => line.description },
    ...figureColumns,
  ];

  let headingPage: PDFKit.PDFPage | null = null;
  for (const line of view.lines) {
    reserveColumns(pdf, [{ width: descriptionWidth, blocks: [{ text: line.description }] }], ROW_PADDING);
    if (pdf.page !== headingPage) {
      reserveHeight(pdf, 2 * MIN_ROW_HEIGHT);
      drawRow(pdf, columns, ({ heading }) => ({ ...buildLabel(heading), size: 8.5 }));
      headingPage = pdf.page;
    }
    drawRow(pdf, columns, (column) => ({ text: column.format(line), isBold: column.isBold }));
  }
}

function drawRow(pdf: PDFKit.PDFDocument, columns: ItemColumn[], buildCell: (column: ItemColumn) => TextBlock): void {
  pdf.y += ROW_PADDING_TOP;
  drawColumns(
    pdf,
    columns.map((column, index) => ({
      width: column.width,
      align: index === 0 ? undefined : 'right',
      blocks: [buildCell(column)],
    })),
  );
  pdf.y += ROW_PADDING_BOTTOM;
  drawRule(pdf);
}

function getFigureColumns({ seller, taxMode }: DocumentView): ItemColumn[] {
  const quantity: ItemColumn = { heading: 'Qty', width: 60, format: (line) => String(line.qty) };
  const price: ItemColumn = { heading: 'Price', width: 84, format: (line) => formatMoney(line.unitPriceCents) };
  const gst: ItemColumn = { heading: 'GST', width: 38, format: (line) => gstColumnLabels[line.gstCode] };
  const amount: ItemColumn = {
    heading: 'Amount',
    width: 88,
    isBold: true,
    format: (line) => formatMoney(line.amountCents),
  };

  if (!seller.gstRegistered) return [quantity, price, amount];
  return [quantity, { ...price, heading: taxMode === 'inclusive' ? 'Price inc GST' : 'Price ex GST' }, gst, amount];
}
