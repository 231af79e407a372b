import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';

interface ActionCardProps {
  icon: IconName;
  title: string;
  text: string;
  isDestructive?: boolean;
  children: ReactNode;
}

export function ActionCard({
  icon,
  title,
  text,
  isDestructive = false,
  children,
}: ActionCardProps) {
  const { tw } = useTheme();
  const tone = isDestructive ? 'error' : 'success';
  return (
    <Card>
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`h-11 w-11 items-center justify-center rounded-full bg-${tone}-fill`}>
          <Icon name={icon} tone={tone} />
        </View>
        <Typography variant="cardTitle" role="heading" style={tw`flex-1`}>
          {title}
        </Typography>
      </View>
      <Typography variant="small" tone="secondary">
        {text}
      </Typography>
      {children}
    </Card>
  );
}
