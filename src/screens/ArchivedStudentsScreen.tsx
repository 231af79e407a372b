import { RestoreStudentButton } from '@/components/students/RestoreStudentButton';
import { StudentRow } from '@/components/students/StudentRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCaseload } from '@/hooks/useRecords';
import type { StackScreenProps } from '@/navigation/types';

export function ArchivedStudentsScreen({ navigation }: StackScreenProps<'ArchivedStudents'>) {
  const caseloadQuery = useCaseload();
  return (
    <Screen
      header={
        <ScreenHeader
          title="Archived"
          subtitle="Hidden, with all history kept"
          info={{ pageId: 'students' }}
        />
      }
    >
      <ScreenList
        data={caseloadQuery.data?.filter((entry) => entry.archived)}
        renderItem={({ item }) => <StudentRow entry={item} ActionButton={RestoreStudentButton} />}
        ListEmptyComponent={
          caseloadQuery.isSuccess ? (
            <EmptyState
              illustration="archive-outline"
              title="No one is archived"
              message="To archive someone, open their profile and tap Edit."
            >
              <Button
                label="Back to the list"
                variant="outline"
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          ) : (
            <QueryPlaceholder queries={[caseloadQuery]} />
          )
        }
      />
    </Screen>
  );
}
