import { sizes, spacing } from '@trade-service/theme';
import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge, type BadgeProps } from '../badge.tsx';
import { TextButton } from '../buttons/text-button.tsx';
import { Icon } from '../icon.tsx';
import { Text } from '../text.tsx';
import { Touchable } from '../touchable.tsx';
import { useIsLargeText } from '../use-is-large-text.ts';
import { HeadingScrollContext } from './heading-scroll-context.ts';

/** Goes back, or to Today if the screen was opened by a link. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

function BackButton(): ReactElement {
  return (
    <Touchable aria-label="Back" onPress={goBack} style={styles.backButton}>
      <Icon glyph={ChevronLeft} color="primary" size={26} />
      <Text variant="bodyStrong" color="primary">
        Back
      </Text>
    </Touchable>
  );
}

/** The header of a list, report or settings screen. */
export function BackHeader({ title, trailing }: { title?: string; trailing?: ReactNode }): ReactElement {
  return <HeaderBar leading={<BackButton />} title={title} trailing={trailing} />;
}

/** The header of a screen that shows a record. It shows `title` once the record's own heading has scrolled away. */
export function RecordHeader({ title, trailing }: { title: string; trailing: ReactNode }): ReactElement {
  const { isHeadingHidden } = use(HeadingScrollContext);
  // Large buttons leave no room for the title, and a second line would move the content while it scrolls.
  const isLargeText = useIsLargeText();
  return (
    <View style={[styles.bar, isLargeText && styles.wrappingBar]}>
      <View style={[styles.buttons, styles.recordSide]}>
        <BackButton />
      </View>
      {!isLargeText && (
        <Text variant="heading" aria-hidden numberOfLines={1} isCentered style={styles.scrolledTitle}>
          {isHeadingHidden ? title : ''}
        </Text>
      )}
      <View style={[styles.buttons, styles.trailing, styles.recordSide]}>{trailing}</View>
    </View>
  );
}

interface EditorHeaderProps {
  title: string;
  closeLabel?: string;
  onClose?: () => void;
  trailing?: ReactNode;
}

/** The header of a screen that edits or picks something. */
export function EditorHeader({
  title,
  closeLabel = 'Cancel',
  onClose = goBack,
  trailing,
}: EditorHeaderProps): ReactElement {
  return <HeaderBar leading={<TextButton label={closeLabel} onPress={onClose} />} title={title} trailing={trailing} />;
}

interface RecordHeadingProps {
  badge: BadgeProps;
  note?: string;
  title: string;
  subtitle?: string;
}

/** The status and name at the top of a record's content. */
export function RecordHeading({ badge, note, title, subtitle }: RecordHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.statusLine}>
        <Badge {...badge} />
        <Text variant="secondary" color="textSecondary" style={styles.note}>
          {note}
        </Text>
      </View>
      <Text variant="title" role="heading" style={styles.recordTitle}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="secondary" color="textSecondary">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

function HeaderBar({
  leading,
  title,
  trailing,
}: {
  leading: ReactNode;
  title?: string;
  trailing: ReactNode;
}): ReactElement {
  // Large buttons leave no room between them, so the title gets its own line. Both layouts are one tree, so that
  // a change of text size does not remount `trailing` and close its sheet or form.
  const isLargeText = useIsLargeText();
  return (
    <>
      <View style={[styles.bar, isLargeText && styles.wrappingBar]}>
        <View style={[styles.buttons, !isLargeText && styles.side]}>{leading}</View>
        {!isLargeText && title !== undefined && (
          <Text variant="heading" role="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        )}
        <View style={[styles.buttons, styles.trailing, !isLargeText && styles.side, !trailing && styles.emptySide]}>
          {trailing}
        </View>
      </View>
      {isLargeText && title ? (
        <Text variant="heading" role="heading" numberOfLines={2} style={styles.stackedTitle}>
          {title}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
    marginBottom: spacing.xs,
  },
  buttons: { flexDirection: 'row', alignItems: 'center' },
  side: { flex: 1, minWidth: 80 },
  trailing: { justifyContent: 'flex-end' },
  emptySide: { minWidth: spacing.sm },
  title: { flexShrink: 1 },
  wrappingBar: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stackedTitle: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  recordSide: { minWidth: 80 },
  scrolledTitle: { flex: 1 },
  backButton: { flexDirection: 'row', alignItems: 'center', minHeight: sizes.touchTarget, paddingRight: spacing.sm },
  heading: { gap: spacing.xs },
  statusLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  note: { flexShrink: 1 },
  recordTitle: { marginTop: spacing.xs, fontSize: 26, lineHeight: 32 },
});
