import { View } from 'react-native';

import { ActiveSoundCard } from '@/components/home/ActiveSoundCard';
import { OwnPracticeCard, OwnPracticeDetails } from '@/components/home/OwnPractice';
import { QuickPracticeButton } from '@/components/home/QuickPracticeButton';
import { QuickStartProvider } from '@/components/session/QuickStartProvider';
import { FirstStudentCard } from '@/components/students/FirstStudentCard';
import { QuickStartButton, StudentRow } from '@/components/students/StudentRow';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TitleRow } from '@/components/ui/TitleRow';
import { AUDIENCE_PROFILES, getAudience } from '@/domain/audience';
import { sortByLongestWait } from '@/domain/caseload';
import { describeLastPractice, describeToday, formatGreeting } from '@/domain/greeting';
import { getShortName } from '@/domain/student';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useActiveModuleId } from '@/hooks/usePacks';
import { useCaseload, useTodayTotals } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import type { CaseloadEntry } from '@/services/caseload';

interface HomeContent {
  ownEntry: CaseloadEntry | undefined;
  caseload: CaseloadEntry[];
}

function splitEntries(entries: CaseloadEntry[]): HomeContent {
  const currentEntries = entries.filter((entry) => !entry.archived);
  const getHome = (entry: CaseloadEntry) => AUDIENCE_PROFILES[getAudience(entry)].home;
  return {
    ownEntry: currentEntries.find((entry) => getHome(entry) === 'ownPractice'),
    caseload: sortByLongestWait(currentEntries.filter((entry) => getHome(entry) === 'caseload')),
  };
}

function HomeHeader({ ownEntry, caseload }: HomeContent) {
  const nowMs = useCurrentHour();
  const { data: totals } = useTodayTotals();
  const greeting = formatGreeting(nowMs);
  if (caseload.length > 0) {
    return (
      <ScreenHeader
        variant="tab"
        title={greeting}
        subtitle={totals ? describeToday(totals) : ' '}
        info={{ pageId: 'home' }}
      />
    );
  }
  if (!ownEntry) {
    return (
      <ScreenHeader
        variant="tab"
        title="Welcome"
        subtitle="Let’s set up the first session."
        info={{ pageId: 'home' }}
      />
    );
  }
  return (
    <ScreenHeader
      variant="tab"
      title={`${greeting}, ${getShortName(ownEntry.name)}`}
      subtitle={describeLastPractice(ownEntry.lastSession, nowMs)}
      info={{ pageId: 'home', moduleId: ownEntry.activeModuleId }}
    />
  );
}

function HomeCards({ ownEntry, caseload }: HomeContent) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const moduleId = useActiveModuleId();
  if (caseload.length === 0) {
    return ownEntry ? (
      <>
        <OwnPracticeCard entry={ownEntry} />
        <OwnPracticeDetails entry={ownEntry} />
      </>
    ) : (
      <>
        <FirstStudentCard />
        <ActiveSoundCard />
      </>
    );
  }
  return (
    <>
      {ownEntry ? <OwnPracticeCard entry={ownEntry} /> : <ActiveSoundCard />}
      <ButtonRow>
        {ownEntry && <QuickPracticeButton moduleId={moduleId} audience="child" />}
        <Button
          label="Students"
          icon="people-outline"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('Tabs', { screen: 'Students' })}
          style={tw`grow`}
        />
      </ButtonRow>
      <TitleRow title="Up next" detail="Longest since a session" />
    </>
  );
}

export function HomeScreen() {
  const { tw } = useTheme();
  const caseloadQuery = useCaseload();
  const content = splitEntries(caseloadQuery.data ?? []);
  return (
    <QuickStartProvider>
      <Screen
        header={
          caseloadQuery.isSuccess ? (
            <HomeHeader {...content} />
          ) : (
            <ScreenHeader variant="tab" title="Home" info={{ pageId: 'home' }} />
          )
        }
      >
        <ScreenList
          data={content.caseload}
          initialNumToRender={6}
          renderItem={({ item }) => (
            <StudentRow entry={item} showsAccuracy ActionButton={QuickStartButton} />
          )}
          ListHeaderComponent={
            <View style={tw`gap-3.5 pb-2.5`}>
              {caseloadQuery.isSuccess ? (
                <HomeCards {...content} />
              ) : (
                <QueryPlaceholder queries={[caseloadQuery]} />
              )}
            </View>
          }
        />
      </Screen>
    </QuickStartProvider>
  );
}
