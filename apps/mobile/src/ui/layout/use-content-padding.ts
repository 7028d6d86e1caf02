import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FooterHeightContext } from './footer-height-context.ts';

const END_PADDING = 48;

/** Returns the padding that lets the end of scrolling content clear the home indicator or Android's navigation bar. */
export function useContentPadding(): { paddingBottom: number } {
  const hasFooter = use(FooterHeightContext) > 0;
  const insets = useSafeAreaInsets();
  return { paddingBottom: END_PADDING + (hasFooter ? 0 : insets.bottom) };
}
