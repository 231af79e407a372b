import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { flashError } from './flash';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isErrorHandled` marks a failure that is expected, or that the service logs itself. */
    queryMeta: { isErrorHandled?: boolean };
    mutationMeta: { isErrorHandled?: boolean; errorMessage?: string };
  }
}

export function createQueryClient(logFailure: (error: unknown) => void): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      onError: (error, query) => {
        if (!query.meta?.isErrorHandled) logFailure(error);
      },
    }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { meta }) => {
        if (!meta?.isErrorHandled) logFailure(error);
        if (meta?.errorMessage) flashError(meta.errorMessage);
      },
    }),
    // The data is local and changes only through mutations, which invalidate it.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}
