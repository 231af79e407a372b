import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Typography } from './Typography';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <Typography variant="overline" tone="secondary" role="heading">
        {title}
      </Typography>
      {children}
    </View>
  );
}
