import { spacing } from '@trade-service/theme';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bytes } from '../../services/services.ts';
import { Button } from '../../ui/buttons/button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { useGuardedClose } from '../../ui/forms/use-leave-guard.ts';
import { FieldError } from '../../ui/inputs/field.tsx';
import { TextField } from '../../ui/inputs/text-field.tsx';
import { EditorHeader } from '../../ui/layout/headers.tsx';
import { Screen, ScrollBody } from '../../ui/layout/screen.tsx';
import { PageModal } from '../../ui/overlays/page-modal.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { SignaturePad, type SignaturePadHandle } from './signature-pad.tsx';
import { isSignature, type Point, type Stroke } from './signature-strokes.ts';

interface SignatureModalProps {
  label: string;
  subject: string;
  /** If it rejects, the modal stays open with the signature. */
  onSave: (png: Bytes) => Promise<void>;
  onClose: () => void;
}

export function SignatureModal({ label, subject, onSave, onClose }: SignatureModalProps): ReactElement {
  const padRef = useRef<SignaturePadHandle>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const isSigned = typedName === null ? isSignature(strokes) : typedName.trim() !== '';
  const shouldShowError = hasTriedSaving && !isSigned;

  const startStroke = (point: Point): void => setStrokes((current) => [...current, [point]]);
  const extendStroke = (point: Point): void =>
    setStrokes((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  const saveSignature = useAction(async () => {
    if (!isSigned || !padRef.current) return setHasTriedSaving(true);
    await onSave(await padRef.current.exportPng());
    onClose();
  });
  const cancelSigning = useGuardedClose(isSigned, onClose);

  const clearButton = typedName === null && strokes.length > 0 && (
    <TextButton label="Clear" onPress={() => setStrokes([])} />
  );
  return (
    <PageModal isFullScreen hasUnsavedEdits={isSigned} onRequestClose={onClose}>
      <Screen
        header={<EditorHeader title="Sign" onClose={cancelSigning} trailing={clearButton} />}
        footer={<Button label="Save signature" isBusy={saveSignature.isRunning} onPress={saveSignature.run} />}
      >
        <ScrollBody>
          <View style={styles.heading}>
            <Text variant="title" role="heading">
              {label}
            </Text>
            <Text variant="secondary" color="textSecondary">
              {subject}
            </Text>
          </View>
          {typedName !== null && (
            <TextField
              label="Full name"
              kind="name"
              autoFocus
              value={typedName}
              error={shouldShowError ? 'Type your name first.' : undefined}
              onChangeText={setTypedName}
              onSubmit={saveSignature.run}
            />
          )}
          <SignaturePad
            ref={padRef}
            strokes={strokes}
            typedName={typedName}
            onStartStroke={startStroke}
            onExtendStroke={extendStroke}
          />
          {typedName === null && shouldShowError && <FieldError message="Sign above the line first." />}
          {typedName === null && !shouldShowError && (
            <Text variant="secondary" color="textSecondary">
              Sign above the line with your finger.
            </Text>
          )}
          <TextButton
            label={typedName === null ? 'Type a name instead' : 'Draw instead'}
            onPress={() => setTypedName(typedName === null ? '' : null)}
          />
        </ScrollBody>
      </Screen>
    </PageModal>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
