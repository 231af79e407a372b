import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { Student } from '@/domain/student';
import { useEffectiveWidth } from '@/hooks/useEffectiveWidth';
import { useRecordMutation } from '@/hooks/useRecords';
import { flashSuccess } from '@/lib/flash';
import { setStudentArchived } from '@/services/students';

const TEXT_BUTTON_MIN_WIDTH = 350;

export function RestoreStudentButton({ student }: { student: Pick<Student, 'id' | 'name'> }) {
  const restoration = useRecordMutation(async (services) => {
    await setStudentArchived(services, student.id, false);
    flashSuccess(`${student.name} restored`);
  });
  const label = `Restore ${student.name}`;
  if (useEffectiveWidth() < TEXT_BUTTON_MIN_WIDTH) {
    return (
      <IconButton
        icon="arrow-undo"
        label={label}
        variant="success"
        onPress={() => restoration.mutate()}
      />
    );
  }
  return (
    <Button
      label="Restore"
      accessibilityLabel={label}
      variant="outline"
      size="small"
      onPress={() => restoration.mutate()}
    />
  );
}
