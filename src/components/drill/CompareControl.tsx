import { View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { formatDuration } from '@/domain/dates';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { ProductionDrillState } from '@/hooks/drill/useProductionDrill';
import { useTheme } from '@/hooks/useTheme';

import { ControlDisc } from './ControlDisc';

const STAGES = {
  record: {
    title: 'Record yourself',
    subtitle: 'Then compare with the model',
    icon: 'mic',
    variant: 'filled',
  },
  stop: { title: 'Stop recording', subtitle: 'Say it now', icon: 'stop', variant: 'recording' },
  compare: {
    title: 'Compare',
    subtitle: 'The model, then you',
    icon: 'swap-horizontal',
    variant: 'filled',
  },
} as const;

function getStage({ recorder, take }: ProductionDrillState): keyof typeof STAGES {
  if (recorder.isRecording) return 'stop';
  return take === null ? 'record' : 'compare';
}

/** The main control of an adult practicing alone: record, stop and compare in one position. */
export function CompareControl({ drill }: { drill: ProductionDrillState }) {
  const { tw } = useTheme();
  const { isCompact } = useDrillLayout();
  const stage = getStage(drill);
  const { title, subtitle, icon, variant } = STAGES[stage];
  return (
    <PressableSurface
      aria-label={title}
      onPress={stage === 'compare' ? drill.compareTake : drill.recorder.toggleRecording}
      style={tw`flex-row items-center gap-3 rounded-2xl border border-line bg-card ${isCompact ? 'min-h-12 px-2' : 'p-3.5'}`}
    >
      <ControlDisc icon={icon} variant={variant} size={isCompact ? 34 : 44} />
      <View style={tw`flex-1`}>
        <Typography variant="bodyStrong" numberOfLines={1}>
          {title}
        </Typography>
        {!isCompact && (
          <Typography variant="small" tone="secondary" numberOfLines={1}>
            {subtitle}
          </Typography>
        )}
      </View>
      {stage === 'compare' && drill.take && (
        <Typography variant="small" tone="secondary" isTabular style={tw`pr-1`}>
          {formatDuration(Math.max(1000, drill.take.durationMs))}
        </Typography>
      )}
    </PressableSurface>
  );
}
