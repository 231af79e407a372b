import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { RecordingPulse } from './RecordingPulse';

const VARIANTS = {
  muted: { classes: 'bg-muted', tone: 'ink' },
  outlined: { classes: 'border-2 border-success-line bg-success-fill', tone: 'success' },
  filled: { classes: 'bg-primary', tone: 'on-primary' },
  recording: { classes: 'bg-danger', tone: 'on-primary' },
} satisfies Record<string, { classes: string; tone: ColorToken }>;

export interface ControlDiscProps {
  icon: IconName;
  variant: keyof typeof VARIANTS;
  size?: number;
}

export function ControlDisc({ icon, variant, size = 50 }: ControlDiscProps) {
  const { tw } = useTheme();
  const { classes, tone } = VARIANTS[variant];
  return (
    <View>
      {variant === 'recording' && <RecordingPulse />}
      <View
        style={[
          tw`items-center justify-center rounded-full ${classes}`,
          { width: size, height: size },
        ]}
      >
        <Icon name={icon} size={Math.round(size * 0.46)} tone={tone} />
      </View>
    </View>
  );
}
