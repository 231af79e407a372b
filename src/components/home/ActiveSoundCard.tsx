import { View } from 'react-native';

import { HeroCard } from '@/components/ui/Hero';
import { Picture } from '@/components/ui/Picture';
import { Typography } from '@/components/ui/Typography';
import { MODULE_IMAGES } from '@/constants/images';
import { useActiveModuleId } from '@/hooks/usePacks';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';
import { useTheme } from '@/hooks/useTheme';

import { QuickPracticeButton } from './QuickPracticeButton';
import { SoundChip } from './SoundChip';

const PICTURE_MIN_WIDTH = 350;

export function ActiveSoundCard() {
  const { tw } = useTheme();
  const moduleId = useActiveModuleId();
  const updateSettings = useUpdateSettings();
  const effectiveWidth = useEffectiveWidth();
  return (
    <HeroCard>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <SoundChip
            label="Active sound"
            moduleId={moduleId}
            onSelect={(activeModuleId) => updateSettings({ activeModuleId })}
          />
          <Typography
            variant="tabTitle"
            tone="on-primary"
            role="heading"
            style={tw`mt-2.5`}
          >{`The ${moduleId} sound`}</Typography>
          <Typography variant="small" tone="hero-subtle">
            Try it out. Nothing is saved.
          </Typography>
        </View>
        {effectiveWidth >= PICTURE_MIN_WIDTH && (
          <Picture source={MODULE_IMAGES[moduleId]} size={88} />
        )}
      </View>
      <QuickPracticeButton moduleId={moduleId} audience="child" isMainAction />
    </HeroCard>
  );
}
