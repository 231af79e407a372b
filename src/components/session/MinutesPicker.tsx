import { View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Section } from '@/components/ui/Section';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import { SESSION_MINUTES } from '@/domain/session';
import { useTheme } from '@/hooks/useTheme';

export function MinutesPicker({
  value,
  onChange,
}: {
  value: number;
  onChange: (minutes: number) => void;
}) {
  const { tw } = useTheme();
  return (
    <Section title="Minutes">
      <View role="radiogroup" aria-label="Minutes" style={tw`flex-row gap-2`}>
        {SESSION_MINUTES.map((minutes) => {
          const isSelected = minutes === value;
          return (
            <PressableSurface
              key={minutes}
              role="radio"
              aria-label={`${minutes} minutes`}
              aria-checked={isSelected}
              hitSlop={4}
              onPress={() => onChange(minutes)}
              style={tw`h-13 flex-1 items-center justify-center rounded-[14px] ${isSelected ? 'border-2 border-primary bg-success-fill' : 'border border-line'}`}
            >
              <Typography
                variant="title"
                tone={isSelected ? 'success' : 'ink'}
                maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
              >
                {minutes}
              </Typography>
            </PressableSurface>
          );
        })}
      </View>
    </Section>
  );
}
