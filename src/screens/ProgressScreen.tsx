import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';

import { HistoryOverview } from '@/components/progress/HistoryOverview';
import { SessionTableRow } from '@/components/progress/SessionTable';
import { StudentPicker } from '@/components/progress/StudentPicker';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen, ScreenList, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { getAudience } from '@/domain/audience';
import { sortByLongestWait } from '@/domain/caseload';
import type { ModuleId } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCaseload, useModuleHistory } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import type { TabScreenProps } from '@/navigation/types';
import type { CaseloadEntry } from '@/services/caseload';

interface StudentProgressProps {
  entry: CaseloadEntry;
  moduleId: ModuleId;
  picker: React.JSX.Element;
}

function StudentProgress({ entry, moduleId, picker }: StudentProgressProps) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const historyQuery = useModuleHistory(entry.id, moduleId, { subscribed: useIsFocused() });
  const sessions = historyQuery.data?.sessions ?? [];
  const student = { id: entry.id, name: entry.name };
  return (
    <ScreenList
      data={[...sessions].reverse()}
      renderItem={({ item }) => <SessionTableRow session={item} />}
      ListHeaderComponent={
        <View style={tw`gap-3 pb-1`}>
          {picker}
          {sessions.length > 0 && (
            <HistoryOverview
              key={`${entry.id}/${moduleId}`}
              student={student}
              moduleId={moduleId}
              sessions={sessions}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <View style={tw`pt-3`}>
          {historyQuery.isSuccess ? (
            <EmptyState
              illustration="stats-chart-outline"
              title={`No ${moduleId} sessions yet`}
              message="Each saved session adds a point to the chart."
            >
              <Button
                label="Start session"
                icon="play"
                onPress={() =>
                  navigation.navigate('LevelPicker', {
                    student,
                    audience: getAudience(entry),
                    moduleId,
                  })
                }
              />
            </EmptyState>
          ) : (
            <QueryPlaceholder queries={[historyQuery]} />
          )}
        </View>
      }
    />
  );
}

export function ProgressScreen({ route, navigation }: TabScreenProps<'Progress'>) {
  // The chart is slow to render, and each Save would otherwise render it in the hidden tab.
  const caseloadQuery = useCaseload({ subscribed: useIsFocused() });
  const entries = caseloadQuery.data ?? [];
  const currentEntries = entries.filter((entry) => !entry.archived);
  const chosenEntry = entries.find((entry) => entry.id === route.params?.studentId);
  // Until someone is chosen, show whoever practiced last.
  const entry = chosenEntry ?? sortByLongestWait(currentEntries).at(-1);

  if (!entry) {
    return (
      <Screen
        header={<ScreenHeader variant="tab" title="Progress" info={{ pageId: 'progress' }} />}
      >
        <ScreenScroll>
          {caseloadQuery.isSuccess ? (
            <EmptyState
              illustration="stats-chart-outline"
              title="No progress to show yet"
              message="Add someone and save a session, and the chart starts here."
            >
              <Button
                label="Add someone"
                icon="person-add-outline"
                onPress={() => navigation.navigate('StudentForm')}
              />
            </EmptyState>
          ) : (
            <QueryPlaceholder queries={[caseloadQuery]} />
          )}
        </ScreenScroll>
      </Screen>
    );
  }

  const moduleId = chosenEntry && route.params ? route.params.moduleId : entry.activeModuleId;
  const picker = (
    <StudentPicker
      entries={currentEntries}
      selectedEntry={entry}
      moduleId={moduleId}
      onChange={(key) => navigation.setParams(key)}
    />
  );
  return (
    <Screen
      header={
        <ScreenHeader
          variant="tab"
          title="Progress"
          info={{ pageId: 'progress', moduleId, audience: getAudience(entry) }}
        />
      }
    >
      <StudentProgress entry={entry} moduleId={moduleId} picker={picker} />
    </Screen>
  );
}
