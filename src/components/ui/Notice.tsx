import { useTheme } from '@/hooks/useTheme';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Card } from './Card';
import { Icon } from './Icon';
import { Typography } from './Typography';

const ICONS = {
  success: 'checkmark-circle-outline',
  warning: 'information-circle-outline',
  error: 'alert-circle-outline',
} as const;

export function Notice({ variant, text }: { variant: keyof typeof ICONS; text: string }) {
  const { tw } = useTheme();
  useAnnouncement(text);
  return (
    <Card variant={variant} style={tw`max-w-full flex-row gap-2 px-3 py-2.5`}>
      <Icon name={ICONS[variant]} size={20} tone={variant} />
      <Typography variant="small" tone={variant} style={tw`shrink`}>
        {text}
      </Typography>
    </Card>
  );
}
