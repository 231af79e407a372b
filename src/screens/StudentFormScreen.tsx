import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { StudentFields } from '@/components/students/StudentFields';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getAudience, type Audience } from '@/domain/audience';
import type { StudentInput } from '@/domain/student';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useActiveModuleId } from '@/hooks/usePacks';
import { useRecordMutation, useStudent } from '@/hooks/useRecords';
import { useStudentRemoval } from '@/hooks/useStudentRemoval';
import { useTheme } from '@/hooks/useTheme';
import type { StackScreenProps } from '@/navigation/types';
import { createStudent, updateStudent, type StudentDetail } from '@/services/students';

const DISCARD_CONFIRMATION = {
  title: 'Leave without saving?',
  message: 'What you typed will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

interface StudentFormProps {
  student: StudentDetail | undefined;
  initialAudience: Audience;
}

function StudentForm({ student, initialAudience }: StudentFormProps) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const activeModuleId = useActiveModuleId();
  const [isAbandoned, setIsAbandoned] = useState(false);
  const { control, handleSubmit, formState } = useForm<StudentInput>({
    defaultValues: {
      name: student?.name ?? '',
      audience: student ? getAudience(student) : initialAudience,
      activeModuleId: student?.activeModuleId ?? activeModuleId,
      notes: student?.notes ?? '',
    },
  });
  const audience = useWatch({ control, name: 'audience' });
  const removal = useStudentRemoval();
  const saving = useRecordMutation(async (services, input: StudentInput) => {
    await (student ? updateStudent(services, student.id, input) : createStudent(services, input));
  });
  const isBusy = formState.isSubmitting || saving.isPending || saving.isSuccess || removal.isBusy;

  function submitForm(): void {
    if (!isBusy) void handleSubmit((input) => saving.mutate(input))();
  }

  useLeaveGuard({
    isGuarded: formState.isDirty,
    onAttempt: () => void requestConfirmation(DISCARD_CONFIRMATION).then(setIsAbandoned),
    isFinished: saving.isSuccess || removal.isRemoved || isAbandoned,
    onFinish: () => (removal.isRemoved ? navigation.popToTop() : navigation.goBack()),
  });

  const studentTitle = student ? 'Edit student' : 'New student';
  return (
    <Screen
      header={
        <ScreenHeader
          title={audience === 'self' ? 'My profile' : studentTitle}
          info={{ pageId: 'studentForm', audience }}
        />
      }
      footer={<Button label="Save" isBusy={isBusy} onPress={submitForm} />}
    >
      <ScreenScroll>
        <View style={tw`gap-5`}>
          <StudentFields control={control} studentId={student?.id} onSubmit={submitForm} />
          {student && (
            <ButtonRow>
              {!student.archived && (
                <Button
                  label="Archive"
                  icon="archive-outline"
                  variant="plain"
                  size="small"
                  onPress={() => removal.archiveStudent(student)}
                  style={tw`grow bg-muted`}
                />
              )}
              <Button
                label="Delete"
                icon="trash-outline"
                variant="plainDanger"
                size="small"
                onPress={() => void removal.confirmDeletion(student)}
                style={tw`grow bg-error-fill`}
              />
            </ButtonRow>
          )}
        </View>
      </ScreenScroll>
    </Screen>
  );
}

export function StudentFormScreen({ route }: StackScreenProps<'StudentForm'>) {
  const { studentId, audience = 'child' } = route.params ?? {};
  const studentQuery = useStudent(studentId);
  if (studentId !== undefined && !studentQuery.isSuccess) {
    return (
      <PlaceholderScreen title="Edit" info={{ pageId: 'studentForm' }} queries={[studentQuery]} />
    );
  }
  return <StudentForm student={studentQuery.data ?? undefined} initialAudience={audience} />;
}
