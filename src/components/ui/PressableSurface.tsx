import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export interface PressableSurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** A row, card or link that dims while it is pressed. */
export function PressableSurface({ style, ...pressableProps }: PressableSurfaceProps) {
  const { tw } = useTheme();
  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && tw`opacity-60`,
        pressableProps.disabled && tw`opacity-40`,
      ]}
    />
  );
}
