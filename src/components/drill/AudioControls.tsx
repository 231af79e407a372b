import { memo } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { ProductionDrillState } from '@/hooks/drill/useProductionDrill';
import { useTheme } from '@/hooks/useTheme';

import { ControlDisc, type ControlDiscProps } from './ControlDisc';

interface AudioControlProps extends ControlDiscProps {
  label: string;
  isDisabled: boolean;
  /** Makes the control a switch. */
  isChecked?: boolean;
  onPress: () => void;
}

const AudioControl = memo(function AudioControl({
  label,
  isDisabled,
  isChecked,
  onPress,
  ...discProps
}: AudioControlProps) {
  const { tw } = useTheme();
  const { isCompact } = useDrillLayout();
  return (
    <PressableSurface
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={tw`flex-1 items-center gap-1`}
    >
      <ControlDisc {...discProps} />
      {!isCompact && (
        <Typography variant="caption" tone="secondary" numberOfLines={1}>
          {label}
        </Typography>
      )}
    </PressableSurface>
  );
});

export function AudioControls({ drill }: { drill: ProductionDrillState }) {
  const { tw } = useTheme();
  const { isRecording, isDenied, toggleRecording } = drill.recorder;
  return (
    <View style={tw`flex-row`}>
      <AudioControl
        label="Listen"
        icon="volume-high"
        variant="muted"
        isDisabled={isRecording}
        onPress={drill.playModel}
      />
      {isRecording ? (
        <AudioControl
          label="Stop"
          icon="stop"
          variant="recording"
          isDisabled={false}
          onPress={toggleRecording}
        />
      ) : (
        <AudioControl
          label="Record"
          icon={isDenied ? 'mic-off' : 'mic'}
          variant="outlined"
          isDisabled={isDenied}
          onPress={toggleRecording}
        />
      )}
      <AudioControl
        label="Play back"
        icon="play"
        variant="muted"
        isDisabled={isRecording || drill.take === null}
        onPress={drill.playTake}
      />
      <AudioControl
        label="Chorus"
        icon={drill.isChorusOn ? 'people' : 'people-outline'}
        variant={drill.isChorusOn ? 'filled' : 'muted'}
        isChecked={drill.isChorusOn}
        isDisabled={isRecording}
        onPress={drill.toggleChorus}
      />
    </View>
  );
}
