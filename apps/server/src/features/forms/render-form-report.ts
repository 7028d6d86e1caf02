import {
  formatAnswer,
  formatDate,
  getLocalDate,
  getPhotoIds,
  getSignature,
  LATER_CHANGES_WORDING,
  type FormField,
  type Signature,
} from '@trade-service/domain';
import { chunk, sumBy } from 'es-toolkit';
import {
  buildLabel,
  drawColumns,
  drawFullWidth,
  drawPanel,
  measureColumns,
  PANEL_PADDING,
  type Block,
  type Column,
} from '../../pdf/columns.ts';
import { drawFooter, drawLetterhead } from '../../pdf/letterhead.ts';
import { CONTENT_WIDTH, drawRule, reserveHeight } from '../../pdf/page.ts';
import { renderPdf } from '../../pdf/render-pdf.ts';
import { formatRegistration } from '../documents/seller-details.ts';
import { formatReportTime } from './format-report-time.ts';
import type { FormReport } from './load-form-report.ts';

const ROW_GAP = 8;
const COLUMN_GAP = 12;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const SUMMARY_COLUMN_WIDTH = 145;
const PHOTOS_PER_ROW = 3;
const PHOTO_WIDTH = (CONTENT_WIDTH + COLUMN_GAP) / PHOTOS_PER_ROW - COLUMN_GAP;
/** A portrait phone photo fills this frame. */
const PHOTO_FRAME: Frame = [PHOTO_WIDTH, (PHOTO_WIDTH * 4) / 3];
const SIGNATURE_FRAME: Frame = [COLUMN_WIDTH, 90];

type Frame = [width: number, height: number];

export function renderFormReport(report: FormReport): Promise<Buffer> {
  const { name, fields, seller, logo, completedAt, timezone } = report;
  const subheading = formatDate(getLocalDate(completedAt, timezone), 'full');
  return renderPdf({
    title: name,
    author: seller.name,
    drawContent(pdf) {
      drawLetterhead(pdf, { seller, registration: formatRegistration(seller), logo, heading: 'Report', subheading });
      drawFullWidth(pdf, [{ text: name, isBold: true, size: 17 }]);
      drawSummary(pdf, report);
      for (const field of fields) {
        drawField(pdf, report, field);
        pdf.y += 6;
        drawRule(pdf);
      }
    },
    decoratePage: (pdf, pageLabel) => drawFooter(pdf, seller, pageLabel),
  });
}

function drawSummary(pdf: PDFKit.PDFDocument, { subject, visitStartAt, completedAt, timezone }: FormReport): void {
  const { client, jobTitle } = subject;
  const visitText = visitStartAt === null ? '' : `Visit on ${formatReportTime(visitStartAt, timezone)}`;
  pdf.y += 10;
  drawPanel(pdf, [
    {
      width: SUMMARY_COLUMN_WIDTH,
      blocks: [buildLabel('Client'), { text: client.name, isBold: true }, { text: client.address }],
    },
    { width: SUMMARY_COLUMN_WIDTH, blocks: [buildLabel('Job'), { text: jobTitle, isBold: true }, { text: visitText }] },
    {
      width: CONTENT_WIDTH - 2 * SUMMARY_COLUMN_WIDTH - 6 * PANEL_PADDING,
      blocks: [buildLabel('Completed'), { text: formatReportTime(completedAt, timezone), isBold: true }],
    },
  ]);
  pdf.y += 16;
}

function drawField(pdf: PDFKit.PDFDocument, report: FormReport, field: FormField): void {
  const answer = report.answers[field.id];
  const label: Column = { width: COLUMN_WIDTH, blocks: [buildLabel(field.label)] };
  const signature = getSignature(answer);
  const [firstPhotoRow, ...otherPhotoRows] = chunk(getPhotoIds(answer), PHOTOS_PER_ROW).map((fileIds) =>
    fileIds.map((fileId): Column => ({ width: PHOTO_WIDTH, blocks: [buildImage(report, fileId, PHOTO_FRAME)] })),
  );

  if (firstPhotoRow) {
    drawRowsOnOnePage(pdf, [[label], firstPhotoRow]);
    for (const photoRow of otherPhotoRows) drawRowsOnOnePage(pdf, [photoRow]);
  } else if (signature) {
    drawRowsOnOnePage(pdf, [[label, buildSignature(report, signature)]]);
  } else {
    const text = formatAnswer(field, answer);
    const value = answer === undefined ? buildLabel(text) : { text, isBold: field.type !== 'text' };
    reserveHeight(pdf, ROW_GAP + measureColumns(pdf, [label]));
    drawRow(pdf, [label, { width: COLUMN_WIDTH, blocks: [value] }]);
  }
}

function drawRowsOnOnePage(pdf: PDFKit.PDFDocument, rows: Column[][]): void {
  const height = sumBy(rows, (columns) => ROW_GAP + measureColumns(pdf, columns));
  reserveHeight(pdf, height);
  for (const columns of rows) drawRow(pdf, columns);
}

function drawRow(pdf: PDFKit.PDFDocument, columns: Column[]): void {
  pdf.y += ROW_GAP;
  drawColumns(pdf, columns, { gap: COLUMN_GAP });
}

function buildSignature(report: FormReport, { fileId, signedAt, hasLaterChanges }: Signature): Column {
  return {
    width: COLUMN_WIDTH,
    blocks: [
      buildImage(report, fileId, SIGNATURE_FRAME),
      { text: `Signed ${formatReportTime(signedAt, report.timezone)}` },
      { text: hasLaterChanges ? LATER_CHANGES_WORDING : '' },
    ],
  };
}

function buildImage({ images }: FormReport, fileId: string, fit: Frame): Block {
  const image = images.get(fileId);
  return image ? { image, fit } : buildLabel('Picture not available');
}
