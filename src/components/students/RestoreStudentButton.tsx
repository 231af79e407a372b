import { Button } from '@/components/ui/Button';
import type { Student } from '@/domain/student';
import { useRecordMutation } from '@/hooks/useRecords';
import { flashSuccess } from '@/lib/flash';
import { setStudentArchived } from '@/services/students';

export function RestoreStudentButton({ student }: { student: Pick<Student, 'id' | 'name'> }) {
  const restoration = useRecordMutation(async (services) => {
    await setStudentArchived(services, student.id, false);
    flashSuccess(`${student.name} restored`);
  });
  return (
    <Button
      label="Restore"
      accessibilityLabel={`Restore ${student.name}`}
      variant="outline"
      size="small"
      onPress={() => restoration.mutate()}
    />
  );
}
