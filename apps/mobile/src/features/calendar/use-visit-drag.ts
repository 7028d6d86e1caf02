import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import type { BlockLayout } from './block-layout.ts';
import { getDropOffset, type DragMotion } from './drag-geometry.ts';
import { shiftTimes } from './visit-moves.ts';

const IDLE_MOTION: DragMotion = { startY: 0, startScrollY: 0, translationY: 0, scrollDistance: 0 };

/** The drag that the blocks of one view share. React state changes only when it starts and ends. */
export interface VisitDrag {
  /** The key of the dragged segment. */
  activeKey: string | null;
  motion: SharedValue<DragMotion>;
  scrollY: SharedValue<number>;
  startDrag: (block: BlockLayout) => void;
  dropVisit: (block: BlockLayout, finalMotion: DragMotion) => void;
  cancelDrag: () => void;
}

export function useVisitDrag(scrollY: SharedValue<number>): VisitDrag {
  const { feedback } = useServices();
  const { timezone } = useBusiness();
  const { moveVisits } = useVisitActions();
  const [activeKey, setActiveKey] = useState<string | null>(null);
  const motion = useSharedValue(IDLE_MOTION);

  function startDrag({ segment }: BlockLayout): void {
    feedback.playSelectionHaptic();
    setActiveKey(segment.key);
  }

  function dropVisit({ segment: { summary }, origin }: BlockLayout, finalMotion: DragMotion): void {
    setActiveKey(null);
    const offset = getDropOffset(finalMotion, origin);
    if (offset.dayCount === 0 && offset.minuteCount === 0) return;
    moveVisits([{ summary, ...shiftTimes(summary.visit, offset, timezone) }]);
  }

  return { activeKey, motion, scrollY, startDrag, dropVisit, cancelDrag: () => setActiveKey(null) };
}
