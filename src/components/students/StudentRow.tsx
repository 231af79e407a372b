import { memo, type ComponentType } from 'react';
import { View } from 'react-native';

import { LetterTile } from '@/components/modules/PastelTile';
import { useQuickStart } from '@/components/session/QuickStartProvider';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { formatRelativeDate } from '@/domain/dates';
import { formatActiveStep, formatSessionResult } from '@/domain/session-wording';
import { getInitials } from '@/domain/student';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';
import { useTheme } from '@/hooks/useTheme';
import type { CaseloadEntry } from '@/services/caseload';

import { AccuracyRing } from './AccuracyRing';

const RING_MIN_WIDTH = 360;
const AVATAR_MIN_WIDTH = 260;

interface StudentRowProps {
  entry: CaseloadEntry;
  showsAccuracy?: boolean;
  /** A component, because an element would be a new prop on each render of the list. */
  ActionButton: ComponentType<{ student: CaseloadEntry }>;
}

export const StudentRow = memo(function StudentRow({
  entry,
  showsAccuracy = false,
  ActionButton,
}: StudentRowProps) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const nowMs = useCurrentHour();
  const effectiveWidth = useEffectiveWidth();
  const { name, lastSession } = entry;
  const level = `${entry.activeModuleId} · ${formatActiveStep(entry.activeStepId)}`;
  const lastDate = lastSession ? formatRelativeDate(lastSession, nowMs) : 'No sessions yet';
  const ringSession = showsAccuracy && effectiveWidth >= RING_MIN_WIDTH ? lastSession : null;

  return (
    <Card style={tw`mb-2.5 flex-row items-center gap-0 p-0 pr-3`}>
      <PressableSurface
        aria-label={[name, level, lastDate, ringSession && formatSessionResult(ringSession)]
          .filter(Boolean)
          .join(', ')}
        onPress={() => navigation.navigate('StudentDetail', { studentId: entry.id })}
        style={tw`flex-1 flex-row items-center gap-3 p-3`}
      >
        {effectiveWidth >= AVATAR_MIN_WIDTH && (
          <LetterTile moduleId={entry.activeModuleId} size={48} initials={getInitials(name)} />
        )}
        <View style={tw`flex-1`}>
          <View style={tw`flex-row flex-wrap items-center gap-x-1.5`}>
            <Typography variant="bodyStrong" numberOfLines={2} style={tw`shrink`}>
              {name}
            </Typography>
            {entry.ageGroup === 'adult' && <Badge label={entry.isSelf ? 'Me' : 'Adult'} />}
          </View>
          <Typography variant="small" tone="secondary" maxFontSizeMultiplier={1.8}>
            {level}
          </Typography>
          <Typography variant="caption" tone="secondary">
            {lastDate}
          </Typography>
        </View>
        {ringSession && <AccuracyRing session={ringSession} size="small" />}
      </PressableSurface>
      <ActionButton student={entry} />
    </Card>
  );
});

export function QuickStartButton({ student }: { student: CaseloadEntry }) {
  const label = student.isSelf ? 'Start my practice' : `Start a session with ${student.name}`;
  return (
    <IconButton icon="play" label={label} variant="success" onPress={useQuickStart(student)} />
  );
}
