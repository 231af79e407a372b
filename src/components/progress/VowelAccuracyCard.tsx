import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { TitleRow } from '@/components/ui/TitleRow';
import { LIMITED_TEXT_SCALE, TextScaleLimitContext, Typography } from '@/components/ui/Typography';
import { meetsThreshold } from '@/domain/accuracy';
import type { VowelAccuracy } from '@/domain/vowel-accuracy';
import { VOWEL_CONTEXT_LABELS } from '@/domain/vowel-contexts';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

function VowelRow({ contextVowel, exampleWord, correctCount, attemptedCount }: VowelAccuracy) {
  const { tw } = useTheme();
  const counts = {
    correctCount,
    incorrectCount: attemptedCount - correctCount,
    approxCount: 0,
    heardCount: 0,
  };
  const isAtGoal = meetsThreshold(counts, useSetting('masteryThreshold'));
  return (
    <View style={tw`flex-row items-center gap-3`}>
      <Typography variant="small" style={tw`flex-1`}>
        <Typography variant="smallStrong">{VOWEL_CONTEXT_LABELS[contextVowel]}</Typography>
        {` in ${exampleWord}`}
      </Typography>
      <View style={tw`flex-1`}>
        <ProgressBar
          fraction={correctCount / attemptedCount}
          tone={isAtGoal ? 'primary' : 'below-goal'}
        />
      </View>
      <Typography
        variant="smallStrong"
        isTabular
        style={tw`min-w-14 text-right`}
      >{`${correctCount}/${attemptedCount}`}</Typography>
    </View>
  );
}

interface VowelAccuracyCardProps {
  title?: string;
  contexts: VowelAccuracy[];
  /** Without this text, the card is hidden while no context has enough trials. */
  emptyText?: string;
}

export function VowelAccuracyCard({
  title = 'By vowel',
  contexts,
  emptyText,
}: VowelAccuracyCardProps) {
  if (contexts.length === 0 && emptyText === undefined) return null;
  return (
    <Card>
      <TitleRow title={title} />
      {contexts.length === 0 && (
        <Typography variant="small" tone="secondary">
          {emptyText}
        </Typography>
      )}
      <TextScaleLimitContext value={LIMITED_TEXT_SCALE}>
        {contexts.map((context) => (
          <VowelRow key={context.contextVowel} {...context} />
        ))}
      </TextScaleLimitContext>
    </Card>
  );
}
