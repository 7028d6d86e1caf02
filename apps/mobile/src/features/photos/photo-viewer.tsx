import { darkColors, sizes, spacing } from '@trade-service/theme';
import { StatusBar } from 'expo-status-bar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { IconButton } from '../../ui/buttons/icon-button.tsx';
import { useRegisterOverlay } from '../../ui/overlays/overlay-stack.tsx';
import { Text } from '../../ui/text.tsx';
import { StoredImage } from './stored-image.tsx';
import { ZoomArea } from './zoom-area.tsx';

interface PhotoViewerProps {
  fileIds: string[];
  initialIndex?: number;
  /** Returns the line under a photo, such as when it was taken. */
  getCaption?: (fileId: string) => string | undefined;
  /** Adds a Delete button, which also closes the viewer so that the caller can offer Undo. */
  onDelete?: (fileId: string) => void;
  onClose: () => void;
}

/** Shows photos over the whole screen. It opens when it is rendered. */
export function PhotoViewer({
  fileIds,
  initialIndex = 0,
  getCaption,
  onDelete,
  onClose,
}: PhotoViewerProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const listRef = useRef<FlatList<string>>(null);
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const [zoomedFileId, setZoomedFileId] = useState<string | null>(null);
  useRegisterOverlay(onClose);
  // Another device can delete a photo while the viewer is open.
  const index = Math.min(scrolledIndex, fileIds.length - 1);
  const currentFileId = fileIds[index];

  const showPhoto = (nextIndex: number): void => {
    setZoomedFileId(null);
    listRef.current?.scrollToIndex({ index: nextIndex });
  };
  const deletePhoto = (): void => {
    onClose();
    if (currentFileId !== undefined) onDelete?.(currentFileId);
  };

  return (
    <Modal animationType="fade" statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <StatusBar style="light" />
      <GestureHandlerRootView style={styles.viewer}>
        <FlatList
          ref={listRef}
          horizontal
          pagingEnabled
          showsHorizontalScrollIndicator={false}
          scrollEnabled={zoomedFileId !== currentFileId}
          data={fileIds}
          keyExtractor={(fileId) => fileId}
          initialScrollIndex={initialIndex}
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_data, itemIndex) => ({ length: width, offset: width * itemIndex, index: itemIndex })}
          onScroll={({ nativeEvent }) => setScrolledIndex(Math.max(0, Math.round(nativeEvent.contentOffset.x / width)))}
          renderItem={({ item: fileId, index: itemIndex }) => (
            <ZoomArea
              width={width}
              height={height}
              isZoomed={zoomedFileId === fileId}
              onZoomChange={(isZoomed) => setZoomedFileId(isZoomed ? fileId : null)}
            >
              <StoredImage
                fileId={fileId}
                label={`Photo ${itemIndex + 1} of ${fileIds.length}`}
                contentFit="contain"
                isFullResolution
                style={styles.viewer}
              />
            </ZoomArea>
          )}
        />
        <SafeAreaProvider style={styles.overlay}>
          <SafeAreaView style={styles.controls}>
            <View style={styles.bar}>
              <IconButton label="Close photo" icon={X} variant="onBrand" onPress={onClose} />
              {fileIds.length > 1 && <OverlayText text={`${index + 1} of ${fileIds.length}`} />}
              <View style={styles.slot}>
                {onDelete && <IconButton label="Delete photo" icon={Trash} variant="onBrand" onPress={deletePhoto} />}
              </View>
            </View>
            <View style={styles.bar}>
              <View style={styles.slot}>
                {index > 0 && (
                  <IconButton
                    label="Previous photo"
                    icon={ChevronLeft}
                    variant="onBrand"
                    onPress={() => showPhoto(index - 1)}
                  />
                )}
              </View>
              <OverlayText text={currentFileId && getCaption?.(currentFileId)} />
              <View style={styles.slot}>
                {index < fileIds.length - 1 && (
                  <IconButton
                    label="Next photo"
                    icon={ChevronRight}
                    variant="onBrand"
                    onPress={() => showPhoto(index + 1)}
                  />
                )}
              </View>
            </View>
          </SafeAreaView>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </Modal>
  );
}

function OverlayText({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <View style={styles.label}>
      <Text variant="secondaryStrong" color="onBrand" isNumeric isCentered>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: darkColors.background },
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  controls: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  slot: { width: sizes.touchTarget, height: sizes.touchTarget },
  label: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: spacing.lg,
    backgroundColor: darkColors.background,
  },
});
