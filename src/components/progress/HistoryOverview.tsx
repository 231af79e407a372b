import { useState } from 'react';

import type { SavedSession } from '@/domain/session';
import { STEP_IDS, type ModuleId, type StepId } from '@/domain/steps';
import type { ExportedStudent } from '@/services/export';

import { ExportButtons } from './ExportButtons';
import { SessionTableHeader } from './SessionTable';
import { StepChips } from './StepChips';
import { ListeningTotals, StepTrend } from './StepTrend';

interface HistoryOverviewProps {
  student: ExportedStudent;
  moduleId: ModuleId;
  /** Oldest first. */
  sessions: SavedSession[];
}

/** Everything on Progress above the rows of the session table. */
export function HistoryOverview({ student, moduleId, sessions }: HistoryOverviewProps) {
  const [chosenStepId, setChosenStepId] = useState<StepId | null>(null);
  const stepIds = STEP_IDS.filter((id) => sessions.some((session) => session.stepId === id));
  const latestScoredSession = sessions.filter((session) => session.stepId !== 'bombard').at(-1);
  const stepId =
    stepIds.find((id) => id === chosenStepId) ?? latestScoredSession?.stepId ?? 'bombard';
  const stepSessions = sessions.filter((session) => session.stepId === stepId);
  const exportButtons = <ExportButtons student={student} moduleId={moduleId} />;
  return (
    <>
      <StepChips stepIds={stepIds} value={stepId} onChange={setChosenStepId} />
      {stepId === 'bombard' ? (
        <>
          <ListeningTotals sessions={stepSessions} />
          {exportButtons}
        </>
      ) : (
        // The key returns the chart to its latest page when a session is added or deleted.
        <StepTrend
          key={`${stepId}/${stepSessions.length}`}
          sessions={stepSessions}
          actions={exportButtons}
        />
      )}
      <SessionTableHeader />
    </>
  );
}
