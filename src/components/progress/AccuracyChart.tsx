import { Pressable, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, LinearGradient, Stop } from 'react-native-svg';
import { VictoryArea, VictoryAxis, VictoryLine, VictoryScatter } from 'victory-native';

import { MAX_COLUMN_WIDTH } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import { FONT_FAMILIES } from '@/constants/theme';
import { calculateAccuracy } from '@/domain/accuracy';
import { formatShortDate } from '@/domain/dates';
import type { SavedSession } from '@/domain/session';
import { formatSessionResult } from '@/domain/session-wording';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 168;
const PADDING = { top: 10, bottom: 8, left: 32, right: 4 };
/** The page gutter and the card's padding and border, on both sides. */
const CARD_INSET = 74;
const DENSE_POINT_COUNT = 15;
const GOAL_LABEL_HEIGHT = 17;

function getGoalLabelTop(thresholdPercent: number): number {
  const plotHeight = HEIGHT - PADDING.top - PADDING.bottom;
  return PADDING.top + plotHeight * (1 - thresholdPercent / 100) - GOAL_LABEL_HEIGHT;
}

interface AccuracyChartProps {
  /** Oldest first, and not empty: an empty series crashes on Android. */
  sessions: SavedSession[];
  thresholdPercent: number;
  selectedSessionId: string;
  onSelect: (sessionId: string) => void;
}

export function AccuracyChart({
  sessions,
  thresholdPercent,
  selectedSessionId,
  onSelect,
}: AccuracyChartProps) {
  const { tw, colors } = useTheme();
  const nowMs = useCurrentHour();
  const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) - CARD_INSET;

  const points = sessions.map((session, index) => ({ x: index, y: calculateAccuracy(session) }));
  const selectedPoints = points.filter(({ x }) => sessions[x]?.id === selectedSessionId);
  const xDomain: [number, number] = [-0.5, sessions.length - 0.5];
  const yDomain: [number, number] = [0, 100];
  const frame = {
    standalone: false,
    width,
    height: HEIGHT,
    padding: PADDING,
    domain: { x: xDomain, y: yDomain },
  };
  const pointSize = sessions.length > DENSE_POINT_COUNT ? 2.5 : 4.5;
  const edgeSessions = sessions.filter((_, index) => index === 0 || index === sessions.length - 1);

  return (
    <View>
      <View aria-hidden style={{ pointerEvents: 'none' }}>
        <Svg width={width} height={HEIGHT}>
          <Defs>
            <LinearGradient id="accuracy-fill" x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={colors.success} stopOpacity={0.22} />
              <Stop offset={1} stopColor={colors.success} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <VictoryAxis
            {...frame}
            dependentAxis
            crossAxis={false}
            offsetX={PADDING.left}
            tickValues={[0, 50, 100]}
            style={{
              axis: { stroke: 'none' },
              grid: { stroke: colors.line },
              tickLabels: {
                fill: colors.secondary,
                fontFamily: FONT_FAMILIES.regular,
                fontSize: 12,
                padding: 6,
              },
            }}
          />
          <VictoryLine
            {...frame}
            data={xDomain.map((x) => ({ x, y: thresholdPercent }))}
            style={{ data: { stroke: colors.warning, strokeWidth: 1, strokeDasharray: '5,4' } }}
          />
          {points.length > 1 && (
            <VictoryArea
              {...frame}
              data={points}
              style={{
                data: { fill: 'url(#accuracy-fill)', stroke: colors.success, strokeWidth: 2.5 },
              }}
            />
          )}
          <VictoryScatter
            {...frame}
            data={points}
            size={pointSize}
            style={{ data: { fill: colors.card, stroke: colors.success, strokeWidth: 2 } }}
          />
          <VictoryScatter
            {...frame}
            data={selectedPoints}
            size={6}
            style={{ data: { fill: colors.success } }}
          />
        </Svg>
      </View>
      <View
        role="radiogroup"
        aria-label="Accuracy chart"
        style={[tw`absolute right-0 top-0 flex-row`, { left: PADDING.left, height: HEIGHT }]}
      >
        {sessions.map((session) => (
          <Pressable
            key={session.id}
            role="radio"
            aria-checked={session.id === selectedSessionId}
            aria-label={`${formatShortDate(session, nowMs)}: ${formatSessionResult(session)}`}
            onPress={() => onSelect(session.id)}
            style={tw`flex-1`}
          />
        ))}
      </View>
      <View
        style={[
          tw`flex-row flex-wrap items-center justify-between gap-x-2`,
          { paddingLeft: PADDING.left },
        ]}
      >
        {edgeSessions.map((session) => (
          <Typography
            key={session.id}
            variant="caption"
            tone="secondary"
            isCentered
            style={edgeSessions.length === 1 && tw`flex-1`}
          >
            {formatShortDate(session, nowMs)}
          </Typography>
        ))}
      </View>
      <Typography
        variant="captionStrong"
        tone="warning"
        maxFontSizeMultiplier={1}
        style={[
          tw`absolute`,
          { pointerEvents: 'none', left: PADDING.left + 2, top: getGoalLabelTop(thresholdPercent) },
        ]}
      >
        {`Goal ${thresholdPercent}%`}
      </Typography>
    </View>
  );
}
