import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import type { ModuleId } from '@/domain/steps';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import type { DownloadFailureCause } from '@/services/packs/pack-errors';

const FAILURE_TEXT = 'Download failed, retry';

const CAUSE_HINTS: Record<DownloadFailureCause, string> = {
  network: 'Check your connection.',
  damaged: 'The files arrived damaged.',
  storage: 'The phone may be full.',
  appTooOld: 'This version needs a newer Fivefinch.',
};

interface DownloadFailureProps {
  moduleId: ModuleId;
  cause: DownloadFailureCause | null;
  onRetry: () => void;
}

export function DownloadFailure({ moduleId, cause, onRetry }: DownloadFailureProps) {
  const { tw } = useTheme();
  const label = `${FAILURE_TEXT} the ${moduleId} sound`;
  useAnnouncement(label);
  return (
    <PressableSurface
      aria-label={label}
      onPress={onRetry}
      style={tw`min-h-12 flex-row items-center gap-2.5 rounded-xl border border-error-line bg-error-fill px-3 py-1.5`}
    >
      <Icon name="cloud-offline-outline" size={20} tone="error" />
      <View style={tw`flex-1`}>
        <Typography variant="smallStrong" tone="error">
          {FAILURE_TEXT}
        </Typography>
        {cause !== null && (
          <Typography variant="caption" tone="error">
            {CAUSE_HINTS[cause]}
          </Typography>
        )}
      </View>
      <Icon name="refresh" size={20} tone="error" />
    </PressableSurface>
  );
}
