import { Text } from 'react-native';

import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import type { Stimulus } from '@/domain/pack';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import { useTheme } from '@/hooks/useTheme';

const WORD_SIZES = { compact: 44, regular: 56, tablet: 84 };
const UTTERANCE_SIZES = { compact: 22, regular: 34, tablet: 48 };
const CARD_INSET = 96;
/** The mean advance of Nunito ExtraBold in a word of wide letters, in em. */
const CHARACTER_WIDTH = 0.62;

function useFontSize(text: string): number {
  const { width, fontScale, isCompact, isTablet } = useDrillLayout();
  const words = text.split(' ');
  const sizes = words.length === 1 ? WORD_SIZES : UTTERANCE_SIZES;
  const phoneSize = isCompact ? sizes.compact : sizes.regular;
  // Shrinks the text until its longest word fits on one line.
  const longestWordEm = Math.max(...words.map((word) => word.length)) * CHARACTER_WIDTH;
  const fittingSize =
    (width - CARD_INSET) / longestWordEm / Math.min(fontScale, LIMITED_TEXT_SCALE);
  return Math.floor(Math.min(isTablet ? sizes.tablet : phoneSize, fittingSize));
}

export function StimulusText({
  stimulus,
  isCentered,
}: {
  stimulus: Stimulus;
  isCentered: boolean;
}) {
  const { tw, moduleColors } = useTheme();
  const { text, targetStartIndex, targetEndIndex, moduleId } = stimulus;
  const fontSize = useFontSize(text);
  const { accent } = moduleColors[moduleId];
  return (
    <Typography
      testID="stimulus-text"
      variant="figure"
      isCentered={isCentered}
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.3) }}
    >
      {text.slice(0, targetStartIndex)}
      <Text style={[tw`underline`, { color: accent, textDecorationColor: accent }]}>
        {text.slice(targetStartIndex, targetEndIndex)}
      </Text>
      {text.slice(targetEndIndex)}
    </Typography>
  );
}
