import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { MOTION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** A ring behind a round control. */
export function RecordingPulse() {
  const { tw } = useTheme();
  const scale = useSharedValue(1.1);
  useEffect(() => {
    scale.set(withRepeat(withTiming(1.24, { duration: MOTION_MS.slow }), -1, true));
  }, [scale]);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={[tw`absolute inset-0 rounded-full bg-error-line`, scaleStyle]} />;
}
