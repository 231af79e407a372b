import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

/** Decorative: the text beside it carries the value. */
export function ProgressBar({
  fraction,
  tone = 'primary',
}: {
  fraction: number;
  tone?: ColorToken;
}) {
  const { tw, colors } = useTheme();
  const widthPercent = Math.min(1, Math.max(0, fraction)) * 100;
  return (
    <View aria-hidden style={tw`h-2 overflow-hidden rounded-full bg-line`}>
      <View
        style={[tw`h-2 rounded-full`, { width: `${widthPercent}%`, backgroundColor: colors[tone] }]}
      />
    </View>
  );
}
