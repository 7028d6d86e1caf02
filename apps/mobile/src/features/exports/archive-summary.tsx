import { radii, spacing } from '@trade-service/theme';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles } from '../../ui/theme.ts';

/** The card that leads an export screen. */
export function ArchiveSummary({ title, message }: { title: string; message: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.tile}>
        <Icon glyph={FolderArchive} color="onAccent" size={26} />
      </View>
      <View style={styles.texts}>
        <Text variant="heading" color="onBrand" role="heading">
          {title}
        </Text>
        <Text variant="secondary" color="onBrandSecondary">
          {message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.brandSurface,
  },
  tile: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.accent },
  texts: { flex: 1, gap: 2 },
}));
