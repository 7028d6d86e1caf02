import { getFormReportFileName, type DeliveryOutcome, type EmailFormReportRequest } from '@trade-service/domain';
import type { Dependencies } from '../../dependencies.ts';
import { renderEmail } from '../../pages/render-email.ts';
import type { Email } from '../../services/email-sender.ts';
import { formatEmailFooter } from '../documents/seller-details.ts';
import { sendMessage } from '../documents/send-message.ts';
import { formatReportTime } from './format-report-time.ts';
import { loadFormReport, type FormReport, type FormReportRequest } from './load-form-report.ts';
import { renderReportInThread } from './render-report-in-thread.ts';

export async function emailFormReport(
  dependencies: Dependencies,
  command: FormReportRequest & EmailFormReportRequest,
): Promise<DeliveryOutcome> {
  const { businessId, entryId, deliveryId, recipient } = command;
  // Loaded first, so that a refusal records no delivery. A completed entry cannot change before the lock is taken.
  const report = await loadFormReport(dependencies, command);
  return sendMessage(dependencies, {
    businessId,
    deliveryId,
    documentTable: 'formEntries',
    documentId: entryId,
    purpose: 'document',
    destination: { channel: 'email', recipient },
    prepare: () => Promise.resolve(),
    deliver: async () =>
      dependencies.emailSender.send({
        ...buildReportEmail(report, await renderReportInThread(dependencies.workerThread, businessId, report)),
        to: recipient,
        deliveryKey: { businessId, deliveryId },
      }),
  });
}

function buildReportEmail(report: FormReport, pdf: Buffer): Omit<Email, 'to'> {
  const { name, seller, logo, subject, completedAt, timezone } = report;
  const { attachments, ...body } = renderEmail({
    senderName: seller.name,
    logo,
    heading: name,
    paragraphs: [`Hi ${subject.client.name},`, 'Your report is attached.'],
    details: [
      { label: 'Job', value: subject.jobTitle },
      { label: 'Completed', value: formatReportTime(completedAt, timezone) },
    ],
    action: null,
    footer: formatEmailFooter(seller),
  });
  return {
    ...body,
    fromName: seller.name,
    replyTo: seller.email,
    subject: `${name} from ${seller.name}`,
    attachments: [{ filename: getFormReportFileName(name), content: pdf }, ...attachments],
  };
}
