import { lightColors, radii, spacing } from '@trade-service/theme';
import { memo, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Path, Rect, Text as SvgText } from 'react-native-svg';
import { decodeBase64 } from '../../services/decode-base64.ts';
import type { Bytes } from '../../services/services.ts';
import { buildStrokePath, type Point, type Stroke } from './signature-strokes.ts';

const PAD_HEIGHT = 240;
const BASELINE_Y = 180;
const MAX_NAME_FONT_SIZE = 40;

export interface SignaturePadHandle {
  exportPng: () => Promise<Bytes>;
}

interface SignaturePadProps {
  ref: Ref<SignaturePadHandle>;
  strokes: Stroke[];
  /** Shown in place of drawing, for someone who cannot draw. Null while drawing. */
  typedName: string | null;
  onStartStroke: (point: Point) => void;
  onExtendStroke: (point: Point) => void;
}

/** Dark ink on white in both colour schemes, because the image goes into a printed report. */
export function SignaturePad({
  ref,
  strokes,
  typedName,
  onStartStroke,
  onExtendStroke,
}: SignaturePadProps): ReactElement {
  const svgRef = useRef<Svg>(null);
  const [width, setWidth] = useState(0);
  useImperativeHandle(ref, () => ({ exportPng: () => exportPng(svgRef.current) }));

  const gesture = usePanGesture({
    testID: 'sign',
    enabled: typedName === null,
    runOnJS: true,
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => onStartStroke({ x, y }),
    onUpdate: ({ x, y }) => onExtendStroke({ x, y }),
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label="Signature pad"
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={styles.pad}
      >
        <Svg ref={svgRef} width={width} height={PAD_HEIGHT}>
          <Rect width={width} height={PAD_HEIGHT} fill={lightColors.surface} />
          {typedName === null ? (
            strokes.map((stroke, index) => <StrokePath key={index} stroke={stroke} />)
          ) : (
            <SvgText
              x={width / 2}
              y={BASELINE_Y - spacing.md}
              textAnchor="middle"
              fontStyle="italic"
              fontSize={Math.min(MAX_NAME_FONT_SIZE, (1.2 * width) / Math.max(typedName.length, 1))}
              fill={lightColors.text}
            >
              {typedName}
            </SvgText>
          )}
        </Svg>
        <View style={styles.baseline} />
      </View>
    </GestureDetector>
  );
}

// Memoised so that only the stroke being drawn is rebuilt on each movement.
const StrokePath = memo(function StrokePath({ stroke }: { stroke: Stroke }): ReactElement {
  return (
    <Path
      d={buildStrokePath(stroke)}
      fill="none"
      stroke={lightColors.text}
      strokeWidth={3}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

async function exportPng(svg: Svg | null): Promise<Bytes> {
  // iOS calls back with no argument if the view could not be drawn.
  const base64 = svg && (await new Promise<string | undefined>((resolve) => svg.toDataURL(resolve)));
  if (!base64) throw new Error('Svg.toDataURL returned no image');
  return decodeBase64(base64);
}

const styles = StyleSheet.create({
  pad: { height: PAD_HEIGHT, overflow: 'hidden', borderRadius: radii.card, backgroundColor: lightColors.surface },
  baseline: {
    position: 'absolute',
    top: BASELINE_Y,
    left: spacing.xl,
    right: spacing.xl,
    height: 1.5,
    pointerEvents: 'none',
    backgroundColor: lightColors.border,
  },
});
