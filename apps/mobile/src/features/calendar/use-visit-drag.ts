import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { useServices } from '../../services/services-context.ts';
import { useBusiness } from '../../sync/account-context.ts';
import { useVisitActions } from '../jobs/visit-actions-context.ts';
import { getDropOffset, type DragMotion } from './drag-geometry.ts';
import type { GridMetrics } from './grid-layout.ts';
import { getDragOrigin, shiftTimes } from './visit-moves.ts';
import type { VisitSegment } from './visit-segments.ts';

const IDLE_MOTION: DragMotion = { startY: 0, startScrollY: 0, translationX: 0, translationY: 0, scrollDistance: 0 };

/** The drag that the blocks of one grid share. React state changes only when it starts and ends. */
export interface VisitDrag {
  /** The key of the dragged segment. */
  activeKey: string | null;
  motion: SharedValue<DragMotion>;
  scrollY: SharedValue<number>;
  startDrag: (segment: VisitSegment) => void;
  dropVisit: (segment: VisitSegment, finalMotion: DragMotion) => void;
  cancelDrag: () => void;
}

export function useVisitDrag(dates: string[], metrics: GridMetrics, scrollY: SharedValue<number>): VisitDrag {
  const { feedback } = useServices();
  const { timezone } = useBusiness();
  const { moveVisits } = useVisitActions();
  const [activeKey, setActiveKey] = useState<string | null>(null);
  const motion = useSharedValue(IDLE_MOTION);

  function startDrag(segment: VisitSegment): void {
    feedback.playSelectionHaptic();
    setActiveKey(segment.key);
  }

  function dropVisit(segment: VisitSegment, finalMotion: DragMotion): void {
    setActiveKey(null);
    const { summary } = segment;
    const offset = getDropOffset(finalMotion, getDragOrigin(segment, dates, timezone), metrics);
    if (offset.dayCount === 0 && offset.minuteCount === 0) return;
    moveVisits([{ summary, ...shiftTimes(summary.visit, offset, timezone) }]);
  }

  return { activeKey, motion, scrollY, startDrag, dropVisit, cancelDrag: () => setActiveKey(null) };
}
