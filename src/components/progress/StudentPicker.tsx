import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { View } from 'react-native';

import { ModuleSwitch } from '@/components/modules/ModuleSwitch';
import { LetterTile } from '@/components/modules/PastelTile';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { LIMITED_TEXT_SCALE, Typography } from '@/components/ui/Typography';
import { filterByName } from '@/domain/caseload';
import type { ModuleId } from '@/domain/steps';
import { getInitials } from '@/domain/student';
import { useTheme } from '@/hooks/useTheme';
import type { CaseloadEntry } from '@/services/caseload';
import type { HistoryKey } from '@/services/level-progress';

const SEARCH_MIN_ENTRIES = 7;
const MAX_LISTED_ENTRIES = 20;

interface StudentPickerProps {
  entries: CaseloadEntry[];
  selectedEntry: CaseloadEntry;
  moduleId: ModuleId;
  onChange: (key: HistoryKey) => void;
}

function StudentPickerForm({
  entries,
  selectedEntry,
  moduleId,
  onChange,
  onClose,
}: StudentPickerProps & { onClose: () => void }) {
  const [query, setQuery] = useState('');
  const matches = filterByName(entries, query);
  const hiddenCount = matches.length - MAX_LISTED_ENTRIES;

  function selectHistory(key: HistoryKey): void {
    onClose();
    onChange(key);
  }

  return (
    <>
      <Section title="Sound">
        <ModuleSwitch
          value={moduleId}
          onChange={(value) => selectHistory({ studentId: selectedEntry.id, moduleId: value })}
        />
      </Section>
      <Section title="Whose progress">
        {entries.length >= SEARCH_MIN_ENTRIES && (
          <SearchField
            placeholder="Search by name"
            value={query}
            onChangeText={setQuery}
            InputComponent={BottomSheetTextInput}
          />
        )}
        <View>
          {matches.slice(0, MAX_LISTED_ENTRIES).map((entry) => (
            <ListRow
              key={entry.id}
              title={entry.name}
              leading={
                <LetterTile
                  moduleId={entry.activeModuleId}
                  size={36}
                  initials={getInitials(entry.name)}
                />
              }
              trailingIcon={entry.id === selectedEntry.id ? 'checkmark' : null}
              onPress={() => selectHistory({ studentId: entry.id, moduleId: entry.activeModuleId })}
            />
          ))}
        </View>
        {matches.length === 0 && (
          <Typography variant="small" tone="secondary">
            No name matches that search.
          </Typography>
        )}
        {hiddenCount > 0 && (
          <Typography
            variant="small"
            tone="secondary"
          >{`Search to find ${hiddenCount} more.`}</Typography>
        )}
      </Section>
    </>
  );
}

export function StudentPicker(props: StudentPickerProps) {
  const { tw } = useTheme();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { selectedEntry, moduleId } = props;
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <PressableSurface
        aria-label={`${selectedEntry.name}, ${moduleId} sound, change`}
        onPress={() => setIsSheetOpen(true)}
        style={tw`min-h-12 flex-row items-center gap-2.5 rounded-3xl bg-muted py-1.5 pl-1.5 pr-4`}
      >
        <LetterTile moduleId={moduleId} size={36} initials={getInitials(selectedEntry.name)} />
        <Typography
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
          style={tw`flex-1`}
        >
          {selectedEntry.name}
        </Typography>
        <Typography
          variant="smallStrong"
          tone="secondary"
          maxFontSizeMultiplier={LIMITED_TEXT_SCALE}
        >{`${moduleId} sound`}</Typography>
        <Icon name="chevron-down" size={18} />
      </PressableSurface>
      {isSheetOpen && (
        <Sheet label="Choose whose progress to show" onClose={closeSheet}>
          <StudentPickerForm {...props} onClose={closeSheet} />
        </Sheet>
      )}
    </>
  );
}
