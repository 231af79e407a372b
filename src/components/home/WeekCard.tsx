import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { subWeeks } from 'date-fns/subWeeks';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { TitleRow } from '@/components/ui/TitleRow';
import { Typography } from '@/components/ui/Typography';
import { groupByWeekday } from '@/domain/caseload';
import { sumActiveMinutes } from '@/domain/dates';
import { formatCount } from '@/domain/text';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useSessionsSince } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';

export function WeekCard({ studentId }: { studentId: string }) {
  const { tw } = useTheme();
  const nowMs = useCurrentHour();
  // Two weeks cover this calendar week in any time zone.
  const { data: recentSessions = [] } = useSessionsSince(studentId, subWeeks(nowMs, 2).getTime());
  const weekdays = groupByWeekday(recentSessions, nowMs);
  const weekSessions = weekdays.flatMap(({ sessions }) => sessions);
  return (
    <Card>
      <TitleRow
        title="This week"
        detail={`${formatCount(weekSessions.length, 'session')} · ${sumActiveMinutes(weekSessions)} min`}
      />
      <View style={tw`flex-row gap-1.5`}>
        {weekdays.map(({ day, sessions }) => (
          <View
            key={day.getDay()}
            accessible
            role="img"
            aria-label={`${format(day, 'EEEE')}: ${formatCount(sessions.length, 'session')}`}
            style={tw`flex-1 items-center gap-1`}
          >
            <View
              style={tw.style(
                'aspect-square w-full max-w-10 items-center justify-center rounded-full',
                sessions.length > 0 ? 'bg-primary' : 'bg-muted',
                isSameDay(day, nowMs) && 'border-2 border-primary',
              )}
            >
              {sessions.length > 0 && <Icon name="checkmark" size={18} tone="on-primary" />}
            </View>
            <Typography variant="caption" tone="secondary">
              {format(day, 'EEEEE')}
            </Typography>
          </View>
        ))}
      </View>
    </Card>
  );
}
