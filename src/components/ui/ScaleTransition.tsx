import { useEffect, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_MS } from '@/constants/theme';

interface ScaleTransitionProps {
  /** The transition runs on mount and whenever this value changes. */
  transitionKey?: string | number;
  initialScale: number;
  durationMs?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ScaleTransition({
  transitionKey,
  initialScale,
  durationMs = MOTION_MS.slow,
  style,
  children,
}: ScaleTransitionProps) {
  const scale = useSharedValue(1);
  useEffect(() => {
    scale.set(initialScale);
    scale.set(withTiming(1, { duration: durationMs, easing: Easing.out(Easing.back(1.5)) }));
  }, [transitionKey, initialScale, durationMs, scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
