import { darkColors, radii, sizes, spacing } from '@trade-service/theme';
import Images from 'lucide-react-native/icons/images';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../../ui/buttons/button-row.tsx';
import { Button } from '../../ui/buttons/button.tsx';
import { Text } from '../../ui/text.tsx';
import { Touchable } from '../../ui/touchable.tsx';
import type { PhotoDestination } from '../photos/photo-destination.ts';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import { ReceiptPreview } from './receipt-preview.tsx';

interface ReceiptFieldProps {
  fileId: string | null;
  destination: PhotoDestination;
  onChange: (fileId: string | null) => void;
  /** Opens the camera when it becomes true. */
  shouldScan?: boolean;
}

export function ReceiptField({ fileId, destination, onChange, shouldScan = false }: ReceiptFieldProps): ReactElement {
  const picker = usePhotoPicker({ destination, onPick: onChange });
  const takePhoto = useEffectEvent(picker.takePhoto);
  useEffect(() => {
    if (shouldScan) takePhoto();
  }, [shouldScan]);

  return (
    <View>
      {fileId === null ? (
        <ButtonRow>
          <Button
            label="Scan receipt"
            icon={ScanLine}
            variant="accent"
            isBusy={picker.isBusy}
            shouldGrow
            onPress={picker.takePhoto}
          />
          <Button label="Gallery" icon={Images} variant="secondary" onPress={picker.pickFromGallery} />
        </ButtonRow>
      ) : (
        <>
          <ReceiptPreview fileId={fileId} height={180} onDelete={() => onChange(null)} />
          <Touchable onPress={picker.chooseSource} style={styles.retakeButton}>
            <View style={styles.retakeLabel}>
              <Text variant="captionStrong" color="onInverse">
                Retake
              </Text>
            </View>
          </Touchable>
        </>
      )}
      {picker.sheet}
    </View>
  );
}

const styles = StyleSheet.create({
  retakeButton: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    justifyContent: 'flex-end',
    minHeight: sizes.touchTarget,
    padding: spacing.sm,
  },
  retakeLabel: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
    backgroundColor: darkColors.background,
  },
});
