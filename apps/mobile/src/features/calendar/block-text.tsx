import { spacing, typography, type ColorName } from '@trade-service/theme';
import { clamp } from 'es-toolkit/math';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, Text } from '../../ui/text.tsx';
import type { Frame } from './grid-layout.ts';

const COMPACT_LINE_HEIGHT = 13;
const MAX_TITLE_LINE_COUNT = 3;

/** `wide` is a whole day column, `narrow` a lane of one, `compact` a week column, and `minimal` a lane of that. */
type BlockSize = 'wide' | 'narrow' | 'compact' | 'minimal';

interface BlockTextProps {
  frame: Frame;
  title: string;
  titleColor: ColorName;
  /** One line each, most important first. */
  details: string[];
  detailColor: ColorName;
}

/** The text of a block, cut to the whole lines that fit in `frame`. */
export function BlockText({ frame, title, titleColor, details, detailColor }: BlockTextProps): ReactElement | null {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const textHeight = (frame.height - 2 * spacing.xs) / fontScale;
  const size = getBlockSize(frame);
  if (size === 'minimal') return null;

  if (size === 'compact') {
    // One word a line, because wrapping in so little width would split words.
    const words = title.split(' ').slice(0, Math.max(1, Math.floor(textHeight / COMPACT_LINE_HEIGHT)));
    return (
      <View style={styles.compactContainer}>
        {words.map((word, index) => (
          <Text
            key={index}
            variant="captionStrong"
            color={titleColor}
            numberOfLines={1}
            ellipsizeMode="clip"
            style={styles.compactLine}
          >
            {word}
          </Text>
        ))}
      </View>
    );
  }

  const titleLineHeight = typography.secondaryStrong.lineHeight;
  const detailLineHeight = typography.caption.lineHeight;
  const maxTitleLineCount = size === 'wide' ? 1 : MAX_TITLE_LINE_COUNT;
  const titleLineCount = clamp(Math.floor((textHeight - detailLineHeight) / titleLineHeight), 1, maxTitleLineCount);
  const detailCount = Math.max(0, Math.floor((textHeight - titleLineCount * titleLineHeight) / detailLineHeight));
  return (
    <View style={[styles.container, size === 'narrow' && styles.narrowContainer]}>
      <Text variant="secondaryStrong" color={titleColor} numberOfLines={titleLineCount}>
        {title}
      </Text>
      {details.slice(0, detailCount).map((detail, index) => (
        <Text key={index} variant="caption" color={detailColor} numberOfLines={1}>
          {detail}
        </Text>
      ))}
    </View>
  );
}

export function getBlockSize({ width }: Frame): BlockSize {
  if (width >= 200) return 'wide';
  if (width >= 72) return 'narrow';
  return width >= 20 ? 'compact' : 'minimal';
}

const styles = StyleSheet.create({
  container: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingTop: spacing.xs },
  narrowContainer: { paddingLeft: spacing.sm },
  compactContainer: { paddingLeft: 2, paddingTop: 3 },
  compactLine: { fontSize: 11, lineHeight: COMPACT_LINE_HEIGHT, letterSpacing: -0.4 },
});
