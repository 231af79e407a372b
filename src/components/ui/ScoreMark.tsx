import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { ColorToken } from '@/constants/theme';
import type { Score } from '@/domain/accuracy';
import { useTheme } from '@/hooks/useTheme';

export const SCORE_STYLES = {
  correct: { label: 'Correct', tone: 'success', path: 'M4 12.5l5.5 5.5L20 6.5' },
  approx: { label: 'Almost', tone: 'warning', path: 'M3 14c2.5-5 5.5-5 9-2s6.5 3 9-2' },
  incorrect: { label: 'Incorrect', tone: 'error', path: 'M5.5 5.5l13 13m0-13l-13 13' },
} satisfies Record<Score, { label: string; tone: ColorToken; path: string }>;

export const ScoreMark = memo(function ScoreMark({
  score,
  size,
  tone,
}: {
  score: Score;
  size: number;
  tone?: ColorToken;
}) {
  const { colors } = useTheme();
  const style = SCORE_STYLES[score];
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={style.path}
        stroke={colors[tone ?? style.tone]}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
});
