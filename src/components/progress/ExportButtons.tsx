import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import type { ModuleId } from '@/domain/steps';
import { useCsvExport, useProgressNote } from '@/hooks/useExports';
import { useCaseload } from '@/hooks/useRecords';
import { useTheme } from '@/hooks/useTheme';
import type { ExportedStudent } from '@/services/export';

export function ExportButtons({
  student,
  moduleId,
}: {
  student: ExportedStudent;
  moduleId: ModuleId;
}) {
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasOtherStudents = (useCaseload().data?.length ?? 0) > 1;
  const csvExport = useCsvExport();
  const progressNote = useProgressNote(student, moduleId);

  function exportCsv(exportedStudent: ExportedStudent | null): void {
    setIsSheetOpen(false);
    csvExport.mutate(exportedStudent);
  }

  return (
    <ButtonRow>
      <Button
        label="Export CSV"
        icon="share-outline"
        variant="outline"
        size="small"
        isBusy={csvExport.isPending}
        onPress={() => (hasOtherStudents ? setIsSheetOpen(true) : exportCsv(student))}
        style={tw`grow`}
      />
      <Button
        label="Progress note"
        icon="document-text-outline"
        variant="outline"
        size="small"
        isBusy={progressNote.isPending}
        onPress={() => progressNote.mutate()}
        style={tw`grow`}
      />
      {isSheetOpen && (
        <Sheet label="Export CSV" onClose={() => setIsSheetOpen(false)}>
          <View>
            <Typography variant="title" role="heading">
              Export CSV
            </Typography>
            <Typography variant="small" tone="secondary">
              One row per session, for every sound. Notes are left out.
            </Typography>
          </View>
          <View>
            <ListRow
              title={`Only ${student.name}`}
              trailingIcon="share-outline"
              onPress={() => exportCsv(student)}
            />
            <ListRow
              title="Everyone"
              subtitle="Including archived"
              trailingIcon="share-outline"
              onPress={() => exportCsv(null)}
            />
          </View>
        </Sheet>
      )}
    </ButtonRow>
  );
}
