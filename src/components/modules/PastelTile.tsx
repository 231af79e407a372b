import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import type { ModuleId } from '@/domain/steps';
import { useTheme } from '@/hooks/useTheme';

interface PastelTileProps {
  moduleId: ModuleId;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function PastelTile({ moduleId, style, children }: PastelTileProps) {
  const { tw, moduleColors } = useTheme();
  return (
    <LinearGradient
      aria-hidden
      colors={moduleColors[moduleId].tileGradient}
      style={[tw`items-center justify-center overflow-hidden`, style]}
    >
      {children}
    </LinearGradient>
  );
}

interface LetterTileProps {
  moduleId: ModuleId;
  size: number;
  /** With initials the tile is a round avatar; without, it shows the module's letter. */
  initials?: string;
}

export function LetterTile({ moduleId, size, initials }: LetterTileProps) {
  const { moduleColors } = useTheme();
  const isAvatar = initials !== undefined;
  const fontSize = Math.max(12, Math.round(size * (isAvatar ? 0.36 : 0.48)));
  return (
    <PastelTile
      moduleId={moduleId}
      style={{ width: size, height: size, borderRadius: size * (isAvatar ? 0.5 : 0.26) }}
    >
      <Typography
        variant="title"
        maxFontSizeMultiplier={1}
        numberOfLines={1}
        style={{ fontSize, lineHeight: fontSize * 1.4, color: moduleColors[moduleId].tileText }}
      >
        {initials ?? moduleId}
      </Typography>
    </PastelTile>
  );
}
