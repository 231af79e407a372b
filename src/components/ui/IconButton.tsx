import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { PressableSurface } from './PressableSurface';

const VARIANTS = {
  muted: { classes: 'bg-muted', tone: 'ink' },
  primary: { classes: 'bg-primary', tone: 'on-primary' },
  success: { classes: 'bg-success-fill', tone: 'success' },
  hero: { classes: 'bg-hero-overlay', tone: 'on-primary' },
} satisfies Record<string, { classes: string; tone: ColorToken }>;

export type IconButtonVariant = keyof typeof VARIANTS;

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: IconButtonVariant;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'muted',
  isDisabled,
}: IconButtonProps) {
  const { tw } = useTheme();
  const { classes, tone } = VARIANTS[variant];
  return (
    <PressableSurface
      aria-label={label}
      onPress={onPress}
      disabled={isDisabled}
      hitSlop={2}
      style={tw`h-11 w-11 items-center justify-center rounded-full ${classes}`}
    >
      <Icon name={icon} tone={tone} />
    </PressableSurface>
  );
}
