import { memo, useEffect, useState } from 'react';
import { View } from 'react-native';

import { InfoButton } from '@/components/info/InfoButton';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { formatDuration } from '@/domain/dates';
import type { SessionPlan } from '@/domain/session';
import { getRemainingMs } from '@/domain/session-reducer';
import { STEPS } from '@/domain/steps';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { SessionStore } from '@/store/session-store';

const TICK_INTERVAL_MS = 250;

function useRemainingSeconds(store: SessionStore): number {
  const { clock } = useServices();
  const [readRemainingSeconds] = useState(
    () => () => Math.ceil(getRemainingMs(store.getState(), clock.getMonotonicMs()) / 1000),
  );
  const [remainingSeconds, setRemainingSeconds] = useState(readRemainingSeconds);
  useEffect(() => {
    const intervalId = setInterval(
      () => setRemainingSeconds(readRemainingSeconds()),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, [readRemainingSeconds]);
  return remainingSeconds;
}

interface SessionToolbarProps {
  store: SessionStore;
  plan: SessionPlan;
  onPause: () => void;
}

export const SessionToolbar = memo(function SessionToolbar({
  store,
  plan,
  onPause,
}: SessionToolbarProps) {
  const { tw } = useTheme();
  const { student, stepId, moduleId, audience, plannedMinutes } = plan;
  const remainingSeconds = useRemainingSeconds(store);
  const isTimeUp = remainingSeconds === 0;
  useAnnouncement(isTimeUp ? 'Time is up. Finish this last one.' : null);

  return (
    <View style={tw`flex-row items-center gap-3`}>
      <IconButton icon="pause" label="Pause" onPress={onPause} />
      <View style={tw`flex-1 gap-1.5`}>
        <View style={tw`flex-row items-end gap-2`}>
          <View style={tw`flex-1 flex-row flex-wrap gap-x-1.5`}>
            <Typography variant="smallStrong" numberOfLines={1} style={tw`max-w-full`}>
              {student?.name ?? 'Quick practice'}
            </Typography>
            <Typography variant="small" tone="secondary" numberOfLines={1}>
              {STEPS[stepId].label}
            </Typography>
          </View>
          <Typography
            variant="smallStrong"
            tone={isTimeUp ? 'warning' : 'ink'}
            role="timer"
            isTabular
          >
            {isTimeUp ? 'Last one' : formatDuration(remainingSeconds * 1000)}
          </Typography>
        </View>
        <ProgressBar fraction={1 - remainingSeconds / (plannedMinutes * 60)} />
      </View>
      <InfoButton pageId={STEPS[stepId].level} moduleId={moduleId} audience={audience} />
    </View>
  );
});
