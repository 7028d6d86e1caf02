import Camera from 'lucide-react-native/icons/camera';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { QuickActions, type ActionList } from '../../ui/buttons/quick-actions.tsx';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import { useCreateRecord } from '../shell/use-create-record.ts';
import { useAddJobPhoto } from './use-add-job-photo.ts';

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
  const addPhoto = useAddJobPhoto(jobId);
  const picker = usePhotoPicker({
    async onPick(fileId) {
      await addPhoto(fileId);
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
