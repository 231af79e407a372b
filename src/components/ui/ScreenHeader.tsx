import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { InfoButton } from '@/components/info/InfoButton';
import { useTheme } from '@/hooks/useTheme';
import type { InfoParams } from '@/navigation/types';

import { IconButton, type IconButtonVariant } from './IconButton';
import { COLUMN_CLASSES } from './Screen';
import { LIMITED_TEXT_SCALE, Typography } from './Typography';

export function BackButton({ variant }: { variant?: IconButtonVariant }) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label="Back"
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  info: InfoParams;
  /** `tab` has a large title, `pushed` a back button, and `result` neither. */
  variant?: 'tab' | 'pushed' | 'result';
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  subtitle,
  info,
  variant = 'pushed',
  actions,
}: ScreenHeaderProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`${COLUMN_CLASSES} flex-row items-center gap-3 pb-3 pt-2`}>
      {variant === 'pushed' && <BackButton />}
      <View style={tw`grow shrink`}>
        <Typography
          variant={variant === 'tab' ? 'tabTitle' : 'title'}
          role="heading"
          numberOfLines={variant === 'result' ? undefined : 3}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        >
          {title}
        </Typography>
        {subtitle !== undefined && (
          <Typography
            variant="small"
            tone="secondary"
            numberOfLines={2}
            maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          >
            {subtitle}
          </Typography>
        )}
      </View>
      {actions}
      <InfoButton {...info} />
    </View>
  );
}
