import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { formatDuration } from '@/domain/dates';
import { isAnswered } from '@/domain/session';
import { getRemainingMs } from '@/domain/session-reducer';
import { formatResponseCount } from '@/domain/session-wording';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

export function PauseSheet({ session }: { session: DrillSession }) {
  const { tw } = useTheme();
  const { clock } = useServices();
  const { state, plan } = session;
  const responseCount = state.trials.filter(isAnswered).length;
  const total = formatResponseCount(plan.stepId, responseCount);
  const remainingTime = formatDuration(
    Math.ceil(getRemainingMs(state, clock.getMonotonicMs()) / 1000) * 1000,
  );
  return (
    <Sheet label="Paused" onClose={session.resumeSession}>
      <View style={tw`gap-1 pb-1`}>
        <Typography variant="tabTitle" role="heading" isCentered>
          Paused
        </Typography>
        <Typography
          tone="secondary"
          isCentered
        >{`${total} so far, ${remainingTime} to go`}</Typography>
      </View>
      <View style={tw`gap-2.5`}>
        <Button label="Resume" icon="play" onPress={session.resumeSession} />
        <Button label="End session" variant="outline" onPress={session.endSession} />
      </View>
    </Sheet>
  );
}
