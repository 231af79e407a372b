import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ScaleTransition } from '@/components/ui/ScaleTransition';
import { Typography } from '@/components/ui/Typography';
import { calculateAccuracy, countAttempts, formatAccuracy } from '@/domain/accuracy';
import { formatShortDate } from '@/domain/dates';
import type { SavedSession } from '@/domain/session';
import { formatCount, formatNumber } from '@/domain/text';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useVowelAccuracy } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';

import { AccuracyChart } from './AccuracyChart';
import { VowelAccuracyCard } from './VowelAccuracyCard';

const PAGE_SIZE = 30;

function TrendBadge({
  firstSession,
  session,
}: {
  firstSession: SavedSession;
  session: SavedSession;
}) {
  const change = (calculateAccuracy(session) ?? 0) - (calculateAccuracy(firstSession) ?? 0);
  if (change === 0) return null;
  return change > 0 ? (
    <Badge label={`up from ${formatAccuracy(firstSession)}`} icon="trending-up" variant="success" />
  ) : (
    <Badge
      label={`down from ${formatAccuracy(firstSession)}`}
      icon="trending-down"
      variant="warning"
    />
  );
}

export function ListeningTotals({ sessions }: { sessions: SavedSession[] }) {
  const { tw } = useTheme();
  const heardCount = sessions.reduce((sum, session) => sum + session.heardCount, 0);
  return (
    <Card style={tw`items-center gap-0 py-6`}>
      <Typography variant="figure">{formatNumber(heardCount)}</Typography>
      <Typography
        isCentered
      >{`${heardCount === 1 ? 'word' : 'words'} heard in ${formatCount(sessions.length, 'session')}`}</Typography>
      <Typography variant="small" tone="secondary" isCentered style={tw`mt-2`}>
        Bombardment is listening only, so it has no accuracy.
      </Typography>
    </Card>
  );
}

/** The chart and vowel contexts of one scored step. `sessions` is oldest first. */
export function StepTrend({ sessions, actions }: { sessions: SavedSession[]; actions: ReactNode }) {
  const { tw } = useTheme();
  const nowMs = useCurrentHour();
  const thresholdPercent = useSetting('masteryThreshold');
  const [pageIndex, setPageIndex] = useState(0);
  const [selectedSessionId, setSelectedSessionId] = useState<string | null>(null);

  const endIndex = sessions.length - pageIndex * PAGE_SIZE;
  const startIndex = Math.max(0, endIndex - PAGE_SIZE);
  const pageSessions = sessions.slice(startIndex, endIndex);
  const { data: vowelContexts = [] } = useVowelAccuracy(pageSessions.map(({ id }) => id));
  const session = pageSessions.find(({ id }) => id === selectedSessionId) ?? pageSessions.at(-1);
  const [firstSession] = sessions;
  if (!session || !firstSession) return null;

  const sessionName = session === sessions.at(-1) ? 'latest' : formatShortDate(session, nowMs);
  return (
    <>
      <Card>
        <View style={tw`flex-row flex-wrap items-center justify-between gap-2`}>
          <View style={tw`shrink`}>
            <Typography variant="tabTitle">{formatAccuracy(session)}</Typography>
            <Typography
              variant="small"
              tone="secondary"
            >{`${session.correctCount} of ${countAttempts(session)} · ${sessionName}`}</Typography>
          </View>
          <TrendBadge firstSession={firstSession} session={session} />
        </View>
        <ScaleTransition transitionKey={pageIndex} initialScale={0.97}>
          <AccuracyChart
            sessions={pageSessions}
            thresholdPercent={thresholdPercent}
            selectedSessionId={session.id}
            onSelect={setSelectedSessionId}
          />
        </ScaleTransition>
        {sessions.length > PAGE_SIZE && (
          <View style={tw`flex-row items-center gap-2`}>
            <IconButton
              icon="chevron-back"
              label="Earlier sessions"
              isDisabled={startIndex === 0}
              onPress={() => setPageIndex(pageIndex + 1)}
            />
            <Typography
              variant="small"
              tone="secondary"
              isCentered
              style={tw`flex-1`}
            >{`Sessions ${startIndex + 1} to ${endIndex} of ${sessions.length}`}</Typography>
            <IconButton
              icon="chevron-forward"
              label="Later sessions"
              isDisabled={pageIndex === 0}
              onPress={() => setPageIndex(pageIndex - 1)}
            />
          </View>
        )}
      </Card>
      {actions}
      <VowelAccuracyCard contexts={vowelContexts} />
    </>
  );
}
