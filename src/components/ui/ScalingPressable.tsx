import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_MS } from '@/constants/theme';

import type { PressableSurfaceProps } from './PressableSurface';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.96;
const DISABLED_OPACITY = 0.4;

/** A button that shrinks while it is pressed. With reduced motion the change is immediate. */
export function ScalingPressable({ style, ...pressableProps }: PressableSurfaceProps) {
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: MOTION_MS.fast }));
  return (
    <AnimatedPressable
      role="button"
      {...pressableProps}
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[{ opacity: pressableProps.disabled ? DISABLED_OPACITY : 1 }, style, scaleStyle]}
    />
  );
}
