import { View } from 'react-native';

import { InfoButton } from '@/components/info/InfoButton';
import { ModuleCard } from '@/components/modules/ModuleCard';
import { Button } from '@/components/ui/Button';
import { HeroBanner, HeroStatusBar } from '@/components/ui/Hero';
import { IconButton } from '@/components/ui/IconButton';
import { Picture } from '@/components/ui/Picture';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { IMAGES } from '@/constants/images';
import { MODULE_IDS, type ModuleId } from '@/domain/steps';
import { useInstalledPacks } from '@/hooks/usePacks';
import { useUpdateSettings } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { StackScreenProps } from '@/navigation/types';

export function ModuleSelectScreen({ navigation }: StackScreenProps<'ModuleSelect'>) {
  const { tw } = useTheme();
  const updateSettings = useUpdateSettings();
  const [firstPack] = useInstalledPacks();
  // Setting the active module is what moves the navigator on to Home.
  const selectModule = (activeModuleId: ModuleId) => updateSettings({ activeModuleId });

  const banner = (
    <HeroBanner>
      <View style={tw`flex-row gap-3`}>
        <Picture source={IMAGES.finch} size={104} />
        <View style={tw`flex-1`} />
        <IconButton
          icon="settings-outline"
          label="Settings"
          variant="hero"
          onPress={() => navigation.navigate('StandaloneSettings')}
        />
        <InfoButton pageId="modules" variant="hero" />
      </View>
      <Typography variant="display" tone="on-primary" role="heading">
        {'Five minutes.\nOne sound.'}
      </Typography>
      <Typography tone="hero-subtle">
        Pick a sound to download. After that, Fivefinch works with no connection.
      </Typography>
    </HeroBanner>
  );

  return (
    <Screen
      header={<HeroStatusBar />}
      footer={
        firstPack && (
          <Button
            label={`Continue with ${firstPack.id}`}
            onPress={() => selectModule(firstPack.id)}
          />
        )
      }
    >
      <ScreenScroll hero={banner}>
        {MODULE_IDS.map((moduleId) => (
          <ModuleCard key={moduleId} moduleId={moduleId} onSelect={() => selectModule(moduleId)} />
        ))}
      </ScreenScroll>
    </Screen>
  );
}
