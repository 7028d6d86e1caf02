import { noop } from 'es-toolkit/function';
import { createContext } from 'react';

interface HeadingScroll {
  /** Whether the heading at the top of the screen's content has scrolled out of view. */
  isHeadingHidden: boolean;
  setIsHeadingHidden: (isHidden: boolean) => void;
}

export const HeadingScrollContext = createContext<HeadingScroll>({ isHeadingHidden: false, setIsHeadingHidden: noop });
