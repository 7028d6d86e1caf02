import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { QuickActions, type ActionList } from '../../ui/buttons/quick-actions.tsx';
import { attachPhoto, type RecordDestination } from '../photos/photo-destination.ts';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';

/** The job screen's tiles: `contactActions`, then Photo and Receipt, which both open the camera at once. */
export function JobQuickActions({
  jobId,
  contactActions,
}: {
  jobId: string;
  contactActions: ActionList;
}): ReactElement {
  const { feedback } = useServices();
  const { openNewExpense } = useCreateRecord();
  const account = useAccount();
  const destination: RecordDestination = { kind: 'job', jobId };
  const picker = usePhotoPicker({
    destination,
    async onPick(fileId) {
      await attachPhoto(account, destination, fileId);
      // The Photos section is usually below the fold.
      feedback.showToast('Photo added', 'success');
    },
  });

  return (
    <>
      <QuickActions
        actions={[
          ...contactActions,
          { label: 'Photo', icon: Camera, onPress: picker.takePhoto },
          { label: 'Receipt', icon: ScanLine, onPress: () => openNewExpense({ jobId, scan: 'true' }) },
        ]}
      />
      {picker.sheet}
    </>
  );
}
