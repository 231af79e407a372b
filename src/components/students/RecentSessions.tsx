import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { TitleRow } from '@/components/ui/TitleRow';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import { formatRelativeDate } from '@/domain/dates';
import type { SavedSession } from '@/domain/session';
import { formatSessionResult } from '@/domain/session-wording';
import { STEPS } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useTheme } from '@/hooks/useTheme';

import { AccuracyRing } from './AccuracyRing';

const SESSION_COUNT = 3;

export function RecentSessions({ sessions }: { sessions: SavedSession[] }) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const nowMs = useCurrentHour();
  return (
    <View style={tw`gap-2.5`}>
      <TitleRow title={`Last ${SESSION_COUNT} sessions`} />
      {sessions.length === 0 ? (
        <Card variant="cream">
          <Typography variant="small" tone="secondary" isCentered>
            Results show here after the first saved session.
          </Typography>
        </Card>
      ) : (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {sessions.slice(-SESSION_COUNT).map((session) => {
            const date = formatRelativeDate(session, nowMs);
            const { label } = STEPS[session.stepId];
            return (
              <PressableSurface
                key={session.id}
                aria-label={`${label}, ${date}, ${formatSessionResult(session)}`}
                onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
                style={tw`min-w-[30%] grow items-center gap-0.5 rounded-2xl border border-line bg-card px-0.5 py-3`}
              >
                <AccuracyRing session={session} size="large" />
                <Typography
                  variant="captionStrong"
                  maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
                  style={tw`mt-1.5`}
                >
                  {label}
                </Typography>
                <Typography
                  variant="caption"
                  tone="secondary"
                  maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
                >
                  {date}
                </Typography>
              </PressableSurface>
            );
          })}
          {Array.from({ length: Math.max(0, SESSION_COUNT - sessions.length) }, (_, index) => (
            <View
              key={index}
              style={tw`min-w-[30%] grow rounded-2xl border border-dashed border-line`}
            />
          ))}
        </View>
      )}
    </View>
  );
}
