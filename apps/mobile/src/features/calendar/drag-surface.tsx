import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedRef, useScrollOffset } from 'react-native-reanimated';
import { useSyncRefreshControl } from '../sync-status/sync-refresh-control.tsx';
import type { BlockLayout } from './block-layout.ts';
import { DragPreview } from './drag-preview.tsx';
import { DraggableVisit } from './draggable-visit.tsx';
import { useEdgeScroll } from './use-edge-scroll.ts';
import { useVisitDrag } from './use-visit-drag.ts';

/** Keeps the end of the content clear of the Today button and the snackbar. */
const BOTTOM_PADDING = 80;

interface DragSurfaceProps {
  blocks: BlockLayout[];
  height: number;
  /** Returns the offset to scroll to on mounting. */
  getOpeningY: () => number;
  background: ReactNode;
  foreground?: ReactNode;
}

/** The scrolling area of the day and week views, on which `blocks` can be dragged. */
export function DragSurface({ blocks, height, getOpeningY, background, foreground }: DragSurfaceProps): ReactElement {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [viewportHeight, setViewportHeight] = useState<number | null>(null);
  const contentHeight = height + BOTTOM_PADDING;
  const drag = useVisitDrag(useScrollOffset(scrollRef));
  const draggedBlock = blocks.find(({ segment }) => segment.key === drag.activeKey);
  useEdgeScroll(drag, { scrollRef, viewportHeight: viewportHeight ?? 0, contentHeight });

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    setViewportHeight(nativeEvent.layout.height);
    if (viewportHeight === null) scrollRef.current?.scrollTo({ y: getOpeningY(), animated: false });
  }

  return (
    <View testID="drag-surface" style={[styles.viewport, viewportHeight === null && styles.unmeasured]}>
      <Animated.ScrollView
        ref={scrollRef}
        scrollEnabled={!draggedBlock}
        refreshControl={useSyncRefreshControl()}
        onLayout={handleLayout}
        contentContainerStyle={{ height: contentHeight }}
      >
        {background}
        {blocks.map((block) => (
          <DraggableVisit key={block.segment.key} block={block} drag={drag} />
        ))}
        {foreground}
      </Animated.ScrollView>
      {draggedBlock && <DragPreview block={draggedBlock} motion={drag.motion} />}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
  // Hides the frame before the opening scroll.
  unmeasured: { opacity: 0 },
});
