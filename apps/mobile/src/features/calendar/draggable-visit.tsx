import { isVisitMovable } from '@trade-service/domain';
import { radii } from '@trade-service/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStyles } from '../../ui/theme.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { BlockLayout } from './block-layout.ts';
import { exceedsDragSlop, type DragMotion } from './drag-geometry.ts';
import type { VisitDrag } from './use-visit-drag.ts';
import { VisitBlock } from './visit-block.tsx';

const LONG_PRESS_MS = 300;

/** A long press on the visit starts a drag, or opens the visit's actions if the finger doesn't move. */
export function DraggableVisit({ block, drag }: { block: BlockLayout; drag: VisitDrag }): ReactElement {
  const { segment, frame } = block;
  const styles = useStyles();
  const { openVisitSheet } = useVisitActions();
  const { motion, scrollY, cancelDrag } = drag;
  const isDragged = drag.activeKey === segment.key;
  // A window coordinate, because the block's own change while the content scrolls beneath the finger.
  const startAbsoluteY = useSharedValue(0);
  const hasMoved = useSharedValue(false);

  const startDrag = (): void => drag.startDrag(block);
  const dropVisit = (finalMotion: DragMotion): void => drag.dropVisit(block, finalMotion);
  const openActions = (): void => {
    cancelDrag();
    openVisitSheet(segment.summary);
  };

  const gesture = usePanGesture({
    testID: `drag ${segment.summary.job.title}`,
    enabled: isVisitMovable(segment.summary.visit),
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate({ absoluteY, y }) {
      'worklet';
      const startScrollY = scrollY.get();
      startAbsoluteY.set(absoluteY);
      hasMoved.set(false);
      motion.set({ startY: frame.top + y - startScrollY, startScrollY, translationY: 0, scrollDistance: 0 });
      scheduleOnRN(startDrag);
    },
    onUpdate({ absoluteY }) {
      'worklet';
      motion.set({ ...motion.get(), translationY: absoluteY - startAbsoluteY.get() });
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
          <VisitBlock {...block} />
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
