import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { PressableSurface } from './PressableSurface';
import { LIMITED_TEXT_SCALE, Typography } from './Typography';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { tw } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={tw`flex-row rounded-[14px] bg-muted p-1`}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <PressableSurface
            key={option.label}
            role="radio"
            aria-label={option.accessibilityLabel ?? option.label}
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            style={tw`min-h-10 shrink grow items-center justify-center rounded-[11px] border px-1.5 ${isSelected ? 'border-line bg-raised' : 'border-transparent'}`}
          >
            <Typography
              variant="smallStrong"
              tone={isSelected ? 'ink' : 'secondary'}
              isCentered
              maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
            >
              {option.label}
            </Typography>
          </PressableSurface>
        );
      })}
    </View>
  );
}
