import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Typography } from '@/components/ui/Typography';
import { PLACEMENTS } from '@/constants/placement';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import { useTheme } from '@/hooks/useTheme';

import { CardSurface, type CardSurfaceProps } from './CardSurface';
import { MouthDiagram } from './MouthDiagram';
import { StimulusText } from './StimulusText';

export function IsolationCard(surfaceProps: CardSurfaceProps) {
  const { tw } = useTheme();
  const { isCompact, isTablet } = useDrillLayout();
  const { stimulus } = surfaceProps.session;
  const { variants } = PLACEMENTS[stimulus.moduleId];
  const [variant, setVariant] = useState(variants[0]);
  if (!variant) throw new Error(`PLACEMENTS.${stimulus.moduleId} has no variant`);

  return (
    <CardSurface {...surfaceProps}>
      <View style={tw.style('flex-1', !isCompact && 'gap-2 px-1 pb-1')}>
        <View style={tw`flex-row items-center justify-center gap-4`}>
          <StimulusText stimulus={stimulus} isCentered />
          {variants.length > 1 && (
            <View style={tw`max-w-56 flex-1`}>
              <SegmentedControl
                label="Tongue shape"
                options={variants.map((value) => ({ value, label: value.name }))}
                value={variant}
                onChange={setVariant}
              />
            </View>
          )}
        </View>
        <View style={tw`flex-1`}>
          <View style={tw`absolute inset-0`}>
            <MouthDiagram shapeId={variant.shapeId} />
          </View>
        </View>
        {isCompact ? (
          <Typography variant="caption" isCentered maxFontSizeMultiplier={1} style={tw`pt-1`}>
            {variant.tips[0]}
          </Typography>
        ) : (
          <View style={tw`gap-1 self-center`}>
            {variant.tips.map((tip) => (
              <View key={tip} style={tw`flex-row gap-1.5`}>
                <Icon name="checkmark" size={18} tone="success" />
                <Typography variant={isTablet ? 'body' : 'small'} style={tw`shrink`}>
                  {tip}
                </Typography>
              </View>
            ))}
          </View>
        )}
      </View>
    </CardSurface>
  );
}
