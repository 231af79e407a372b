import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderRowProps {
  title: string;
  /** The value and its bounds are integers: the native slider reports floats inexactly. */
  value: number;
  minimum: number;
  maximum: number;
  step: number;
  formatValue: (value: number) => string;
  onChange: (value: number) => void;
  /** Called when the finger lifts, and after a screen reader's adjustment. */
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

  function commitValue(newValue: number): void {
    onChange(newValue);
    onRelease?.(newValue);
  }

  return (
    <View style={tw`border-b border-muted pt-3`}>
      <View style={tw`flex-row items-center justify-between gap-3`}>
        <Typography style={tw`shrink`}>{title}</Typography>
        <Typography variant="smallStrong" tone="success" isTabular>
          {formatValue(value)}
        </Typography>
      </View>
      {/* The native slider exposes no name to VoiceOver, so this view is the accessible control. */}
      <View
        accessible
        role="slider"
        aria-label={title}
        aria-valuenow={value}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuetext={formatValue(value)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) => {
          const change = nativeEvent.actionName === 'increment' ? step : -step;
          commitValue(Math.min(maximum, Math.max(minimum, value + change)));
        }}
      >
        <View aria-hidden>
          <Slider
            testID={title}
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
              commitValue(Math.round(newValue));
              setDragStartValue(null);
            }}
            style={tw`h-12`}
          />
        </View>
      </View>
    </View>
  );
}
