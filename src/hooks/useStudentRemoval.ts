import { formatCount } from '@/domain/text';
import { flashSuccess } from '@/lib/flash';
import { deleteStudent, setStudentArchived, type StudentDetail } from '@/services/students';

import { useConfirmation } from './useConfirmation';
import { useRecordMutation } from './useRecords';

export function useStudentRemoval() {
  const requestConfirmation = useConfirmation();
  const archiving = useRecordMutation(async (services, student: StudentDetail) => {
    await setStudentArchived(services, student.id, true);
    flashSuccess(`${student.name} archived`);
  });
  const deletion = useRecordMutation(async (services, student: StudentDetail) => {
    await deleteStudent(services, student.id);
    flashSuccess(`${student.name} deleted`);
  });

  async function confirmDeletion(student: StudentDetail): Promise<void> {
    const sessions = formatCount(student.sessionCount, 'session');
    const recordings = formatCount(student.recordingCount, 'recording');
    const isConfirmed = await requestConfirmation({
      title: student.isSelf ? 'Delete your profile?' : `Delete ${student.name}?`,
      message: `This also deletes ${sessions} and ${recordings}. It can’t be undone.`,
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(student);
  }

  return {
    isBusy: archiving.isPending || deletion.isPending,
    isRemoved: archiving.isSuccess || deletion.isSuccess,
    archiveStudent: archiving.mutate,
    confirmDeletion,
  };
}
