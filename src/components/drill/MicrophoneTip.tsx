import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

export function MicrophoneTip() {
  const { tw } = useTheme();
  const { system } = useServices();
  return (
    <PressableSurface
      role="link"
      hitSlop={{ top: 8, bottom: 8 }}
      onPress={() => void system.openSystemSettings()}
      style={tw`min-h-8 flex-row items-center justify-center gap-1.5`}
    >
      <Icon name="mic-off-outline" size={16} tone="secondary" />
      <Typography variant="caption" tone="secondary" style={tw`shrink`}>
        {'Microphone is off. '}
        <Typography variant="captionStrong" tone="success" style={tw`underline`}>
          Open settings
        </Typography>
      </Typography>
    </PressableSurface>
  );
}
