import { Button } from '@/components/ui/Button';
import { useBackupCreation } from '@/hooks/useDataManagement';

import { ActionCard } from './ActionCard';

export function BackupCard({ title }: { title: string }) {
  const backup = useBackupCreation();
  return (
    <ActionCard
      icon="archive-outline"
      title={title}
      text="One file holds every profile, session, level and setting. Recordings and downloaded sounds are left out. It contains names and notes, so keep it somewhere private."
    >
      <Button
        label="Back up"
        icon="share-outline"
        isBusy={backup.isPending}
        onPress={() => backup.mutate()}
      />
    </ActionCard>
  );
}
