import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { SCORE_STYLES, ScoreMark } from '@/components/ui/ScoreMark';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import { useTheme } from '@/hooks/useTheme';
import type { SavedResponse } from '@/services/session-history';

interface ResponseRowProps {
  response: SavedResponse;
  isPlaying: boolean;
  onTogglePlayback: (recordingPath: string) => void;
}

export function ResponseRow({ response, isPlaying, onTogglePlayback }: ResponseRowProps) {
  const { tw } = useTheme();
  const { trialIndex, text, score, responseMs, recordingPath } = response;
  const detail =
    score === 'heard'
      ? 'Heard'
      : `${SCORE_STYLES[score].label} · ${(responseMs / 1000).toFixed(1)} s`;
  return (
    <View style={tw`min-h-14 flex-row items-center gap-3 border-b border-muted py-1.5`}>
      <Typography
        variant="caption"
        tone="secondary"
        isTabular
        maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        style={tw`min-w-6`}
      >
        {trialIndex + 1}
      </Typography>
      {score === 'heard' ? (
        <Icon name="headset-outline" size={18} tone="secondary" />
      ) : (
        <ScoreMark score={score} size={18} />
      )}
      <View style={tw`flex-1`}>
        <Typography variant="bodyStrong">{text}</Typography>
        <Typography variant="caption" tone="secondary">
          {detail}
        </Typography>
      </View>
      {recordingPath !== null && (
        <IconButton
          icon={isPlaying ? 'stop' : 'play'}
          label={`${isPlaying ? 'Stop' : 'Play'} the recording of ${text}`}
          variant="success"
          onPress={() => onTogglePlayback(recordingPath)}
        />
      )}
    </View>
  );
}
