import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Typography } from './Typography';

export function TitleRow({ title, detail }: { title: string; detail?: string }) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
      <Typography variant="cardTitle" role="heading" style={tw`shrink`}>
        {title}
      </Typography>
      {detail !== undefined && (
        <Typography variant="small" tone="secondary" style={tw`shrink`}>
          {detail}
        </Typography>
      )}
    </View>
  );
}
