import { useState } from 'react';
import { View } from 'react-native';

import { ModuleCard } from '@/components/modules/ModuleCard';
import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import { MODULE_IDS, type ModuleId } from '@/domain/steps';
import { useTheme } from '@/hooks/useTheme';

interface SoundChipProps {
  label: string;
  moduleId: ModuleId;
  onSelect: (moduleId: ModuleId) => void;
}

/** The label at the top of a hero card, which opens the choice of sound. */
export function SoundChip({ label, moduleId: currentModuleId, onSelect }: SoundChipProps) {
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectModule(moduleId: ModuleId): void {
    setIsSheetOpen(false);
    onSelect(moduleId);
  }

  return (
    <>
      <PressableSurface
        aria-label={`${label}, change`}
        hitSlop={10}
        onPress={() => setIsSheetOpen(true)}
        style={tw`min-h-7 flex-row items-center gap-1 self-start rounded-full bg-hero-inset px-3`}
      >
        <Typography
          variant="overline"
          tone="hero-subtle"
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        >
          {label}
        </Typography>
        <Icon name="chevron-down" size={14} tone="hero-subtle" />
      </PressableSurface>
      {isSheetOpen && (
        <Sheet label="Choose a sound" onClose={() => setIsSheetOpen(false)}>
          <Typography variant="title" role="heading">
            Choose a sound
          </Typography>
          <View style={tw`gap-2.5`}>
            {MODULE_IDS.map((moduleId) => (
              <ModuleCard
                key={moduleId}
                isCurrent={moduleId === currentModuleId}
                moduleId={moduleId}
                onSelect={() => selectModule(moduleId)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
