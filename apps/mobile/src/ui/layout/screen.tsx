import { spacing } from '@trade-service/theme';
import { use, useMemo, useState, type PropsWithChildren, type ReactElement, type ReactNode, type Ref } from 'react';
import { View, type RefreshControlProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Snackbar } from '../overlays/snackbar.tsx';
import { createStyles } from '../theme.ts';
import { FooterHeightContext } from './footer-height-context.ts';
import { HeadingScrollContext } from './heading-scroll-context.ts';
import { useContentPadding } from './use-content-padding.ts';

/** The scroll offset at which a record's title starts to pass under the header. */
const HEADING_SCROLL_OFFSET = 32;

interface ScreenProps {
  header: ReactNode;
  /** The main actions, kept at the bottom above the keyboard and the home indicator. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ header, footer, children }: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);
  const headingScroll = useMemo(() => ({ isHeadingHidden, setIsHeadingHidden }), [isHeadingHidden]);

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <HeadingScrollContext value={headingScroll}>
        {header}
        <FooterHeightContext value={footer ? footerHeight : 0}>
          <View style={styles.body}>
            {children}
            <Snackbar bottomInset={footer ? 0 : insets.bottom} />
          </View>
        </FooterHeightContext>
      </HeadingScrollContext>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height - insets.bottom)}
            style={[styles.footer, { paddingBottom: insets.bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** The scrolling content of a screen. It keeps the focused field above the keyboard and the footer. */
export function ScrollBody({
  ref,
  refreshControl,
  children,
}: PropsWithChildren<{
  ref?: Ref<KeyboardAwareScrollViewRef>;
  refreshControl?: ReactElement<RefreshControlProps>;
}>): ReactElement {
  const styles = useStyles();
  const footerHeight = use(FooterHeightContext);
  const { setIsHeadingHidden } = use(HeadingScrollContext);
  const contentPadding = useContentPadding();
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={footerHeight + spacing.xxl}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onScroll={({ nativeEvent }) => setIsHeadingHidden(nativeEvent.contentOffset.y > HEADING_SCROLL_OFFSET)}
      contentContainerStyle={[styles.content, contentPadding]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
