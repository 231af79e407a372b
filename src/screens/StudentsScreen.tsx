import { useState } from 'react';
import { View } from 'react-native';

import { QuickStartProvider } from '@/components/session/QuickStartProvider';
import { FirstStudentCard } from '@/components/students/FirstStudentCard';
import { QuickStartButton, StudentRow } from '@/components/students/StudentRow';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { COLUMN_CLASSES, Screen, ScreenList } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { filterByName } from '@/domain/caseload';
import { useCaseloadTitle } from '@/hooks/useCaseloadTitle';
import { useCaseload } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import type { TabScreenProps } from '@/navigation/types';

export function StudentsScreen({ navigation }: TabScreenProps<'Students'>) {
  const { tw } = useTheme();
  const title = useCaseloadTitle();
  const caseloadQuery = useCaseload();
  const [typedQuery, setTypedQuery] = useState('');
  const entries = caseloadQuery.data ?? [];
  const currentCount = entries.filter((entry) => !entry.archived).length;
  const isSearchable = currentCount > 1;
  const matches = filterByName(entries, isSearchable ? typedQuery : '');
  const archivedCount = matches.filter((entry) => entry.archived).length;
  const addStudent = () => navigation.navigate('StudentForm');

  function renderEmptyState() {
    if (!caseloadQuery.isSuccess) return <QueryPlaceholder queries={[caseloadQuery]} />;
    if (entries.length === 0) return <FirstStudentCard />;
    if (currentCount === 0) {
      return (
        <EmptyState
          illustration="archive-outline"
          title="Everyone is archived"
          message="Restore someone from the archive, or add someone new."
        >
          <Button label="Add a student" onPress={addStudent} />
        </EmptyState>
      );
    }
    return (
      <EmptyState
        illustration="search"
        title="No one found"
        message={`No current name matches “${typedQuery.trim()}”.`}
      >
        <Button label="Show everyone" variant="outline" onPress={() => setTypedQuery('')} />
      </EmptyState>
    );
  }

  const addButton = (
    <IconButton icon="add" label="Add student" variant="primary" onPress={addStudent} />
  );
  return (
    <QuickStartProvider>
      <Screen
        header={
          <ScreenHeader
            variant="tab"
            title={title}
            info={{ pageId: 'students' }}
            actions={addButton}
          />
        }
      >
        {isSearchable && (
          <View style={tw`${COLUMN_CLASSES} pb-2.5`}>
            <SearchField
              placeholder={`Search ${currentCount} names`}
              value={typedQuery}
              onChangeText={setTypedQuery}
            />
          </View>
        )}
        <ScreenList
          data={matches.filter((entry) => !entry.archived)}
          renderItem={({ item }) => <StudentRow entry={item} ActionButton={QuickStartButton} />}
          ListEmptyComponent={renderEmptyState()}
          ListFooterComponent={
            archivedCount > 0 ? (
              <ListRow
                title="Archived"
                value={String(archivedCount)}
                leading={<Icon name="archive-outline" tone="secondary" />}
                onPress={() => navigation.navigate('ArchivedStudents')}
              />
            ) : null
          }
        />
      </Screen>
    </QuickStartProvider>
  );
}
