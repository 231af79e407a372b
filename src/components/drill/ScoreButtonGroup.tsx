import { memo } from 'react';
import { View } from 'react-native';

import { ScalingPressable } from '@/components/ui/ScalingPressable';
import { SCORE_STYLES, ScoreMark } from '@/components/ui/ScoreMark';
import { Typography } from '@/components/ui/Typography';
import type { ColorToken } from '@/constants/theme';
import type { Score } from '@/domain/accuracy';
import type { Trial } from '@/domain/session';
import { useTheme } from '@/hooks/useTheme';

/** Correct is the most frequent score, so it is the widest and nearest the thumb. */
const BUTTONS: { score: Score; classes: string; tone: ColorToken }[] = [
  { score: 'incorrect', classes: 'flex-3 border-error-line bg-error-fill', tone: 'error' },
  { score: 'approx', classes: 'flex-3 border-warning-line bg-warning-fill', tone: 'warning' },
  { score: 'correct', classes: 'flex-4 border-primary bg-primary', tone: 'on-primary' },
];

interface ScoreButtonGroupProps {
  /** The score of the card on show during the auto-advance delay. */
  recordedScore: Trial['score'] | undefined;
  onScore: (score: Score) => void;
}

export const ScoreButtonGroup = memo(function ScoreButtonGroup({
  recordedScore,
  onScore,
}: ScoreButtonGroupProps) {
  const { tw } = useTheme();
  return (
    <View style={tw`flex-row gap-2`}>
      {BUTTONS.map(({ score, classes, tone }) => (
        <ScalingPressable
          key={score}
          aria-label={SCORE_STYLES[score].label}
          disabled={recordedScore !== undefined && recordedScore !== score}
          onPress={() => onScore(score)}
          style={tw`h-21 items-center justify-center gap-1 rounded-[20px] border ${classes}`}
        >
          <ScoreMark score={score} size={28} tone={tone} />
          <Typography
            variant="smallStrong"
            tone={tone}
            numberOfLines={1}
            maxFontSizeMultiplier={1.15}
          >
            {SCORE_STYLES[score].label}
          </Typography>
        </ScalingPressable>
      ))}
    </View>
  );
});
