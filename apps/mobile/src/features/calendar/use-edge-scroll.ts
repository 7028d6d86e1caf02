import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import { scrollTo, useFrameCallback, type AnimatedRef } from 'react-native-reanimated';
import { clampOnUi, getEdgeScrollSpeed } from './drag-geometry.ts';
import type { VisitDrag } from './use-visit-drag.ts';

interface EdgeScrollOptions {
  scrollRef: AnimatedRef<Animated.ScrollView>;
  viewportHeight: number;
  contentHeight: number;
}

/** Scrolls the content on the UI thread while a drag is near its top or bottom edge. */
export function useEdgeScroll(
  { activeKey, motion }: VisitDrag,
  { scrollRef, viewportHeight, contentHeight }: EdgeScrollOptions,
): void {
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const current = motion.get();
    const stepDistance = (getEdgeScrollSpeed(current, viewportHeight) * (timeSincePreviousFrame ?? 0)) / 1000;
    if (stepDistance === 0) return;
    const requestedY = current.startScrollY + current.scrollDistance + stepDistance;
    const scrollY = clampOnUi(requestedY, 0, Math.max(contentHeight - viewportHeight, 0));
    motion.set({ ...current, scrollDistance: scrollY - current.startScrollY });
    scrollTo(scrollRef, 0, scrollY, false);
  }, false);

  useEffect(() => frameCallback.setActive(activeKey !== null), [frameCallback, activeKey]);
}
