import { Image } from 'expo-image';
import { useEffect } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { PastelTile } from '@/components/modules/PastelTile';
import { Typography } from '@/components/ui/Typography';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useTheme } from '@/hooks/useTheme';

import { CardSurface, type CardSurfaceProps } from './CardSurface';
import { StimulusPicture } from './StimulusPicture';
import { StimulusText } from './StimulusText';

interface CardContentProps {
  session: DrillSession;
  placementCue?: string;
}

function PictureCardContent({ session: { pack, stimulus } }: CardContentProps) {
  const { tw, colors } = useTheme();
  const { isCompact } = useDrillLayout();
  return (
    <View style={tw.style('flex-1 px-2', !isCompact && 'gap-1 pb-3 pt-2')}>
      <View style={tw`flex-1`}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" style={tw`absolute`} aria-hidden>
          <Circle cx={50} cy={50} r={50} fill={colors.halo} />
        </Svg>
        <StimulusPicture
          testID="stimulus-picture"
          pack={pack}
          stimulus={stimulus}
          style={tw`absolute bottom-[12%] left-[12%] right-[12%] top-[12%]`}
        />
      </View>
      <StimulusText stimulus={stimulus} isCentered />
    </View>
  );
}

function TextCardContent({ session: { pack, stimulus }, placementCue }: CardContentProps) {
  const { tw } = useTheme();
  const { isCompact, isTablet, hasCueSpace } = useDrillLayout();
  const isSingleWord = !stimulus.text.includes(' ');
  return (
    <View
      style={tw.style(
        'flex-1 justify-center',
        isCompact ? 'gap-1 px-1.5' : 'gap-4 px-2.5 py-2',
        isTablet && 'gap-6 px-10',
        isSingleWord && 'items-center',
      )}
    >
      <View style={tw`shrink flex-row ${isTablet ? 'h-48' : 'h-28'} ${isCompact ? 'mt-1.5' : ''}`}>
        <PastelTile moduleId={stimulus.moduleId} style={tw`aspect-square h-full rounded-[20px]`}>
          <StimulusPicture
            testID="stimulus-picture"
            pack={pack}
            stimulus={stimulus}
            style={tw`h-4/5 w-4/5`}
          />
        </PastelTile>
      </View>
      <StimulusText stimulus={stimulus} isCentered={isSingleWord} />
      {placementCue !== undefined && hasCueSpace && (
        <Typography
          variant={isTablet ? 'body' : 'small'}
          tone="secondary"
          isCentered={isSingleWord}
        >
          {placementCue}
        </Typography>
      )}
    </View>
  );
}

const CARD_CONTENTS = { picture: PictureCardContent, text: TextCardContent };

export function StimulusCard({
  placementCue,
  ...surfaceProps
}: CardSurfaceProps & CardContentProps) {
  const { session } = surfaceProps;
  const CardContent = CARD_CONTENTS[session.profile.card];
  const nextPictureUri = session.getFileUri(session.getStimulus(session.trialIndex + 1).imagePath);
  useEffect(() => {
    void Image.prefetch(nextPictureUri, 'memory');
  }, [nextPictureUri]);
  return (
    <CardSurface {...surfaceProps}>
      <CardContent session={session} placementCue={placementCue} />
    </CardSurface>
  );
}
