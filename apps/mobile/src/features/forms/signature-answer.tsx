import { formatDayAndTime, LATER_CHANGES_WORDING, type Signature } from '@trade-service/domain';
import { lightColors, radii, spacing } from '@trade-service/theme';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Bytes } from '../../services/services.ts';
import { useAccount, useBusiness } from '../../sync/account-context.ts';
import { saveFile } from '../../sync/files.ts';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useOfferUndo } from '../../ui/overlays/snackbar.tsx';
import { Text } from '../../ui/text.tsx';
import { useAction } from '../../ui/use-action.ts';
import { StoredImage } from '../photos/stored-image.tsx';
import { fieldTypes } from './field-types.ts';
import { FilePrompt } from './file-prompt.tsx';
import { SignatureModal } from './signature-modal.tsx';

interface SignatureAnswerProps {
  label: string;
  /** What the person is signing: the form and the job. */
  subject: string;
  signature: Signature | null;
  onChange: (signature: Signature | null) => Promise<void>;
}

export function SignatureAnswer({ label, subject, signature, onChange }: SignatureAnswerProps): ReactElement {
  const account = useAccount();
  const offerUndo = useOfferUndo();
  const [isSigning, setIsSigning] = useState(false);

  const saveSignature = async (png: Bytes): Promise<void> =>
    onChange({ fileId: await saveFile(account, png), signedAt: account.clock.now() });
  const removeSignature = useAction(async () => {
    await onChange(null);
    offerUndo({ message: 'Signature removed', undo: () => onChange(signature) });
  });

  return (
    <>
      {signature ? (
        <SignatureView
          label={label}
          signature={signature}
          trailing={<TextButton label="Remove" accessibleName={`Remove ${label}`} onPress={removeSignature.run} />}
        />
      ) : (
        <FilePrompt label="Tap to sign" icon={fieldTypes.signature.icon} onPress={() => setIsSigning(true)} />
      )}
      {isSigning && (
        <SignatureModal label={label} subject={subject} onSave={saveSignature} onClose={() => setIsSigning(false)} />
      )}
    </>
  );
}

interface SignatureViewProps {
  label: string;
  signature: Signature;
  trailing?: ReactElement;
}

export function SignatureView({ label, signature, trailing }: SignatureViewProps): ReactElement {
  const { timezone } = useBusiness();
  return (
    <View style={styles.view}>
      <StoredImage fileId={signature.fileId} label={label} contentFit="contain" style={styles.image} />
      <View style={styles.caption}>
        <Text variant="secondary" color="textSecondary" style={styles.captionText}>
          Signed {formatDayAndTime(signature.signedAt, timezone)}
        </Text>
        {trailing}
      </View>
      {signature.hasLaterChanges && <Notice tone="warning" icon={TriangleAlert} title={LATER_CHANGES_WORDING} />}
    </View>
  );
}

const styles = StyleSheet.create({
  view: { gap: spacing.xs },
  // The file has a white background in both colour schemes.
  image: {
    height: 130,
    borderWidth: 1,
    borderColor: lightColors.border,
    borderRadius: radii.field,
    backgroundColor: lightColors.surface,
  },
  caption: { flexDirection: 'row', alignItems: 'center' },
  captionText: { flex: 1 },
});
