import { getInitials } from '@trade-service/domain';
import Wrench from 'lucide-react-native/icons/wrench';
import { useEffect, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';
import { useAccount, useSyncStatus } from '../../sync/account-context.ts';
import { getFileUri } from '../../sync/files.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';

interface BusinessLogoProps {
  name: string;
  fileId: string | null;
  size: number;
}

/** The logo, or the business's initials while there is none on the phone. */
export function BusinessLogo({ name, fileId, size }: BusinessLogoProps): ReactElement {
  const styles = useStyles();
  const uri = useFileUri(fileId);
  const frame = { width: size, height: size, borderRadius: size / 4 };
  if (uri !== null) return <Image source={{ uri }} resizeMode="contain" style={[styles.image, frame]} />;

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

function useFileUri(fileId: string | null): string | null {
  const account = useAccount();
  const isOnline = useSyncStatus((status) => status.isOnline);
  const [file, setFile] = useState<{ fileId: string; uri: string } | null>(null);

  // `isOnline` is a dependency so that a failed download is tried again on reconnecting.
  useEffect(() => {
    if (fileId === null) return;
    getFileUri(account, fileId).then(
      (uri) => setFile({ fileId, uri }),
      () => setFile(null),
    );
  }, [account, fileId, isOnline]);
  return file?.fileId === fileId ? file.uri : null;
}

const useStyles = createStyles((colors) => ({
  image: { backgroundColor: colors.onBrand },
  placeholder: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.brandSurface },
}));
