import { clamp } from 'es-toolkit/math';
import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '../../ui/text.tsx';
import type { DragOrigin } from './drag-geometry.ts';
import type { Frame } from './grid-layout.ts';
import type { VisitSegment } from './visit-segments.ts';

/** A visit's block in the day or week view. `frame` is relative to the scrolling content. */
export interface BlockLayout {
  segment: VisitSegment;
  frame: Frame;
  origin: DragOrigin;
}

/** Returns the factor by which blocks grow, so that their text fits at the user's text size. */
export function useBlockScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
