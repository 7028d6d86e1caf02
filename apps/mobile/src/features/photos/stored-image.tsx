import { radii, spacing } from '@trade-service/theme';
import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useSyncStatus } from '../../sync/account-context.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { useStoredFile } from './use-stored-file.ts';

interface StoredImageProps {
  fileId: string;
  /** Describes the image to a screen reader. Omit it inside a control that has its own label. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Decodes every pixel, for zooming. By default the image is downsampled to the size of its frame. */
  isFullResolution?: boolean;
  /** Downloads a small copy instead of the file, and shows an icon without words when it is unavailable. */
  isThumbnail?: boolean;
  /** Sizes the frame. */
  style?: StyleProp<ViewStyle>;
}

/** An image that was saved with `saveFile`, on this phone or another. */
export function StoredImage({
  fileId,
  label,
  contentFit = 'cover',
  isFullResolution = false,
  isThumbnail = false,
  style,
}: StoredImageProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const requestedFile = useStoredFile(fileId, { isThumbnail });
  // Without reception, a photo that was only seen in a list still opens, as its thumbnail.
  const shouldFallBack = !isThumbnail && requestedFile.status === 'unavailable';
  const thumbnail = useStoredFile(shouldFallBack ? fileId : null, { isThumbnail: true });
  const file = thumbnail.status === 'ready' ? thumbnail : requestedFile;

  return (
    <View style={[styles.frame, style]}>
      {file.status === 'loading' && <ActivityIndicator aria-label="Loading photo" color={colors.textSecondary} />}
      {file.status === 'unavailable' && <UnavailableImage isThumbnail={isThumbnail} />}
      {file.status === 'ready' && (
        <Image
          source={{ uri: file.uri }}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          allowDownscaling={!isFullResolution}
          recyclingKey={fileId}
          // The file is already on disk, and a copy in the image cache would outlive signing out.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
      {thumbnail.status === 'ready' && (
        <View style={styles.notice}>
          <Text variant="secondaryStrong" color="onInverse" isCentered>
            Connect to see the full detail
          </Text>
        </View>
      )}
    </View>
  );
}

function UnavailableImage({ isThumbnail }: { isThumbnail: boolean }): ReactElement {
  const styles = useStyles();
  const isConnected = useSyncStatus(({ isOnline, errorCode }) => isOnline === true && errorCode === null);
  const message = isConnected ? "This photo hasn't arrived from your other device yet" : 'Connect to see this photo';
  return (
    <View accessible role="img" aria-label={message} style={[styles.unavailable, isThumbnail && styles.compact]}>
      <Icon glyph={CloudOff} color="textSecondary" />
      {!isThumbnail && (
        <Text variant="secondary" color="textSecondary" isCentered>
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  unavailable: {
    alignSelf: 'stretch',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
    backgroundColor: colors.surfaceMuted,
  },
  compact: { padding: 0 },
  // Clear of the viewer's bottom controls.
  notice: {
    position: 'absolute',
    bottom: '18%',
    maxWidth: '90%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
}));
