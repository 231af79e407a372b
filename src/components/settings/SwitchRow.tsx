import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { MOTION_MS } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which makes a larger target than the platform's control. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  const { tw } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: MOTION_MS.fast }) }],
  }));
  return (
    <PressableSurface
      role="switch"
      aria-label={title}
      aria-checked={value}
      accessibilityHint={subtitle}
      onPress={() => onChange(!value)}
      style={tw`min-h-14 flex-row items-center gap-3 border-b border-muted py-2.5`}
    >
      <View style={tw`flex-1`}>
        <Typography>{title}</Typography>
        <Typography variant="small" tone="secondary">
          {subtitle}
        </Typography>
      </View>
      <View style={tw`h-8 w-13 rounded-full p-0.5 ${value ? 'bg-primary' : 'bg-control'}`}>
        <Animated.View style={[tw`h-7 w-7 rounded-full bg-thumb`, thumbStyle]} />
      </View>
    </PressableSurface>
  );
}
