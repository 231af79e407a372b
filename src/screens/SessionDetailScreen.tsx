import { View } from 'react-native';

import { ResponseRow } from '@/components/progress/ResponseRow';
import { VowelAccuracyCard } from '@/components/progress/VowelAccuracyCard';
import { SessionResult } from '@/components/session/SessionResult';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TitleRow } from '@/components/ui/TitleRow';
import { formatDuration, formatLongDate, formatStartTime } from '@/domain/dates';
import { STEPS } from '@/domain/steps';
import { summarizeVowelContexts } from '@/domain/vowel-accuracy';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useRecordingPlayback } from '@/hooks/useRecordingPlayback';
import { useRecordMutation, useSessionDetail } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import { flashSuccess } from '@/lib/flash';
import type { StackScreenProps } from '@/navigation/types';
import type { SessionDetail } from '@/services/session-history';
import { deleteSession } from '@/services/sessions';

const DELETE_CONFIRMATION = {
  title: 'Delete this session?',
  message:
    'Its scores and recordings go with it, and the levels are worked out again without it. It can’t be undone.',
  confirmLabel: 'Delete for good',
  isDestructive: true,
};

function SessionOverview({ session }: { session: SessionDetail }) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const { playingPath, togglePlayback } = useRecordingPlayback();
  const { moduleId, stepId, responses } = session;
  const deletion = useRecordMutation(async (services) => {
    await deleteSession(services, session);
    flashSuccess('Session deleted');
  });

  async function confirmDeletion(): Promise<void> {
    if (await requestConfirmation(DELETE_CONFIRMATION))
      deletion.mutate(undefined, { onSuccess: () => navigation.goBack() });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={`${moduleId} · ${STEPS[stepId].label}`}
          subtitle={`${session.studentName} · ${formatLongDate(session)}`}
          info={{
            pageId: 'sessionDetail',
            moduleId,
            audience: session.isSelfScored ? 'self' : undefined,
          }}
        />
      }
      footer={
        <Button
          label="Delete session"
          icon="trash-outline"
          variant="plainDanger"
          size="small"
          isBusy={deletion.isPending}
          onPress={() => void confirmDeletion()}
        />
      }
    >
      <ScreenList
        data={responses}
        keyExtractor={({ trialIndex }) => String(trialIndex)}
        extraData={playingPath}
        renderItem={({ item }) => (
          <ResponseRow
            response={item}
            isPlaying={playingPath !== null && item.recordingPath === playingPath}
            onTogglePlayback={togglePlayback}
          />
        )}
        ListHeaderComponent={
          <View style={tw`gap-3.5 pb-1`}>
            <SessionResult result={session} />
            <View style={tw`flex-row flex-wrap justify-center gap-2`}>
              <Badge label={formatStartTime(session)} icon="time-outline" />
              <Badge label={`${formatDuration(session.activeMs)} long`} icon="timer-outline" />
              {stepId !== 'bombard' && (
                <Badge label={`Goal ${session.thresholdPercent}%`} icon="flag-outline" />
              )}
              {session.isSelfScored && <Badge label="Self-scored" icon="person-outline" />}
            </View>
            <VowelAccuracyCard contexts={summarizeVowelContexts(responses)} />
            <TitleRow title={stepId === 'bombard' ? 'Words heard' : 'Every try'} />
          </View>
        }
      />
    </Screen>
  );
}

export function SessionDetailScreen({ route }: StackScreenProps<'SessionDetail'>) {
  const sessionQuery = useSessionDetail(route.params.sessionId);
  if (!sessionQuery.data)
    return (
      <PlaceholderScreen
        title="Session"
        info={{ pageId: 'sessionDetail' }}
        queries={[sessionQuery]}
      />
    );
  return <SessionOverview session={sessionQuery.data} />;
}
