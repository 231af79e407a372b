import { ModuleCard } from '@/components/modules/ModuleCard';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { MODULE_IDS } from '@/domain/steps';

export function ManageModulesScreen() {
  return (
    <Screen header={<ScreenHeader title="Manage modules" info={{ pageId: 'modules' }} />}>
      <ScreenScroll>
        {MODULE_IDS.map((moduleId) => (
          <ModuleCard key={moduleId} moduleId={moduleId} isManaged />
        ))}
        <Typography variant="small" tone="secondary" isCentered>
          Updating or removing a sound never changes saved sessions.
        </Typography>
      </ScreenScroll>
    </Screen>
  );
}
