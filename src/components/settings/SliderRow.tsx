import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';

interface SliderRowProps {
  title: string;
  /** The value and its bounds are integers: the native slider reports floats inexactly. */
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Called when the finger lifts. A screen reader's adjustments call only `onChange`. */
  onRelease?: (value: number) => void;
}

export function SliderRow({
  title,
  value,
  minimum,
  maximum,
  step,
  formatValue,
  onChange,
  onRelease,
}: SliderRowProps) {
  const { tw, colors } = useTheme();
  // Passing each change back during a drag makes the native thumb jitter.
  const [dragStartValue, setDragStartValue] = useState<number | null>(null);
  return (
    <View style={tw`border-b border-muted pt-3`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <Typography style={tw`shrink`}>{title}</Typography>
        <Typography variant="smallStrong" tone="success" isTabular>
          {formatValue(value)}
        </Typography>
      </View>
      <Slider
        aria-label={title}
        aria-valuenow={value}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuetext={formatValue(value)}
        value={dragStartValue ?? value}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        tapToSeek
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.line}
        thumbTintColor={colors.primary}
        onSlidingStart={() => setDragStartValue(value)}
        onValueChange={(newValue) => onChange(Math.round(newValue))}
        onSlidingComplete={(newValue) => {
          onChange(Math.round(newValue));
          onRelease?.(Math.round(newValue));
          setDragStartValue(null);
        }}
        style={tw`h-12`}
      />
    </View>
  );
}
