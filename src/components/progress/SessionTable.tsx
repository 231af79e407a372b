import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography, type TypographyProps } from '@/components/ui/Typography';
import { formatAccuracy, meetsThreshold } from '@/domain/accuracy';
import { formatShortDate } from '@/domain/dates';
import type { SavedSession } from '@/domain/session';
import { formatScoreFraction, formatSessionResult } from '@/domain/session-wording';
import { STEPS } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useTheme } from '@/hooks/useTheme';

/** The screen width at which unscaled text fills the four columns. */
const TABLE_BASE_WIDTH = 320;

const COLUMN_CLASSES = {
  date: 'flex-3',
  level: 'flex-6',
  fraction: 'flex-4 text-right',
  accuracy: 'flex-3 text-right',
};

function Cell({ column, ...textProps }: TypographyProps & { column: keyof typeof COLUMN_CLASSES }) {
  const { tw } = useTheme();
  const cellScaleLimit = useWindowDimensions().width / TABLE_BASE_WIDTH;
  return (
    <Typography
      variant="small"
      maxFontSizeMultiplier={cellScaleLimit}
      {...textProps}
      style={tw`${COLUMN_CLASSES[column]}`}
    />
  );
}

export function SessionTableHeader() {
  const { tw } = useTheme();
  const heading = { variant: 'overline', tone: 'secondary', maxFontSizeMultiplier: 1 } as const;
  return (
    <View aria-hidden style={tw`flex-row gap-1 pr-5 pt-2`}>
      <Cell column="date" {...heading}>
        Date
      </Cell>
      <Cell column="level" {...heading}>
        Level
      </Cell>
      <Cell column="fraction" {...heading} numberOfLines={1}>
        Score
      </Cell>
      <Cell column="accuracy" {...heading}>
        %
      </Cell>
    </View>
  );
}

export const SessionTableRow = memo(function SessionTableRow({
  session,
}: {
  session: SavedSession;
}) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const date = formatShortDate(session, useCurrentHour());
  const { label } = STEPS[session.stepId];
  const isAtGoal =
    session.stepId !== 'bombard' && meetsThreshold(session, session.thresholdPercent);
  return (
    <PressableSurface
      aria-label={`${date}, ${label}, ${formatSessionResult(session)}`}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
      style={tw`min-h-12 flex-row items-center gap-1 border-b border-muted py-1.5`}
    >
      <Cell column="date">{date}</Cell>
      <Cell
        column="level"
        tone="secondary"
        numberOfLines={session.stepId.startsWith('word') ? 2 : 1}
      >
        {label}
      </Cell>
      <Cell column="fraction" isTabular>
        {formatScoreFraction(session)}
      </Cell>
      <Cell
        column="accuracy"
        variant="smallStrong"
        tone={isAtGoal ? 'success' : 'ink'}
        maxFontSizeMultiplier={1}
        isTabular
      >
        {formatAccuracy(session)}
      </Cell>
      <Icon name="chevron-forward" size={16} tone="secondary" />
    </PressableSurface>
  );
});
