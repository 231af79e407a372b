import { useRoute } from '@react-navigation/native';
import { View } from 'react-native';

import { DrillSettings } from '@/components/settings/DrillSettings';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { Typography } from '@/components/ui/Typography';
import { MODULE_IDS } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCsvExport } from '@/hooks/useExports';
import { useInstalledPacks } from '@/hooks/usePacks';
import { useCaseload } from '@/hooks/useRecords';
import { useServices } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';

export function SettingsScreen() {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const isTab = useRoute().name === 'Settings';
  const { appVersion } = useServices().system;
  const installedCount = useInstalledPacks().length;
  const hasSessions = useCaseload().data?.some((entry) => entry.lastSession !== null);
  const csvExport = useCsvExport();
  return (
    <Screen
      header={
        <ScreenHeader
          variant={isTab ? 'tab' : 'pushed'}
          title="Settings"
          info={{ pageId: 'settings' }}
        />
      }
    >
      <ScreenScroll>
        <View style={tw`gap-6`}>
          <DrillSettings />
          <Section title="Sounds and data">
            <View>
              <ListRow
                title="Manage modules"
                value={`${installedCount} of ${MODULE_IDS.length} ready`}
                onPress={() => navigation.navigate('ManageModules')}
              />
              <ListRow title="Back up and restore" onPress={() => navigation.navigate('Backup')} />
              {hasSessions && (
                <ListRow
                  title="Export all sessions"
                  value="CSV"
                  trailingIcon="share-outline"
                  isDisabled={csvExport.isPending}
                  onPress={() => csvExport.mutate(null)}
                />
              )}
            </View>
          </Section>
          <Section title="Help">
            <View>
              <ListRow
                title="How the program works"
                onPress={() => navigation.navigate('Info', { pageId: 'program' })}
              />
              <ListRow title="Error log" onPress={() => navigation.navigate('ErrorLog')} />
              <ListRow title="About and credits" onPress={() => navigation.navigate('About')} />
            </View>
          </Section>
        </View>
        <View>
          <Button
            label="Erase all data"
            variant="plainDanger"
            onPress={() => navigation.navigate('Erase')}
          />
          <Typography
            variant="caption"
            tone="secondary"
            isCentered
          >{`Fivefinch ${appVersion}`}</Typography>
        </View>
      </ScreenScroll>
    </Screen>
  );
}
