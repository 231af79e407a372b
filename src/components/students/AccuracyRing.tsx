import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import {
  calculateAccuracy,
  formatAccuracy,
  meetsThreshold,
  type ScoreCounts,
} from '@/domain/accuracy';
import { useTheme } from '@/hooks/useTheme';

const SIZES = {
  small: { diameter: 52, strokeWidth: 4, textVariant: 'captionStrong' },
  large: { diameter: 64, strokeWidth: 5, textVariant: 'smallStrong' },
} as const;

interface AccuracyRingProps {
  session: ScoreCounts & { thresholdPercent: number };
  size: keyof typeof SIZES;
}

/** Bombardment has no accuracy, so its ring shows the words heard. */
export function AccuracyRing({ session, size }: AccuracyRingProps) {
  const { tw, colors } = useTheme();
  const { diameter, strokeWidth, textVariant } = SIZES[size];
  const accuracy = calculateAccuracy(session);
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[tw`items-center justify-center`, { width: diameter, height: diameter }]}>
      <Svg width={diameter} height={diameter} style={tw`absolute`} aria-hidden>
        <Circle {...circle} stroke={colors.line} />
        {accuracy !== null && accuracy > 0 && (
          <Circle
            {...circle}
            stroke={
              colors[meetsThreshold(session, session.thresholdPercent) ? 'primary' : 'below-goal']
            }
            strokeDasharray={[(circumference * accuracy) / 100, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      {accuracy === null && <Icon name="headset-outline" size={14} tone="secondary" />}
      <Typography variant={textVariant} maxFontSizeMultiplier={1}>
        {accuracy === null ? session.heardCount : formatAccuracy(session)}
      </Typography>
    </View>
  );
}
