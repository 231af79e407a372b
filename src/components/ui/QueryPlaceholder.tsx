import type { UseQueryResult } from '@tanstack/react-query';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Stands in for content while any of its `queries` is loading or has failed. */
export function QueryPlaceholder({ queries }: { queries: UseQueryResult[] }) {
  const { tw, colors } = useTheme();
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) {
    return (
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.primary}
        style={tw`py-16`}
      />
    );
  }
  return (
    <EmptyState
      isError
      illustration="alert-circle-outline"
      title="This didn’t load"
      message="Nothing was changed. If it keeps happening, close the app and open it again."
    >
      <Button
        label="Try again"
        onPress={() => failedQueries.forEach((query) => void query.refetch())}
      />
    </EmptyState>
  );
}
