import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useServices } from '../../services/services-context.ts';
import { useAccount } from '../../sync/account-context.ts';
import { saveFile } from '../../sync/files.ts';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { useAction } from '../../ui/use-action.ts';
import { BusinessLogo } from './business-logo.tsx';

interface LogoFieldProps {
  businessName: string;
  fileId: string | null;
  onChange: (fileId: string | null) => void;
}

export function LogoField({ businessName, fileId, onChange }: LogoFieldProps): ReactElement {
  const { imagePicker } = useServices();
  const account = useAccount();
  const pickLogo = useAction(async () => {
    const image = await imagePicker.pickFromLibrary();
    if (image) onChange(await saveFile(account, image));
  });
  const label = fileId === null ? 'Add' : 'Change';

  return (
    <Card>
      <Row
        leading={<BusinessLogo name={businessName} fileId={fileId} size={56} />}
        title="Logo"
        subtitle="Optional"
        trailing={
          <>
            <TextButton label={label} accessibleName={`${label} logo`} onPress={pickLogo.run} />
            {fileId !== null && <IconButton label="Remove logo" icon={X} onPress={() => onChange(null)} />}
          </>
        }
      />
    </Card>
  );
}
