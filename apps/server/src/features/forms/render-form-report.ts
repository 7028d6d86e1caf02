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
import { lightColors as colors } from '@trade-service/theme';
import { chunk } from 'es-toolkit';
import type { Column, Content } from 'pdfmake/interfaces.js';
import { splitByFont } from '../../pdf/fonts.ts';
import { buildFooter, buildLabel, buildLetterhead } from '../../pdf/letterhead.ts';
import { CONTENT_WIDTH, renderPdf } from '../../pdf/render-pdf.ts';
import { formatRegistration } from '../documents/seller-details.ts';
import { formatReportTime } from './format-report-time.ts';
import type { FormReport } from './load-form-report.ts';

const COLUMN_GAP = 12;
const COLUMN_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const PHOTOS_PER_ROW = 3;
const PHOTO_WIDTH = (CONTENT_WIDTH + COLUMN_GAP) / PHOTOS_PER_ROW - COLUMN_GAP;
/** A portrait phone photo fills this frame. */
const PHOTO_FRAME: Frame = [PHOTO_WIDTH, (PHOTO_WIDTH * 4) / 3];
const SIGNATURE_FRAME: Frame = [COLUMN_WIDTH, 90];

type Frame = [width: number, height: number];

export function renderFormReport(report: FormReport): Promise<Buffer> {
  const { name, fields, seller, logo, completedAt, timezone } = report;
  return renderPdf({
    info: { title: name, author: seller.name },
    footer: (pageNumber, pageCount) => buildFooter(seller, `Page ${pageNumber} of ${pageCount}`),
    content: [
      buildLetterhead({
        seller,
        registration: formatRegistration(seller),
        logo,
        heading: 'Report',
        subheading: formatDate(getLocalDate(completedAt, timezone), 'full'),
      }),
      {
        marginTop: 32,
        columns: [{ width: CONTENT_WIDTH, text: splitByFont(name), bold: true, fontSize: 17 }],
      },
      buildSummary(report),
      ...fields.map((field) => buildField(report, field)),
    ],
  });
}

function buildSummary({ subject: { client, jobTitle }, visitStartAt, completedAt, timezone }: FormReport): Content {
  const visitLines = visitStartAt === null ? [] : [`Visit on ${formatReportTime(visitStartAt, timezone)}`];
  return {
    marginTop: 10,
    marginBottom: 16,
    layout: 'panel',
    table: {
      widths: [145, 145, CONTENT_WIDTH - 2 * 145 - 3 * 32],
      body: [
        [
          [buildLabel('Client'), { text: splitByFont(client.name), bold: true }, { text: splitByFont(client.address) }],
          [buildLabel('Job'), { text: splitByFont(jobTitle), bold: true }, ...visitLines],
          [buildLabel('Completed'), { text: formatReportTime(completedAt, timezone), bold: true }],
        ],
      ],
    },
  };
}

function buildField(report: FormReport, field: FormField): Content {
  const answer = report.answers[field.id];
  const label: Column = { width: COLUMN_WIDTH, text: splitByFont(field.label), color: colors.textSecondary };
  const signature = getSignature(answer);
  const [firstPhotoRow, ...otherPhotoRows] = chunk(getPhotoIds(answer), PHOTOS_PER_ROW).map((fileIds) =>
    buildRow(fileIds.map((fileId) => buildImage(report, fileId, PHOTO_FRAME))),
  );

  if (firstPhotoRow) {
    return [{ unbreakable: true, stack: [buildRow([label]), firstPhotoRow] }, ...otherPhotoRows, buildRule()];
  }
  if (signature) {
    return { unbreakable: true, stack: [buildRow([label, buildSignature(report, signature)]), buildRule()] };
  }
  const value: Column = {
    width: COLUMN_WIDTH,
    text: splitByFont(formatAnswer(field, answer)),
    bold: answer !== undefined && field.type !== 'text',
    color: answer === undefined ? colors.textSecondary : colors.text,
  };
  return [buildRow([label, value]), buildRule()];
}

function buildSignature(report: FormReport, { fileId, signedAt, hasLaterChanges }: Signature): Column {
  return {
    width: COLUMN_WIDTH,
    stack: [
      buildImage(report, fileId, SIGNATURE_FRAME),
      `Signed ${formatReportTime(signedAt, report.timezone)}`,
      hasLaterChanges ? LATER_CHANGES_WORDING : [],
    ],
  };
}

function buildImage({ images }: FormReport, fileId: string, frame: Frame): Column {
  const jpeg = images.get(fileId);
  const content: Content = jpeg
    ? { image: `data:image/jpeg;base64,${jpeg.toString('base64')}`, fit: frame }
    : { text: 'Picture not available', color: colors.textSecondary };
  return { width: frame[0], stack: [content] };
}

function buildRow(columns: Column[]): Content {
  return { columns, columnGap: COLUMN_GAP, marginTop: 8 };
}

function buildRule(): Content {
  return {
    marginTop: 6,
    canvas: [{ type: 'line', x1: 0, y1: 0, x2: CONTENT_WIDTH, y2: 0, lineWidth: 0.5, lineColor: colors.border }],
  };
}
