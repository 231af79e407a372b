import type { UseQueryResult } from '@tanstack/react-query';

import type { InfoParams } from '@/navigation/types';

import { QueryPlaceholder } from './QueryPlaceholder';
import { Screen, ScreenScroll } from './Screen';
import { ScreenHeader } from './ScreenHeader';

interface PlaceholderScreenProps {
  title: string;
  info: InfoParams;
  queries: UseQueryResult[];
}

/** The loading and error state of a pushed screen whose header depends on its data. */
export function PlaceholderScreen({ title, info, queries }: PlaceholderScreenProps) {
  return (
    <Screen header={<ScreenHeader title={title} info={info} />}>
      <ScreenScroll>
        <QueryPlaceholder queries={queries} />
      </ScreenScroll>
    </Screen>
  );
}
