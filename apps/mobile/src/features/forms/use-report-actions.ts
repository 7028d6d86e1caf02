import { DomainError, getErrorCode, type FormEntry } from '@trade-service/domain';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useAction, type AsyncAction } from '../../ui/use-action.ts';
import { useDeliveryRequest } from '../documents/use-delivery-request.ts';
import { getReportUri, postReportEmail } from './report-commands.ts';

interface ReportActions {
  previewReport: AsyncAction<[]>;
  shareReport: AsyncAction<[]>;
  /** Rejects if the report was not sent. */
  emailReport: (recipient: string) => Promise<void>;
}

export function useReportActions(entry: FormEntry): ReportActions {
  const account = useAccount();
  const { feedback, pdfViewer } = useServices();
  const requestDelivery = useDeliveryRequest();

  /** A locked entry cannot drop a picture that another phone never uploaded, so the user can go on without it. */
  async function requestReport<Result>(
    request: (shouldAllowMissingFiles: boolean) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await request(false);
    } catch (error) {
      if (getErrorCode(error) !== 'form_files_missing') throw error;
      const shouldContinue = await feedback.confirm({
        title: 'Some pictures are missing',
        message:
          "They haven't been uploaded from the phone that took them. Wait for it to sync, or go on without them.",
        confirmLabel: 'Leave them out',
        cancelLabel: 'Wait',
        isDestructive: false,
      });
      if (!shouldContinue) throw error;
      return request(true);
    }
  }

  const downloadReport = (): Promise<string> =>
    requestReport((shouldAllowMissingFiles) => getReportUri(account, entry, shouldAllowMissingFiles));

  async function emailReport(recipient: string): Promise<void> {
    const { outcome } = await requestDelivery({ entryId: entry.id, recipient }, (deliveryId) =>
      requestReport((shouldAllowMissingFiles) =>
        postReportEmail(account, entry, { deliveryId, recipient, shouldAllowMissingFiles }),
      ),
    );
    const { status, failureCode } = outcome;
    if (failureCode !== null) throw new DomainError(failureCode, `The report of entry ${entry.id} was not delivered`);
    feedback.playSuccessHaptic();
    feedback.showToast(status === 'sent' ? 'Report sent' : 'Sending the report', 'success');
  }

  return {
    previewReport: useAction(async () => pdfViewer.preview(await downloadReport())),
    shareReport: useAction(async () => pdfViewer.share(await downloadReport())),
    emailReport,
  };
}
