import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { TextButton } from '../../ui/buttons/text-button.tsx';
import { Card } from '../../ui/lists/card.tsx';
import { Row } from '../../ui/lists/row.tsx';
import { usePhotoPicker } from '../photos/use-photo-picker.tsx';
import { BusinessLogo } from './business-logo.tsx';

interface LogoFieldProps {
  businessName: string;
  fileId: string | null;
  onChange: (fileId: string | null) => void;
}

export function LogoField({ businessName, fileId, onChange }: LogoFieldProps): ReactElement {
  const picker = usePhotoPicker({ destination: { kind: 'logo' }, onPick: onChange });
  const label = fileId === null ? 'Add' : 'Change';

  return (
    <Card>
      <Row
        leading={<BusinessLogo name={businessName} fileId={fileId} size={56} />}
        title="Logo"
        subtitle={fileId === null ? 'Optional' : undefined}
        trailing={
          <>
            <TextButton label={label} accessibleName={`${label} logo`} onPress={picker.pickFromGallery} />
            {fileId !== null && <IconButton label="Remove logo" icon={X} onPress={() => onChange(null)} />}
          </>
        }
      />
    </Card>
  );
}
