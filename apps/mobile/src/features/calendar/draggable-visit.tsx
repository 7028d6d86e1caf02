import { isVisitMovable } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../ui/theme.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import { exceedsDragSlop, type DragMotion } from './drag-geometry.ts';
import { TOP_PADDING, type Frame } from './grid-layout.ts';
import type { VisitDrag } from './use-visit-drag.ts';
import { VisitBlock } from './visit-block.tsx';
import type { VisitSegment } from './visit-segments.ts';

const LONG_PRESS_MS = 300;

interface DraggableVisitProps {
  segment: VisitSegment;
  frame: Frame;
  drag: VisitDrag;
}

/** A visit in its column. A long press starts a drag, or opens the visit's actions if the finger doesn't move. */
export function DraggableVisit({ segment, frame, drag }: DraggableVisitProps): ReactElement {
  const styles = useStyles();
  const { openVisitSheet } = useVisitActions();
  const { motion, scrollY, cancelDrag } = drag;
  const isDragged = drag.activeKey === segment.key;
  const contentY = TOP_PADDING + frame.top;
  // Window coordinates, because the block's own change while the grid scrolls beneath the finger.
  const startPoint = useSharedValue({ x: 0, y: 0 });
  const hasMoved = useSharedValue(false);

  const startDrag = (): void => drag.startDrag(segment);
  const dropVisit = (finalMotion: DragMotion): void => drag.dropVisit(segment, finalMotion);
  const openActions = (): void => {
    cancelDrag();
    openVisitSheet(segment.summary);
  };

  const gesture = usePanGesture({
    testID: `drag ${segment.summary.job.title}`,
    enabled: isVisitMovable(segment.summary.visit),
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate({ absoluteX, absoluteY, y }) {
      'worklet';
      const startScrollY = scrollY.get();
      startPoint.set({ x: absoluteX, y: absoluteY });
      hasMoved.set(false);
      motion.set({
        startY: contentY + y - startScrollY,
        startScrollY,
        translationX: 0,
        translationY: 0,
        scrollDistance: 0,
      });
      scheduleOnRN(startDrag);
    },
    onUpdate({ absoluteX, absoluteY }) {
      'worklet';
      const { x, y } = startPoint.get();
      motion.set({ ...motion.get(), translationX: absoluteX - x, translationY: absoluteY - y });
      if (exceedsDragSlop(motion.get())) hasMoved.set(true);
    },
    onDeactivate({ canceled }) {
      'worklet';
      if (canceled) scheduleOnRN(cancelDrag);
      else if (hasMoved.get()) scheduleOnRN(dropVisit, motion.get());
      else scheduleOnRN(openActions);
    },
  });

  return (
    <View style={[styles.container, frame]}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.content, isDragged && styles.hiddenContent]}>
          <VisitBlock segment={segment} frame={frame} />
        </View>
      </GestureDetector>
      {isDragged && <View style={[StyleSheet.absoluteFill, styles.originOutline]} />}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { position: 'absolute' },
  content: { flex: 1 },
  hiddenContent: { opacity: 0 },
  originOutline: {
    pointerEvents: 'none',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.textSecondary,
    borderRadius: radii.badge,
  },
}));
