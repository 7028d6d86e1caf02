import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PeriodStep } from './calendar-period.ts';

const ACTIVATION_DISTANCE = 16;
const SWIPE_DISTANCE = 64;
/** How far ahead the release velocity is projected, so that a short flick counts as a swipe. */
const PROJECTION_SECONDS = 0.1;
/** The content moves by this fraction of the finger's distance. */
const FOLLOW_RATIO = 0.4;

interface SwipeAreaProps {
  onSwipe: (step: PeriodStep) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Calls `onSwipe` with 1 for a swipe to the left, and with -1 for a swipe to the right. */
export function SwipeArea({ onSwipe, style, children }: SwipeAreaProps): ReactElement {
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));
  const gesture = usePanGesture({
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    failOffsetY: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onUpdate({ translationX }) {
      'worklet';
      offsetX.set(translationX * FOLLOW_RATIO);
    },
    onDeactivate({ translationX, velocityX, canceled }) {
      'worklet';
      const distance = translationX + velocityX * PROJECTION_SECONDS;
      if (!canceled && Math.abs(distance) >= SWIPE_DISTANCE) {
        const step = distance < 0 ? 1 : -1;
        // The next period slides in from the opposite side.
        offsetX.set(step * SWIPE_DISTANCE);
        scheduleOnRN(onSwipe, step);
      }
      offsetX.set(withTiming(0));
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[style, offsetStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
