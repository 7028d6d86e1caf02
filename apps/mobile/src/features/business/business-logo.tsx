import { getInitials } from '@trade-service/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement } from 'react';
import { Image, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';
import { useStoredFile } from '../photos/use-stored-file.ts';

interface BusinessLogoProps {
  name: string;
  fileId: string | null;
  size: number;
}

/** The logo, or the business's initials while there is none on the phone. */
export function BusinessLogo({ name, fileId, size }: BusinessLogoProps): ReactElement {
  const styles = useStyles();
  const file = useStoredFile(fileId);
  const frame = { width: size, height: size, borderRadius: size / 4 };
  if (file.status === 'ready')
    return <Image source={{ uri: file.uri }} resizeMode="contain" style={[styles.image, frame]} />;

  const initials = getInitials(name);
  return (
    <View aria-hidden style={[styles.placeholder, frame]}>
      {initials === '' && <Icon glyph={Wrench} color="accent" size={24} />}
      {initials !== '' && (
        <Text variant="heading" color="accent" allowFontScaling={false}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  // A tap that started on the placeholder would be lost when the image replaces it.
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brandSurface,
    pointerEvents: 'none',
  },
  image: { backgroundColor: colors.onBrand },
}));
