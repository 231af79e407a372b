import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { LIMITED_TEXT_SCALE, Typography } from './Typography';

const VARIANTS = {
  success: { classes: 'bg-success-fill', tone: 'success' },
  warning: { classes: 'bg-warning-fill', tone: 'warning' },
  muted: { classes: 'bg-muted', tone: 'secondary' },
  onCard: { classes: 'bg-card', tone: 'ink' },
} satisfies Record<string, { classes: string; tone: ColorToken }>;

export interface BadgeProps {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
}

export function Badge({ label, variant = 'muted', icon }: BadgeProps) {
  const { tw } = useTheme();
  const { classes, tone } = VARIANTS[variant];
  return (
    <View style={tw`shrink flex-row items-center gap-1 rounded-full px-2.5 py-1 ${classes}`}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Typography
        variant="captionStrong"
        tone={tone}
        isTabular
        style={tw`shrink`}
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
      >
        {label}
      </Typography>
    </View>
  );
}
