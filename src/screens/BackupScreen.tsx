import { ActionCard } from '@/components/settings/ActionCard';
import { BackupCard } from '@/components/settings/BackupCard';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { describeRestoreFailure, useBackupRestore } from '@/hooks/useDataManagement';

export function BackupScreen() {
  const restore = useBackupRestore();
  return (
    <Screen header={<ScreenHeader title="Back up and restore" info={{ pageId: 'backup' }} />}>
      <ScreenScroll>
        <Typography tone="secondary">
          Your records stay on this phone and are not in its cloud backup. A backup file takes them
          to a new one.
        </Typography>
        <BackupCard title="Make a backup" />
        <ActionCard
          icon="refresh"
          title="Restore from a backup"
          text="This replaces the records on this phone. You see what changes before anything does."
        >
          {restore.isError && (
            <Notice variant="error" text={describeRestoreFailure(restore.error)} />
          )}
          <Button
            label="Restore"
            icon="folder-open-outline"
            variant="outline"
            isBusy={restore.isPending}
            onPress={() => restore.mutate()}
          />
        </ActionCard>
      </ScreenScroll>
    </Screen>
  );
}
