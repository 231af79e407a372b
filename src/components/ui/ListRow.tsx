import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';
import { Typography } from './Typography';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  leading?: ReactNode;
  trailingIcon?: IconName | null;
  isDisabled?: boolean;
  onPress: () => void;
}

export function ListRow({
  title,
  subtitle,
  value,
  leading,
  trailingIcon = 'chevron-forward',
  isDisabled,
  onPress,
}: ListRowProps) {
  const { tw } = useTheme();
  return (
    <PressableSurface
      aria-label={[title, subtitle, value].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={onPress}
      style={tw`min-h-14 flex-row items-center gap-3 border-b border-muted py-2.5`}
    >
      {leading}
      <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-3`}>
        <View style={tw`shrink`}>
          <Typography>{title}</Typography>
          {subtitle !== undefined && (
            <Typography variant="small" tone="secondary">
              {subtitle}
            </Typography>
          )}
        </View>
        {value !== undefined && (
          <Typography variant="small" tone="secondary">
            {value}
          </Typography>
        )}
      </View>
      {trailingIcon && <Icon name={trailingIcon} size={18} tone="secondary" />}
    </PressableSurface>
  );
}
