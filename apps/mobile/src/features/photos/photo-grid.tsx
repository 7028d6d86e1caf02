import { radii, spacing } from '@trade-service/theme';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useAccount } from '../../sync/account-context.ts';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { attachPhoto, type RecordDestination } from './photo-destination.ts';
import { PhotoViewer } from './photo-viewer.tsx';
import { StoredImage } from './stored-image.tsx';
import { usePhotoPicker } from './use-photo-picker.tsx';

interface PhotoGridProps {
  fileIds: string[];
  /** Adds the add tile, whose photos are attached there. */
  destination?: RecordDestination;
  /** Adds Delete to the viewer. */
  onDelete?: (fileId: string) => void;
  getCaption?: (fileId: string) => string | undefined;
  /** The add tile's name for a screen reader. */
  addLabel?: string;
  /** How many photos the gallery lets the user select at once. */
  selectionLimit?: number;
  /** Photos past this count have no thumbnail, and are reached through the viewer. */
  maxThumbnailCount?: number;
}

/** Thumbnails in four columns. A tap opens the viewer. */
export function PhotoGrid({
  fileIds,
  destination,
  onDelete,
  getCaption,
  addLabel = 'Add photo',
  selectionLimit,
  maxThumbnailCount = Infinity,
}: PhotoGridProps): ReactElement {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  const hiddenCount = fileIds.length - maxThumbnailCount;

  return (
    <View style={styles.grid}>
      {fileIds.slice(0, maxThumbnailCount).map((fileId, index) => (
        <View key={fileId} style={styles.cell}>
          <Touchable
            aria-label={`View photo ${index + 1} of ${fileIds.length}`}
            onPress={() => setViewedIndex(index)}
            style={styles.tile}
          >
            <StoredImage fileId={fileId} isThumbnail style={styles.thumbnail} />
            {hiddenCount > 0 && index === maxThumbnailCount - 1 && (
              <View style={styles.hiddenCount}>
                <Text variant="captionStrong" color="onInverse" isNumeric>
                  +{hiddenCount}
                </Text>
              </View>
            )}
          </Touchable>
        </View>
      ))}
      {destination && <AddTile label={addLabel} destination={destination} selectionLimit={selectionLimit} />}
      {viewedIndex !== null && fileIds.length > 0 && (
        <PhotoViewer
          fileIds={fileIds}
          initialIndex={Math.min(viewedIndex, fileIds.length - 1)}
          getCaption={getCaption}
          onDelete={onDelete}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </View>
  );
}

interface AddTileProps {
  label: string;
  destination: RecordDestination;
  selectionLimit?: number;
}

function AddTile({ label, destination, selectionLimit }: AddTileProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const account = useAccount();
  const picker = usePhotoPicker({
    destination,
    onPick: (fileId) => attachPhoto(account, destination, fileId),
    selectionLimit,
  });

  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={label}
        disabled={picker.isBusy}
        onPress={picker.chooseSource}
        style={[styles.tile, styles.addTile]}
      >
        {picker.isBusy ? <ActivityIndicator color={colors.primary} /> : <Icon glyph={Camera} color="primary" />}
        <Text variant="captionStrong" color="primary" numberOfLines={1}>
          Add
        </Text>
      </Touchable>
      {picker.sheet}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '25%', padding: spacing.xs },
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.field },
  thumbnail: { flex: 1 },
  addTile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  hiddenCount: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.inverseSurface,
  },
}));
