import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomAreaProps {
  width: number;
  height: number;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms its content on a pinch or a double tap, and pans it while it is zoomed. */
export function ZoomArea({ width, height, isZoomed, onZoomChange, children }: ZoomAreaProps): ReactElement {
  const scale = useSharedValue(1);
  // The point of the content that is at the area's centre, as an unscaled offset from the content's own centre.
  const centerX = useSharedValue(0);
  const centerY = useSharedValue(0);

  // The viewer ends the zoom when a button moves to another photo.
  useEffect(() => {
    if (!isZoomed) scale.set(withTiming(1));
  }, [isZoomed, scale]);

  const clampCenter = (center: number, length: number): number => {
    'worklet';
    const maxOffset = (length - length / scale.get()) / 2;
    return clamp(center, -maxOffset, maxOffset);
  };

  const pinch = usePinchGesture({
    onUpdate({ scaleChange }) {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
    onDeactivate() {
      'worklet';
      scheduleOnRN(onZoomChange, scale.get() > 1);
    },
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    onUpdate({ changeX, changeY }) {
      'worklet';
      centerX.set(clampCenter(centerX.get() - changeX / scale.get(), width));
      centerY.set(clampCenter(centerY.get() - changeY / scale.get(), height));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate({ x, y }) {
      'worklet';
      const shouldZoomIn = scale.get() === 1;
      if (shouldZoomIn) {
        centerX.set(x - width / 2);
        centerY.set(y - height / 2);
      }
      scale.set(withTiming(shouldZoomIn ? DOUBLE_TAP_SCALE : 1));
      scheduleOnRN(onZoomChange, shouldZoomIn);
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: -clampCenter(centerX.get(), width) },
      { translateY: -clampCenter(centerY.get(), height) },
    ],
  }));

  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.area, { width, height }]}>
        <Animated.View style={[styles.content, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { overflow: 'hidden' }, content: { flex: 1 } });
