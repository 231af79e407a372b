import { ActionCard } from '@/components/settings/ActionCard';
import { BackupCard } from '@/components/settings/BackupCard';
import { Button } from '@/components/ui/Button';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useErasure } from '@/hooks/useDataManagement';
import type { StackScreenProps } from '@/navigation/types';

const ERASE_CONFIRMATION = {
  title: 'Erase everything?',
  message: 'Without a backup, nothing can be brought back.',
  confirmLabel: 'Erase for good',
  isDestructive: true,
};

export function EraseScreen({ navigation }: StackScreenProps<'Erase'>) {
  const requestConfirmation = useConfirmation();
  const erasure = useErasure();

  async function confirmErasure(): Promise<void> {
    if (await requestConfirmation(ERASE_CONFIRMATION))
      erasure.mutate(undefined, { onSuccess: () => navigation.popToTop() });
  }

  return (
    <Screen header={<ScreenHeader title="Erase all data" info={{ pageId: 'erase' }} />}>
      <ScreenScroll>
        <BackupCard title="Make a backup first" />
        <ActionCard
          isDestructive
          icon="trash-outline"
          title="Then erase this phone’s data"
          text="This removes every profile, session, recording, setting, export and downloaded sound, and the error log."
        >
          <Button
            label="Erase everything"
            variant="danger"
            isBusy={erasure.isPending}
            onPress={() => void confirmErasure()}
          />
        </ActionCard>
      </ScreenScroll>
    </Screen>
  );
}
