import { useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { STEPS, type StepId } from '@/domain/steps';
import { useTheme } from '@/hooks/useTheme';

/** Leaves part of the previous chip in view, as a hint that the row scrolls. */
const SCROLL_MARGIN = 100;

interface StepChipsProps {
  stepIds: StepId[];
  value: StepId;
  onChange: (stepId: StepId) => void;
}

export function StepChips({ stepIds, value, onChange }: StepChipsProps) {
  const { tw } = useTheme();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView ref={scrollRef} horizontal showsHorizontalScrollIndicator={false} style={tw`-mx-5`}>
      <View role="radiogroup" aria-label="Level" style={tw`flex-row gap-2 px-5`}>
        {stepIds.map((stepId) => {
          const isSelected = stepId === value;
          return (
            <PressableSurface
              key={stepId}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onChange(stepId)}
              onLayout={({ nativeEvent }) => {
                if (isSelected)
                  scrollRef.current?.scrollTo({
                    x: Math.max(0, nativeEvent.layout.x - SCROLL_MARGIN),
                    animated: false,
                  });
              }}
              style={tw`py-1.5`}
            >
              <View
                style={tw`min-h-9 justify-center rounded-full px-4 ${isSelected ? 'bg-primary' : 'bg-muted'}`}
              >
                <Typography variant="smallStrong" tone={isSelected ? 'on-primary' : 'secondary'}>
                  {STEPS[stepId].label}
                </Typography>
              </View>
            </PressableSurface>
          );
        })}
      </View>
    </ScrollView>
  );
}
