import { formatMoney, type AmountRow, type GstCode } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import type { Content, CustomTableLayout, TableCell } from 'pdfmake/interfaces.js';
import { fitsOnOneLine, splitByFont } from '../../../pdf/fonts.ts';
import { BODY_FONT_SIZE, CONTENT_WIDTH } from '../../../pdf/render-pdf.ts';
import { getNoGstNotice, type DocumentView, type LineView } from '../document-view.ts';

const TOTALS_WIDTH = 220;
const RULE_WIDTH = 0.5;
const ROW_PADDING_TOP = 8;

/** Draws the rules below the headings and below the last row. `buildRuleCell` draws those between rows. */
const itemLayout: CustomTableLayout = {
  hLineWidth: (index, { table }) => (index === 1 || index === table.body.length ? RULE_WIDTH : 0),
  hLineColor: () => colors.border,
  vLineWidth: () => 0,
  paddingLeft: () => 0,
  paddingRight: () => 0,
  paddingTop: () => ROW_PADDING_TOP,
  paddingBottom: () => 6.5,
};

const gstColumnLabels: Record<GstCode, string> = { GST: '10%', FREE: 'Free', NONE: 'None' };

interface FigureColumn {
  heading: string;
  width: number;
  isBold?: boolean;
  format(line: LineView): string;
}

export function buildItemTable(view: DocumentView): Content {
  const columns = getFigureColumns(view);
  const descriptionWidth = columns.reduce((width, column) => width - column.width, CONTENT_WIDTH);
  const headingStyle = { fontSize: 8.5, color: colors.textSecondary };

  const headingRow: TableCell[] = [
    { text: '', ...headingStyle },
    { text: 'Description', ...headingStyle },
    ...columns.map(({ heading }): TableCell => ({ text: heading, alignment: 'right', ...headingStyle })),
  ];
  const lineRows = view.lines.map((line, index): TableCell[] => [
    index === 0 ? '' : buildRuleCell(),
    // pdfmake measures and draws each word separately, unless the text has noWrap.
    { text: splitByFont(line.description), noWrap: fitsOnOneLine(line.description, BODY_FONT_SIZE, descriptionWidth) },
    ...columns.map((column): TableCell => ({ text: column.format(line), alignment: 'right', bold: column.isBold })),
  ]);

  return {
    layout: itemLayout,
    table: {
      headerRows: 1,
      widths: [0, descriptionWidth, ...columns.map(({ width }) => width)],
      body: [headingRow, ...lineRows],
    },
  };
}

export function buildTotals(view: DocumentView): Content {
  const { subtotalRows, totalCents, balanceRows, seller } = view;
  return {
    unbreakable: true,
    marginTop: 12,
    marginLeft: CONTENT_WIDTH - TOTALS_WIDTH,
    stack: [
      ...subtotalRows.map(buildAmountRow),
      subtotalRows.length > 0
        ? { canvas: [{ type: 'line', x1: 0, y1: 2, x2: TOTALS_WIDTH, y2: 2, lineWidth: 0.75 }], marginBottom: 8 }
        : [],
      { stack: [buildAmountRow({ label: 'Total (AUD)', amountCents: totalCents })], bold: true, fontSize: 11.5 },
      ...balanceRows.map(buildAmountRow),
      seller.gstRegistered ? [] : { text: getNoGstNotice(view), color: colors.textSecondary },
    ],
  };
}

/** A layout's rule is drawn once for each cell, which takes a tenth of a long invoice's time. This spans the row. */
function buildRuleCell(): TableCell {
  const y = -ROW_PADDING_TOP;
  return {
    canvas: [{ type: 'line', x1: 0, y1: y, x2: CONTENT_WIDTH, y2: y, lineWidth: RULE_WIDTH, lineColor: colors.border }],
  };
}

function getFigureColumns({ seller, taxMode }: DocumentView): FigureColumn[] {
  const quantity: FigureColumn = { heading: 'Qty', width: 60, format: (line) => String(line.qty) };
  const price: FigureColumn = { heading: 'Price', width: 84, format: (line) => formatMoney(line.unitPriceCents) };
  const gst: FigureColumn = { heading: 'GST', width: 38, format: (line) => gstColumnLabels[line.gstCode] };
  const amount: FigureColumn = {
    heading: 'Amount',
    width: 88,
    isBold: true,
    format: (line) => formatMoney(line.amountCents),
  };

  if (!seller.gstRegistered) return [quantity, price, amount];
  return [quantity, { ...price, heading: taxMode === 'inclusive' ? 'Price inc GST' : 'Price ex GST' }, gst, amount];
}

function buildAmountRow({ label, amountCents }: AmountRow): Content {
  return { marginBottom: 5, columns: [label, { text: formatMoney(amountCents), alignment: 'right' }] };
}
