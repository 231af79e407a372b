import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { SCORE_STYLES } from '@/components/ui/ScoreMark';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import {
  countAttempts,
  formatAccuracy,
  meetsThreshold,
  type Score,
  type ScoreCounts,
} from '@/domain/accuracy';
import { MIN_QUALIFYING_TRIALS } from '@/domain/advancement';
import type { StepId } from '@/domain/steps';
import { useTheme } from '@/hooks/useTheme';

import { AccuracyGauge } from './AccuracyGauge';

const COUNT_TILES: { score: Score; label: string }[] = [
  { score: 'correct', label: 'Correct' },
  { score: 'approx', label: 'Approximations' },
  { score: 'incorrect', label: 'Incorrect' },
];

export function SessionResult({
  result,
}: {
  result: ScoreCounts & { stepId: StepId; thresholdPercent: number };
}) {
  const { tw } = useTheme();
  if (result.stepId === 'bombard') {
    const { heardCount } = result;
    return (
      <AccuracyGauge
        fraction={heardCount / MIN_QUALIFYING_TRIALS}
        tone="primary"
        figure={String(heardCount)}
        caption={heardCount === 1 ? 'word heard' : 'words heard'}
      />
    );
  }

  const attemptedCount = countAttempts(result);
  const tiles = COUNT_TILES.filter(
    ({ score }) => score !== 'approx' || result.stepId !== 'discrim',
  );
  return (
    <>
      <AccuracyGauge
        fraction={result.correctCount / attemptedCount}
        tone={meetsThreshold(result, result.thresholdPercent) ? 'primary' : 'below-goal'}
        figure={formatAccuracy(result)}
        caption={`${result.correctCount} of ${attemptedCount} correct`}
      />
      <View style={tw`flex-row flex-wrap gap-2`}>
        {tiles.map(({ score, label }) => (
          <Card
            key={score}
            accessible
            role="img"
            aria-label={`${label}: ${result[`${score}Count`]}`}
            style={tw`min-w-[26%] grow items-center gap-0 px-1.5 py-2.5`}
          >
            <Typography variant="title" tone={SCORE_STYLES[score].tone}>
              {result[`${score}Count`]}
            </Typography>
            <Typography
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
            >
              {label}
            </Typography>
          </Card>
        ))}
      </View>
    </>
  );
}
