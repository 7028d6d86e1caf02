import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { saveFile } from '../../sync/files.ts';
import { formatCount } from '../../ui/format-count.ts';
import { useAction } from '../../ui/use-action.ts';
import { openEntry } from '../forms/entry-row.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { attachPhoto, type RecordDestination } from './photo-destination.ts';
import { takeInterruptedPhotos } from './photo-request.ts';

/** At launch, delivers the photos that were being taken or chosen when the system ended the app, and shows them. */
export function PhotoRecovery(): null {
  const { imagePicker, feedback } = useServices();
  const account = useAccount();
  const { openNewExpense } = useCreateRecord();

  const recoverPhotos = useAction(async () => {
    const interruptedPhotos = await takeInterruptedPhotos(account, imagePicker);
    if (!interruptedPhotos) return;
    const { destination, images } = interruptedPhotos;
    const fileIds = await Promise.all(images.map((image) => saveFile(account, image)));

    if (destination.kind === 'newExpense') {
      const { jobId, projectId } = destination;
      return openNewExpense({
        jobId: jobId ?? undefined,
        projectId: projectId ?? undefined,
        receiptFileId: fileIds[0],
      });
    }
    for (const fileId of fileIds) await attachPhoto(account, destination, fileId);
    openDestination(destination);
    feedback.showToast(`${formatCount(fileIds.length, 'photo')} added`, 'success');
  });
  const startRecovery = useEffectEvent(recoverPhotos.run);
  useEffect(() => startRecovery(), []);
  return null;
}

function openDestination(destination: RecordDestination): void {
  switch (destination.kind) {
    case 'job':
      return router.push(`/jobs/${destination.jobId}`);
    case 'formAnswer':
      return openEntry(destination.entry);
    case 'expense':
      return router.push(`/expenses/${destination.expenseId}`);
    case 'logo':
      return router.push('/settings');
    case 'website':
      return router.push('/settings/website');
  }
}
