import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

/** Wraps to one button a line when large text leaves no room. Give each button `grow`. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const { tw } = useTheme();
  return <View style={tw`flex-row flex-wrap gap-2.5`}>{children}</View>;
}
