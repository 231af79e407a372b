import { View } from 'react-native';

import { NumberedSteps } from '@/components/info/NumberedSteps';
import { ScoringGuide } from '@/components/info/ScoringGuide';
import { Accordion } from '@/components/ui/Accordion';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { COLUMN_CLASSES, Screen, ScreenScroll } from '@/components/ui/Screen';
import { TitleRow } from '@/components/ui/TitleRow';
import { Typography } from '@/components/ui/Typography';
import { getInfoPage } from '@/constants/info';
import { getDefaultAudience } from '@/domain/audience';
import { useActiveModuleId } from '@/hooks/usePacks';
import { useCaseload } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import type { StackScreenProps } from '@/navigation/types';

export function InfoScreen({ route, navigation }: StackScreenProps<'Info'>) {
  const { tw } = useTheme();
  const activeModuleId = useActiveModuleId();
  const defaultAudience = getDefaultAudience(useCaseload().data ?? []);
  const { pageId, moduleId = activeModuleId, audience = defaultAudience } = route.params;
  const page = getInfoPage(pageId, { moduleId, audience });

  const header = (
    <View style={tw`${COLUMN_CLASSES} flex-row items-center gap-3 pb-3 pt-2`}>
      <View style={tw`flex-1`}>
        <Typography variant="overline" tone="secondary">
          How it works
        </Typography>
        <Typography variant="tabTitle" role="heading">
          {page.title}
        </Typography>
      </View>
      <IconButton icon="close" label="Close" onPress={() => navigation.goBack()} />
    </View>
  );

  return (
    <Screen header={header}>
      <ScreenScroll>
        <Typography tone="secondary">{page.intro}</Typography>
        <NumberedSteps steps={page.steps} />
        {page.scoring && <ScoringGuide rows={page.scoring} />}
        <View style={tw`gap-2.5 pt-1`}>
          <TitleRow title={page.sectionsTitle} />
          {page.sections.map((section, index) => (
            <Accordion key={section.title} {...section} isInitiallyExpanded={index === 0} />
          ))}
        </View>
        {pageId !== 'program' && (
          <ListRow
            title="How the program works"
            onPress={() => navigation.push('Info', { pageId: 'program', moduleId, audience })}
          />
        )}
      </ScreenScroll>
    </Screen>
  );
}
