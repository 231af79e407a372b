import { useState } from 'react';

import { ModuleCard } from '@/components/modules/ModuleCard';
import { ModuleSwitch } from '@/components/modules/ModuleSwitch';
import { ChangeLevelSheet } from '@/components/students/ChangeLevelSheet';
import { LevelCard } from '@/components/students/LevelCard';
import { RecentSessions } from '@/components/students/RecentSessions';
import { RestoreStudentButton } from '@/components/students/RestoreStudentButton';
import { StudentBanner } from '@/components/students/StudentBanner';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { HeroStatusBar } from '@/components/ui/Hero';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { getAudience } from '@/domain/audience';
import type { ModuleId } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInstalledPack } from '@/hooks/usePacks';
import { useModuleHistory, useRecordMutation, useStudent } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import type { StackScreenProps } from '@/navigation/types';
import { setStudentModule, type StudentDetail } from '@/services/students';

function StudentOverview({ student }: { student: StudentDetail }) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const [viewedModuleId, setViewedModuleId] = useState<ModuleId | null>(null);
  const [isChangingLevel, setIsChangingLevel] = useState(false);
  const { id: studentId, name } = student;
  const moduleId = viewedModuleId ?? student.activeModuleId;
  const audience = getAudience(student);
  const isInstalled = useInstalledPack(moduleId) !== undefined;
  const historyQuery = useModuleHistory(studentId, moduleId);
  const history = historyQuery.data;
  const moduleChange = useRecordMutation((services) =>
    setStudentModule(services, studentId, moduleId),
  );

  const footer = (
    <ButtonRow>
      <Button
        label="Progress"
        variant="outline"
        onPress={() =>
          navigation.popTo('Tabs', { screen: 'Progress', params: { studentId, moduleId } })
        }
        style={tw`grow`}
      />
      <Button
        label="Start session"
        icon="play"
        isDisabled={!isInstalled}
        onPress={() =>
          navigation.navigate('LevelPicker', {
            student: { id: studentId, name },
            audience,
            moduleId,
          })
        }
        style={tw`grow-2`}
      />
    </ButtonRow>
  );

  return (
    <Screen header={<HeroStatusBar />} footer={footer}>
      <ScreenScroll hero={<StudentBanner student={student} moduleId={moduleId} />}>
        {student.archived && (
          <Card variant="cream" style={tw`flex-row items-center py-2`}>
            <Typography variant="small" tone="secondary" style={tw`flex-1`}>
              Archived, with all history kept.
            </Typography>
            <RestoreStudentButton student={student} />
          </Card>
        )}
        <ModuleSwitch value={moduleId} onChange={setViewedModuleId} />
        {!isInstalled && (
          <Section title="Download to start">
            <ModuleCard key={moduleId} moduleId={moduleId} />
          </Section>
        )}
        {history ? (
          <>
            <LevelCard
              history={history}
              learner={{ name, audience }}
              onChangeLevel={() => setIsChangingLevel(true)}
            />
            {moduleId !== student.activeModuleId && (
              <Button
                label={`Make ${moduleId} the main sound`}
                variant="outline"
                size="small"
                onPress={() => moduleChange.mutate()}
              />
            )}
            <RecentSessions sessions={history.sessions} />
          </>
        ) : (
          <QueryPlaceholder queries={[historyQuery]} />
        )}
        {student.notes !== '' && (
          <Card variant="cream">
            <Section title="Notes">
              <Typography variant="small" selectable>
                {student.notes}
              </Typography>
            </Section>
          </Card>
        )}
      </ScreenScroll>
      {isChangingLevel && history && (
        <ChangeLevelSheet
          historyKey={{ studentId, moduleId }}
          progress={history.progress}
          onClose={() => setIsChangingLevel(false)}
        />
      )}
    </Screen>
  );
}

export function StudentDetailScreen({ route }: StackScreenProps<'StudentDetail'>) {
  const studentQuery = useStudent(route.params.studentId);
  if (!studentQuery.data)
    return (
      <PlaceholderScreen
        title="Profile"
        info={{ pageId: 'studentDetail' }}
        queries={[studentQuery]}
      />
    );
  return <StudentOverview student={studentQuery.data} />;
}
