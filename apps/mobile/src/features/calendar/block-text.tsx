import { spacing, typography, type ColorName } from '@trade-service/theme';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/text.tsx';
import { useBlockScale } from './block-layout.ts';
import { isWideBlock, type Frame } from './grid-layout.ts';

const MAX_TITLE_LINE_COUNT = 3;

interface BlockTextProps {
  frame: Frame;
  title: string;
  titleColor: ColorName;
  /** Shown in full at the end of the title's line. */
  status?: string;
  /** One line each, most important first. */
  details: string[];
  detailColor: ColorName;
}

/** The text of a block, cut to the whole lines that fit in `frame`. The title wraps only into lines that `details` leave. */
export function BlockText({ frame, title, titleColor, status, details, detailColor }: BlockTextProps): ReactElement {
  const blockScale = useBlockScale();
  const textHeight = (frame.height - 2 * spacing.xs) / blockScale;
  const titleLineHeight = typography.secondaryStrong.lineHeight;
  const detailLineHeight = typography.caption.lineHeight;
  const freeLineCount = Math.floor((textHeight - details.length * detailLineHeight) / titleLineHeight);
  const titleLineCount = clamp(freeLineCount, 1, MAX_TITLE_LINE_COUNT);
  const detailCount = Math.max(0, Math.floor((textHeight - titleLineCount * titleLineHeight) / detailLineHeight));

  return (
    <View style={isWideBlock(frame.width, blockScale) ? styles.wideContainer : styles.narrowContainer}>
      <View style={styles.titleRow}>
        <Text variant="secondaryStrong" color={titleColor} numberOfLines={titleLineCount} style={styles.title}>
          {title}
        </Text>
        {status !== undefined && (
          <Text variant="caption" color={detailColor}>
            {status}
          </Text>
        )}
      </View>
      {details.slice(0, detailCount).map((detail, index) => (
        <Text key={index} variant="caption" color={detailColor} numberOfLines={1}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  wideContainer: { paddingLeft: spacing.md, paddingRight: spacing.sm, paddingTop: spacing.xs },
  narrowContainer: { paddingLeft: spacing.xs + 2, paddingRight: 2, paddingTop: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
