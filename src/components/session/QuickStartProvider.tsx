import { createContext, useContext, useState, type ReactNode } from 'react';

import { getAudience } from '@/domain/audience';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useInstalledPacks } from '@/hooks/usePacks';
import type { CaseloadEntry } from '@/services/caseload';
import type { SessionTarget } from '@/services/sessions';

import { SessionSetupSheet } from './SessionSetupSheet';

const OpenSetupContext = createContext<((target: SessionTarget) => void) | null>(null);

/** Hosts the setup sheet for the start buttons below it. */
export function QuickStartProvider({ children }: { children: ReactNode }) {
  const navigation = useAppNavigation();
  const [target, setTarget] = useState<SessionTarget | null>(null);
  return (
    <OpenSetupContext value={setTarget}>
      {children}
      {target && (
        <SessionSetupSheet
          target={target}
          onClose={() => setTarget(null)}
          onStart={(snapshot) => {
            setTarget(null);
            navigation.navigate('Drill', { snapshot });
          }}
        />
      )}
    </OpenSetupContext>
  );
}

/** Sets up the recommended level, or opens Student Detail when the sound needs downloading. */
export function useQuickStart(entry: CaseloadEntry): () => void {
  const navigation = useAppNavigation();
  const openSetup = useContext(OpenSetupContext);
  const isInstalled = useInstalledPacks().some((pack) => pack.id === entry.activeModuleId);
  if (!openSetup) throw new Error('useQuickStart requires a QuickStartProvider');
  return () => {
    if (!isInstalled) return navigation.navigate('StudentDetail', { studentId: entry.id });
    openSetup({
      student: { id: entry.id, name: entry.name },
      audience: getAudience(entry),
      moduleId: entry.activeModuleId,
      stepId: entry.activeStepId ?? 'sentence',
    });
  };
}
