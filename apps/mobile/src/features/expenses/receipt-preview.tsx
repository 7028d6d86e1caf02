import { radii } from '@trade-service/theme';
import { useState, type ReactElement } from 'react';
import { Touchable } from '../../ui/touchable.tsx';
import { PhotoViewer } from '../photos/photo-viewer.tsx';
import { StoredImage } from '../photos/stored-image.tsx';

interface ReceiptPreviewProps {
  fileId: string;
  height: number;
  onDelete?: () => void;
}

/** The middle of a receipt's photo. A tap opens the whole of it. */
export function ReceiptPreview({ fileId, height, onDelete }: ReceiptPreviewProps): ReactElement {
  const [isViewing, setIsViewing] = useState(false);
  return (
    <>
      <Touchable aria-label="View receipt" onPress={() => setIsViewing(true)}>
        <StoredImage fileId={fileId} style={{ height, borderRadius: radii.card }} />
      </Touchable>
      {isViewing && <PhotoViewer fileIds={[fileId]} onDelete={onDelete} onClose={() => setIsViewing(false)} />}
    </>
  );
}
