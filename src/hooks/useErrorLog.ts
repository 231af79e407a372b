import { useMutation, useQuery } from '@tanstack/react-query';

import { clearErrorLog, listErrorLogEntries } from '@/services/error-log';

import { useServices } from './useServices';

export function useErrorLog() {
  const services = useServices();
  const entriesQuery = useQuery({
    queryKey: ['errorLog'],
    queryFn: () => listErrorLogEntries(services),
    staleTime: 0,
  });
  const clearing = useMutation({
    mutationFn: () => clearErrorLog(services),
    onSuccess: () => entriesQuery.refetch(),
    meta: { errorMessage: 'The log couldn’t be cleared. Try again.' },
  });
  const sharing = useMutation({
    mutationFn: () => {
      const lines = (entriesQuery.data ?? []).map(({ createdAt, category, stimulusId, message }) =>
        [new Date(createdAt).toISOString(), category, stimulusId, message]
          .filter(Boolean)
          .join(' '),
      );
      return services.sharing.shareText(
        [`Fivefinch ${services.system.appVersion}`, ...lines].join('\n'),
      );
    },
    meta: { errorMessage: 'The log couldn’t be shared. Try again.' },
  });
  return { entriesQuery, clearLog: () => clearing.mutate(), shareLog: () => sharing.mutate() };
}
