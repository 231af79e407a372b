import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ModuleId } from '@/domain/steps';
import { getTodayTotals, listCaseload } from '@/services/caseload';
import { loadModuleHistory } from '@/services/level-progress';
import type { Services } from '@/services/services';
import { getSessionDetail, getVowelAccuracy, listSessionsSince } from '@/services/session-history';
import { getStudent } from '@/services/students';

import { useCurrentHour } from './useCurrentHour';
import { useServices } from './useServices';

export const recordKeys = {
  all: ['records'] as const,
  caseload: () => [...recordKeys.all, 'caseload'] as const,
  todayTotals: (hourMs: number) => [...recordKeys.all, 'todayTotals', hourMs] as const,
  student: (studentId?: string) => [...recordKeys.all, 'student', studentId] as const,
  history: (studentId: string | undefined, moduleId: ModuleId) =>
    [...recordKeys.student(studentId), moduleId] as const,
  sessionsSince: (studentId: string, startMs: number) =>
    [...recordKeys.student(studentId), 'since', startMs] as const,
  session: (sessionId: string) => [...recordKeys.all, 'session', sessionId] as const,
  vowelAccuracy: (sessionIds: string[]) =>
    [...recordKeys.all, 'vowelAccuracy', sessionIds] as const,
};

const SAVE_FAILED_MESSAGE =
  'That change couldn’t be saved. Check that the phone has free space, then try again.';

interface SubscriptionOptions {
  /** While false, a change to the records causes no render; the data refreshes once it is true. */
  subscribed?: boolean;
}

export function useCaseload(options?: SubscriptionOptions) {
  const services = useServices();
  return useQuery({
    queryKey: recordKeys.caseload(),
    queryFn: () => listCaseload(services),
    ...options,
  });
}

export function useTodayTotals() {
  const services = useServices();
  return useQuery({
    queryKey: recordKeys.todayTotals(useCurrentHour()),
    queryFn: () => getTodayTotals(services),
  });
}

export function useStudent(studentId: string | undefined) {
  const services = useServices();
  return useQuery({
    queryKey: recordKeys.student(studentId),
    queryFn: studentId === undefined ? skipToken : () => getStudent(services, studentId),
  });
}

export function useModuleHistory(
  studentId: string | undefined,
  moduleId: ModuleId,
  options?: SubscriptionOptions,
) {
  const { database } = useServices();
  return useQuery({
    queryKey: recordKeys.history(studentId, moduleId),
    queryFn:
      studentId === undefined
        ? skipToken
        : () => loadModuleHistory(database, { studentId, moduleId }),
    ...options,
  });
}

export function useSessionsSince(studentId: string, startMs: number) {
  const services = useServices();
  return useQuery({
    queryKey: recordKeys.sessionsSince(studentId, startMs),
    queryFn: () => listSessionsSince(services, studentId, startMs),
  });
}

export function useSessionDetail(sessionId: string) {
  const services = useServices();
  return useQuery({
    queryKey: recordKeys.session(sessionId),
    queryFn: () => getSessionDetail(services, sessionId),
  });
}

export function useVowelAccuracy(sessionIds: string[]) {
  const services = useServices();
  return useQuery({
    queryKey: recordKeys.vowelAccuracy(sessionIds),
    queryFn: () => getVowelAccuracy(services, sessionIds),
  });
}

/** A mutation of students or their history. Pass a null `errorMessage` to show the failure inline. */
export function useRecordMutation<Variables = void, Result = unknown>(
  mutateRecords: (services: Services, variables: Variables) => Promise<Result>,
  errorMessage: string | null = SAVE_FAILED_MESSAGE,
) {
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) => mutateRecords(services, variables),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: recordKeys.all }),
    meta: { errorMessage: errorMessage ?? undefined },
  });
}
