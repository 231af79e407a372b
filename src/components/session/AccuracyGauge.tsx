import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { Typography } from '@/components/ui/Typography';
import { MOTION_MS, type ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const AnimatedPath = Animated.createAnimatedComponent(Path);
/** Three quarters of a circle of radius 86 around (96, 96), open at the bottom. */
const ARC_PATH = 'M35.2 156.8A86 86 0 1 1 156.8 156.8';
const ARC_LENGTH = 1.5 * Math.PI * 86;
const STROKE = { strokeWidth: 16, strokeLinecap: 'round', fill: 'none' } as const;

interface AccuracyGaugeProps {
  fraction: number;
  tone: ColorToken;
  figure: string;
  caption: string;
}

export function AccuracyGauge({ fraction, tone, figure, caption }: AccuracyGaugeProps) {
  const { tw, colors } = useTheme();
  const sweep = useSharedValue(0);
  useEffect(() => {
    sweep.set(withTiming(Math.min(1, fraction), { duration: MOTION_MS.slow }));
  }, [fraction, sweep]);
  const sweepProps = useAnimatedProps(() => ({ strokeDashoffset: ARC_LENGTH * (1 - sweep.get()) }));

  return (
    <View style={tw`self-center`}>
      <Svg width={192} height={168} aria-hidden>
        <Path d={ARC_PATH} stroke={colors.line} {...STROKE} />
        {fraction > 0 && (
          <AnimatedPath
            d={ARC_PATH}
            stroke={colors[tone]}
            strokeDasharray={[ARC_LENGTH, ARC_LENGTH]}
            animatedProps={sweepProps}
            {...STROKE}
          />
        )}
      </Svg>
      <View style={tw`absolute inset-x-0 bottom-0 top-5 items-center justify-center`}>
        <Typography
          variant="figure"
          maxFontSizeMultiplier={1}
          style={figure.length > 3 && tw`text-[38px] leading-[50px]`}
        >
          {figure}
        </Typography>
        <Typography variant="small" tone="secondary" maxFontSizeMultiplier={1.15}>
          {caption}
        </Typography>
      </View>
    </View>
  );
}
