import { View } from 'react-native';

import { Badge, type BadgeProps } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { LIMITED_TEXT_SCALE, TextScaleLimitContext, Typography } from '@/components/ui/Typography';
import { calculateAccuracy, formatAccuracy, meetsThreshold } from '@/domain/accuracy';
import type { StepState } from '@/domain/advancement';
import { CONVERSATION_ADVICE, describeNextGoal } from '@/domain/recommendation';
import { formatActiveStep, type Learner } from '@/domain/session-wording';
import type { StepId } from '@/domain/steps';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { ModuleHistory } from '@/services/level-progress';

export const STATE_BADGES: Record<StepState, BadgeProps> = {
  mastered: { label: 'Mastered', variant: 'success' },
  active: { label: 'Active', variant: 'warning' },
  skipped: { label: 'Skipped', variant: 'muted' },
  locked: { label: 'Not yet', variant: 'muted' },
};

const POSITION_ROWS: { stepId: StepId; label: string }[] = [
  { stepId: 'wordInitial', label: 'Initial' },
  { stepId: 'wordMedial', label: 'Medial' },
  { stepId: 'wordFinal', label: 'Final' },
];

function PositionRow({
  stepId,
  label,
  history,
}: {
  stepId: StepId;
  label: string;
  history: ModuleHistory;
}) {
  const { tw } = useTheme();
  const latestSession = history.sessions.filter((session) => session.stepId === stepId).at(-1);
  const isBelowGoal =
    latestSession && !meetsThreshold(latestSession, latestSession.thresholdPercent);
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <Typography variant="small" style={tw`w-14`}>
        {label}
      </Typography>
      <View style={tw`flex-1`}>
        <ProgressBar
          fraction={(latestSession ? (calculateAccuracy(latestSession) ?? 0) : 0) / 100}
          tone={isBelowGoal ? 'below-goal' : 'primary'}
        />
      </View>
      <Typography variant="smallStrong" isTabular style={tw`min-w-12 text-right`}>
        {latestSession ? formatAccuracy(latestSession) : '–'}
      </Typography>
      <View style={tw`min-w-20 items-end`}>
        <Badge {...STATE_BADGES[history.progress.states[stepId]]} />
      </View>
    </View>
  );
}

interface LevelCardProps {
  history: ModuleHistory;
  learner: Learner;
  onChangeLevel: () => void;
}

export function LevelCard({ history, learner, onChangeLevel }: LevelCardProps) {
  const { tw } = useTheme();
  const thresholdPercent = useSetting('masteryThreshold');
  const { progress } = history;
  const { activeStepId } = progress;
  return (
    <Card style={tw`gap-2`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
        <View style={tw`shrink`}>
          <Typography variant="overline" tone="secondary">
            {activeStepId === null ? 'Level' : 'Recommended level'}
          </Typography>
          <Typography variant="title" role="heading">
            {formatActiveStep(activeStepId)}
          </Typography>
        </View>
        <PressableSurface
          aria-label="Change level"
          onPress={onChangeLevel}
          style={tw`min-h-12 justify-center`}
        >
          <Typography variant="smallStrong" tone="success">
            Change
          </Typography>
        </PressableSurface>
      </View>
      <Typography variant="small" tone="secondary">
        {activeStepId === null
          ? CONVERSATION_ADVICE
          : describeNextGoal(progress, activeStepId, thresholdPercent, learner)}
      </Typography>
      <View style={tw`mt-1 gap-2.5 border-t border-line pt-3`}>
        <TextScaleLimitContext value={LIMITED_TEXT_SCALE}>
          {POSITION_ROWS.map((row) => (
            <PositionRow key={row.stepId} {...row} history={history} />
          ))}
        </TextScaleLimitContext>
      </View>
    </Card>
  );
}
