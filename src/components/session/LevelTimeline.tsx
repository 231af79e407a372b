import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { ScaleTransition } from '@/components/ui/ScaleTransition';
import { Typography } from '@/components/ui/Typography';
import type { ColorToken } from '@/constants/theme';
import { STEP_DESCRIPTIONS } from '@/constants/wording';
import {
  getRequiredSessionCount,
  MIN_QUALIFYING_TRIALS,
  type LevelProgress,
  type StepState,
} from '@/domain/advancement';
import { EXPECTED_COUNTS } from '@/domain/pack';
import { getItemNoun } from '@/domain/session-wording';
import { isStepAfter, STEP_IDS, STEPS, type Level, type StepId } from '@/domain/steps';
import { formatCount } from '@/domain/text';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

const LEVEL_ICONS: Record<Level, IconName> = {
  bombard: 'headset-outline',
  discrim: 'ear-outline',
  isolation: 'mic-outline',
  word: 'chatbubble-outline',
  phrase: 'chatbubbles-outline',
  sentence: 'reader-outline',
};

/** `open` is every step of Quick practice, which has no levels. */
type MarkerState = StepState | 'open';

const MARKERS: Record<
  MarkerState,
  { classes: string; tone: ColorToken; icon?: IconName; label?: string }
> = {
  mastered: { classes: 'bg-primary', tone: 'on-primary', icon: 'checkmark', label: 'mastered' },
  active: {
    classes: 'border-4 border-success-line bg-primary',
    tone: 'on-primary',
    label: 'recommended',
  },
  skipped: {
    classes: 'bg-muted',
    tone: 'secondary',
    icon: 'play-skip-forward-outline',
    label: 'skipped',
  },
  locked: { classes: 'border border-dashed border-control', tone: 'secondary', label: 'not yet' },
  open: { classes: 'border border-success-line bg-success-fill', tone: 'success' },
};

function describeStep(stepId: StepId): string {
  const description = STEP_DESCRIPTIONS[stepId];
  if (!isStepAfter(stepId, 'isolation')) return description;
  return `${description} · ${formatCount(EXPECTED_COUNTS[stepId], getItemNoun(stepId))}`;
}

function ActiveStepCard({ stepId, qualifyingCount }: { stepId: StepId; qualifyingCount: number }) {
  const { tw } = useTheme();
  const thresholdPercent = useSetting('masteryThreshold');
  const requiredCount = getRequiredSessionCount(stepId);
  return (
    <Card style={tw`mb-3 flex-1 gap-2 border-2 border-success-line p-3.5`}>
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
        <Typography variant="cardTitle" maxFontSizeMultiplier={1.5}>
          {STEPS[stepId].label}
        </Typography>
        <Badge label="Recommended" variant="success" />
      </View>
      <Typography variant="small" tone="secondary">
        {describeStep(stepId)}
      </Typography>
      <ProgressBar fraction={qualifyingCount / requiredCount} />
      <View style={tw`flex-row flex-wrap items-center justify-between gap-x-2`}>
        <Typography variant="small" tone="secondary" style={tw`shrink`}>
          {stepId === 'bombard'
            ? `Hear ${MIN_QUALIFYING_TRIALS} words`
            : `${qualifyingCount} of ${requiredCount} sessions at ${thresholdPercent}%`}
        </Typography>
        <View style={tw`flex-row items-center`}>
          <Typography variant="smallStrong" tone="success">
            Start
          </Typography>
          <Icon name="chevron-forward" size={16} tone="success" />
        </View>
      </View>
    </Card>
  );
}

interface LevelTimelineProps {
  /** Undefined for Quick practice. */
  progress: LevelProgress | undefined;
  onSelect: (stepId: StepId) => void;
}

export function LevelTimeline({ progress, onSelect }: LevelTimelineProps) {
  const { tw } = useTheme();
  return (
    <View>
      {STEP_IDS.map((stepId) => {
        const state = progress?.states[stepId] ?? 'open';
        const { classes, tone, icon, label } = MARKERS[state];
        return (
          <PressableSurface
            key={stepId}
            aria-label={[STEPS[stepId].label, label].filter(Boolean).join(', ')}
            onPress={() => onSelect(stepId)}
            style={tw`min-h-16 flex-row gap-3.5`}
          >
            <View style={tw`items-center`}>
              <ScaleTransition
                initialScale={state === 'active' ? 0.5 : 1}
                style={tw`h-11 w-11 items-center justify-center rounded-full ${classes}`}
              >
                <Icon name={icon ?? LEVEL_ICONS[STEPS[stepId].level]} size={20} tone={tone} />
              </ScaleTransition>
              {stepId !== STEP_IDS.at(-1) && (
                <View style={tw`w-1 flex-1 ${state === 'mastered' ? 'bg-primary' : 'bg-line'}`} />
              )}
            </View>
            {progress && state === 'active' ? (
              <ActiveStepCard stepId={stepId} qualifyingCount={progress.qualifyingCounts[stepId]} />
            ) : (
              <View style={tw`flex-1 flex-row items-center gap-2 self-start pb-3`}>
                <View style={tw`flex-1`}>
                  <Typography variant="bodyStrong" maxFontSizeMultiplier={1.6}>
                    {STEPS[stepId].label}
                  </Typography>
                  <Typography variant="small" tone="secondary">
                    {state === 'skipped'
                      ? `Skipped · ${STEP_DESCRIPTIONS[stepId]}`
                      : describeStep(stepId)}
                  </Typography>
                </View>
                <Icon name="chevron-forward" size={18} tone="secondary" />
              </View>
            )}
          </PressableSurface>
        );
      })}
    </View>
  );
}
