import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { ScalingPressable } from './ScalingPressable';
import { Typography } from './Typography';

const VARIANTS = {
  primary: { classes: 'bg-primary', tone: 'on-primary' },
  highlight: { classes: 'bg-highlight', tone: 'on-highlight' },
  outline: { classes: 'border border-success-line', tone: 'success' },
  danger: { classes: 'bg-danger', tone: 'on-primary' },
  plain: { classes: '', tone: 'secondary' },
  plainDanger: { classes: '', tone: 'error' },
} satisfies Record<string, { classes: string; tone: ColorToken }>;

const SIZES = {
  large: { classes: 'min-h-14 px-5', textVariant: 'bodyStrong' },
  small: { classes: 'min-h-12 px-3', textVariant: 'smallStrong' },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel,
  isDisabled = false,
  isBusy = false,
  style,
}: ButtonProps) {
  const { tw, colors } = useTheme();
  const { classes, tone } = VARIANTS[variant];
  return (
    <ScalingPressable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        tw`flex-row items-center justify-center gap-2 rounded-[28px] py-2 ${SIZES[size].classes} ${classes}`,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[tone]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={19} tone={tone} />
      )}
      <Typography variant={SIZES[size].textVariant} tone={tone} isCentered style={tw`shrink`}>
        {label}
      </Typography>
    </ScalingPressable>
  );
}
