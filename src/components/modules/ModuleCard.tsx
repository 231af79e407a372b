import { Pressable, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { EXAMPLE_WORDS } from '@/constants/wording';
import type { ModuleId } from '@/domain/steps';
import { formatMegabytes } from '@/domain/text';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useModuleDownload, type ModuleStatus } from '@/hooks/useModuleDownload';
import { useTheme } from '@/hooks/useTheme';

import { DownloadFailure } from './DownloadFailure';
import { LetterTile } from './PastelTile';

function StatusBadge({ status }: { status: ModuleStatus }) {
  switch (status.type) {
    case 'ready':
      return <Badge label="Ready" icon="checkmark" variant="success" />;
    case 'locked':
      return <Badge label="Locked" icon="lock-closed" />;
    case 'notInstalled':
      return (
        <Badge
          label={status.sizeBytes === null ? 'Download' : formatMegabytes(status.sizeBytes)}
          icon="download-outline"
        />
      );
    default:
      return null;
  }
}

interface ModuleCardProps {
  moduleId: ModuleId;
  /** Adds the size, Update and Remove to an installed module. */
  isManaged?: boolean;
  /** Outlines the module that is in use. */
  isCurrent?: boolean;
  /** Makes an installed module selectable. */
  onSelect?: () => void;
}

export function ModuleCard({
  moduleId,
  isManaged = false,
  isCurrent = false,
  onSelect,
}: ModuleCardProps) {
  const { tw } = useTheme();
  const requestConfirmation = useConfirmation();
  const { status, startDownload, cancelDownload, removeModule } = useModuleDownload(moduleId);
  const soundName = `the ${moduleId} sound`;

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${soundName}?`,
      message:
        'This deletes its pictures and audio. Saved sessions stay, and you can download it again.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) removeModule();
  }

  const actions: Partial<Record<ModuleStatus['type'], { label: string; onPress: () => void }>> = {
    notInstalled: { label: `Download ${soundName}`, onPress: startDownload },
    ready: onSelect && { label: `Use ${soundName}`, onPress: onSelect },
  };
  const action = actions[status.type];

  return (
    <Card style={isCurrent && tw`border-primary`}>
      <Pressable
        accessible={action !== undefined}
        tabIndex={action ? 0 : -1}
        role={action && 'button'}
        aria-label={action?.label}
        accessibilityHint={isCurrent ? 'In use' : undefined}
        onPress={action?.onPress}
        hitSlop={12}
        style={({ pressed }) =>
          tw.style('flex-row items-center gap-3.5', pressed && action && 'opacity-60')
        }
      >
        <LetterTile moduleId={moduleId} size={56} />
        <View style={tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1`}>
          <View style={tw`shrink`}>
            <Typography variant="cardTitle">{`The ${moduleId} sound`}</Typography>
            <Typography variant="small" tone="secondary">
              {isManaged && status.type === 'ready'
                ? `${formatMegabytes(status.sizeBytes)} · version ${status.version}`
                : EXAMPLE_WORDS[moduleId]}
            </Typography>
          </View>
          <StatusBadge status={status} />
        </View>
      </Pressable>

      {status.type === 'downloading' && (
        <View style={tw`flex-row items-center gap-3`}>
          <View
            accessible
            role="progressbar"
            aria-label={`Downloading ${soundName}`}
            aria-valuenow={Math.round(status.fraction * 100)}
            aria-valuemin={0}
            aria-valuemax={100}
            style={tw`flex-1`}
          >
            <ProgressBar fraction={status.fraction} />
          </View>
          <Typography
            variant="smallStrong"
            tone="secondary"
            isTabular
          >{`${Math.round(status.fraction * 100)}%`}</Typography>
          <IconButton
            icon="close"
            label={`Cancel downloading ${soundName}`}
            onPress={cancelDownload}
          />
        </View>
      )}
      {status.type === 'failed' && (
        <DownloadFailure moduleId={moduleId} cause={status.cause} onRetry={startDownload} />
      )}
      {status.type === 'locked' && (
        <Notice
          variant="warning"
          text="This sound needs a newer Fivefinch. Update the app to get it."
        />
      )}
      {status.type === 'ready' && isManaged && (
        <>
          {status.updateFailure !== null && (
            <DownloadFailure
              moduleId={moduleId}
              cause={status.updateFailure}
              onRetry={startDownload}
            />
          )}
          <ButtonRow>
            {status.hasUpdate && status.updateFailure === null && (
              <Button
                label="Update"
                accessibilityLabel={`Update ${soundName}`}
                icon="download-outline"
                size="small"
                onPress={startDownload}
                style={tw`grow`}
              />
            )}
            <Button
              label="Remove"
              accessibilityLabel={`Remove ${soundName}`}
              icon="trash-outline"
              variant="plain"
              size="small"
              onPress={() => void confirmRemoval()}
              style={tw`grow bg-muted`}
            />
          </ButtonRow>
        </>
      )}
    </Card>
  );
}
