import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HeroCard } from '@/components/ui/Hero';
import { Picture } from '@/components/ui/Picture';
import { Typography } from '@/components/ui/Typography';
import { MODULE_IMAGES } from '@/constants/images';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useActiveModuleId } from '@/hooks/usePacks';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

import { SoundChip } from './SoundChip';

export function ActiveSoundCard() {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const moduleId = useActiveModuleId();
  const updateSettings = useUpdateSettings();
  return (
    <HeroCard>
      <View
        style={tw`absolute -right-10 -top-12 h-52 w-52 rounded-full bg-hero-overlay opacity-40`}
      />
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`flex-1`}>
          <SoundChip
            label="Active sound"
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
        <Picture source={MODULE_IMAGES[moduleId]} size={88} />
      </View>
      <Button
        label="Quick practice"
        icon="flash"
        variant="highlight"
        onPress={() =>
          navigation.navigate('LevelPicker', { student: null, audience: 'child', moduleId })
        }
      />
    </HeroCard>
  );
}
