import { useMutation, useQueryClient } from '@tanstack/react-query';
import { format } from 'date-fns/format';

import { formatCount, formatList } from '@/domain/text';
import { flashSuccess } from '@/lib/flash';
import { BackupError } from '@/services/backup/backup-error';
import { BACKUP_MIME_TYPE, createBackup } from '@/services/backup/create-backup';
import {
  cancelRestore,
  inspectBackup,
  restoreBackup,
  type BackupPreview,
} from '@/services/backup/restore-backup';
import { eraseAllData } from '@/services/erase';
import { cancelAllDownloads } from '@/store/download-store';

import { useConfirmation } from './useConfirmation';
import { recordKeys } from './useRecords';
import { useServices } from './useServices';

const REFUSAL_MESSAGES: Record<BackupError['reason'], string> = {
  tooLarge: 'That file is over 2 GB, which is too large for a Fivefinch backup.',
  notABackup: 'That file isn’t a Fivefinch backup.',
  newerVersion: 'That backup comes from a newer Fivefinch. Update the app, then try again.',
  damaged: 'That backup is damaged or incomplete. Try another copy.',
};

export function useBackupCreation() {
  const services = useServices();
  return useMutation({
    mutationFn: async () =>
      services.sharing.shareFile(await createBackup(services), BACKUP_MIME_TYPE),
    meta: {
      errorMessage:
        'The backup couldn’t be made. Check that the phone has free space, then try again.',
    },
  });
}

function describeRestore({ createdAt, incoming, replaced }: BackupPreview): string {
  const formatRecords = ({ studentCount, sessionCount }: BackupPreview['incoming']) => [
    formatCount(studentCount, 'profile'),
    formatCount(sessionCount, 'session'),
  ];
  const replacedRecords = [
    ...formatRecords(replaced),
    formatCount(replaced.recordingCount, 'kept recording'),
  ];
  return `The backup from ${format(createdAt, 'MMMM d, yyyy')} has ${formatList(formatRecords(incoming))}. It replaces the ${formatList(replacedRecords)} on this phone.`;
}

export function describeRestoreFailure(error: unknown): string {
  const cause =
    error instanceof BackupError
      ? REFUSAL_MESSAGES[error.reason]
      : 'The backup couldn’t be restored. Check that the phone has free space.';
  return `${cause} Nothing was changed.`;
}

export function useBackupRestore() {
  const services = useServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  return useMutation({
    mutationFn: async () => {
      const pickedFile = await services.sharing.pickFile();
      if (!pickedFile) return;
      const isConfirmed = await requestConfirmation({
        title: 'Restore this backup?',
        message: describeRestore(await inspectBackup(services, pickedFile)),
        confirmLabel: 'Replace and restore',
        isDestructive: true,
      });
      if (!isConfirmed) return cancelRestore(services);
      await restoreBackup(services);
      await queryClient.invalidateQueries({ queryKey: recordKeys.all });
      flashSuccess('Backup restored');
    },
  });
}

export function useErasure() {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async () => {
      cancelAllDownloads();
      await eraseAllData(services);
      flashSuccess('All data erased');
    },
    onSettled: () => void queryClient.invalidateQueries(),
    meta: { errorMessage: 'Not everything could be erased. Try again.' },
  });
}
