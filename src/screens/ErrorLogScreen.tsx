import { format } from 'date-fns/format';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen, ScreenList } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TitleRow } from '@/components/ui/TitleRow';
import { Typography } from '@/components/ui/Typography';
import { useErrorLog } from '@/hooks/useErrorLog';
import { useTheme } from '@/hooks/useTheme';
import type { StackScreenProps } from '@/navigation/types';
import type { ErrorCategory, ErrorLogEntry } from '@/services/error-log';

const CATEGORY_TITLES: Record<ErrorCategory, string> = {
  audio: 'Audio didn’t play',
  picture: 'Picture didn’t load',
  recording: 'Recording failed',
  download: 'Download failed',
  storage: 'Storage problem',
  crash: 'App error',
};

function ErrorLogCard({ entry }: { entry: ErrorLogEntry }) {
  const { tw } = useTheme();
  return (
    <Card style={tw`mb-2.5 gap-1`}>
      <TitleRow
        title={CATEGORY_TITLES[entry.category]}
        detail={format(entry.createdAt, 'MMM d, h:mm a')}
      />
      {entry.stimulusId !== null && (
        <Typography variant="smallStrong" selectable>
          {entry.stimulusId}
        </Typography>
      )}
      <Typography variant="small" tone="secondary" selectable>
        {entry.message}
      </Typography>
    </Card>
  );
}

export function ErrorLogScreen({ navigation }: StackScreenProps<'ErrorLog'>) {
  const { tw } = useTheme();
  const { entriesQuery, clearLog, shareLog } = useErrorLog();
  const entries = entriesQuery.data ?? [];
  const footer = entries.length > 0 && (
    <ButtonRow>
      <Button label="Clear" variant="outline" onPress={clearLog} style={tw`grow`} />
      <Button label="Share" icon="share-outline" onPress={shareLog} style={tw`grow-2`} />
    </ButtonRow>
  );
  return (
    <Screen
      header={
        <ScreenHeader
          title="Error log"
          subtitle="Newest first. It holds no names."
          info={{ pageId: 'errorLog' }}
        />
      }
      footer={footer}
    >
      <ScreenList
        data={entries}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <ErrorLogCard entry={item} />}
        ListEmptyComponent={
          entriesQuery.isSuccess ? (
            <EmptyState
              illustration="checkmark-done"
              title="No errors"
              message="If a clip won’t play or a download fails, it shows here."
            >
              <Button
                label="Back to Settings"
                variant="outline"
                onPress={() => navigation.goBack()}
              />
            </EmptyState>
          ) : (
            <QueryPlaceholder queries={[entriesQuery]} />
          )
        }
      />
    </Screen>
  );
}
