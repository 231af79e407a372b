import { View } from 'react-native';

import { Picture } from '@/components/ui/Picture';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ScaleTransition } from '@/components/ui/ScaleTransition';
import { ScalingPressable } from '@/components/ui/ScalingPressable';
import { ScoreMark } from '@/components/ui/ScoreMark';
import { Typography } from '@/components/ui/Typography';
import { IMAGES } from '@/constants/images';
import type { ColorToken } from '@/constants/theme';
import { countAttempts, countScores } from '@/domain/accuracy';
import type { Trial } from '@/domain/session';
import { useDiscriminationDrill } from '@/hooks/drill/useDiscriminationDrill';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { ControlDisc } from './ControlDisc';
import { RewardRow } from './RewardRow';
import { StimulusCard } from './StimulusCard';

const FEEDBACK: Partial<Record<Trial['score'], { text: string; tone: ColorToken }>> = {
  correct: { text: 'You heard it!', tone: 'success' },
  incorrect: { text: 'Listen to both ways', tone: 'warning' },
  skipped: { text: 'Skipping this one', tone: 'secondary' },
};

const ANSWERS = [
  { label: 'Not correct', isJudgedCorrect: false, picture: IMAGES.thumbsDown, mark: 'incorrect' },
  { label: 'Correct', isJudgedCorrect: true, picture: IMAGES.thumbsUp, mark: 'correct' },
] as const;

export function DiscriminationDrill({ session }: { session: DrillSession }) {
  const { tw } = useTheme();
  const { isCompact } = useDrillLayout();
  const drill = useDiscriminationDrill(session);
  const { hasRewards } = session.profile;
  const answeredCount = countAttempts(countScores(session.state.trials));
  const feedback = drill.outcome === null ? undefined : FEEDBACK[drill.outcome];
  const isAnswered = drill.outcome === 'correct' || drill.outcome === 'incorrect';
  const revealedKey = isAnswered ? !session.stimulus.isErrorVariant : null;
  useAnnouncement(feedback?.text ?? null);

  return (
    <>
      <StimulusCard
        session={session}
        audio={drill.audio}
        topicLabel={null}
        counterLabel={`${answeredCount} answered`}
      />
      {hasRewards && <RewardRow attemptedCount={answeredCount} />}
      <View style={tw`flex-row items-center gap-3`}>
        <View style={tw`flex-1 items-start`}>
          <ScaleTransition transitionKey={feedback?.text} initialScale={0.9}>
            <Typography variant={isCompact ? 'cardTitle' : 'title'} tone={feedback?.tone}>
              {feedback?.text ?? 'Was it said the right way?'}
            </Typography>
          </ScaleTransition>
        </View>
        <PressableSurface
          aria-label="Listen again"
          disabled={!session.isAwaitingResponse}
          onPress={drill.replayClip}
        >
          <ControlDisc icon="volume-high" variant="outlined" size={56} />
        </PressableSurface>
      </View>
      <View style={tw`flex-row gap-3 pb-3`}>
        {ANSWERS.map(({ label, isJudgedCorrect, picture, mark }) => (
          <ScalingPressable
            key={label}
            aria-label={label}
            disabled={!drill.canAnswer}
            onPress={() => drill.submitAnswer(isJudgedCorrect)}
            style={tw.style(
              'flex-1 items-center justify-center gap-1.5 rounded-[20px] border-2',
              isCompact ? 'h-24' : 'h-32',
              isJudgedCorrect === revealedKey
                ? 'border-primary bg-success-fill opacity-100'
                : 'border-line bg-card',
            )}
          >
            {hasRewards ? (
              <Picture source={picture} size={isCompact ? 40 : 52} />
            ) : (
              <ScoreMark score={mark} size={32} />
            )}
            <Typography variant="cardTitle">{label}</Typography>
          </ScalingPressable>
        ))}
      </View>
    </>
  );
}
