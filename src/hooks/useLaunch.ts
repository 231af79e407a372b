import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { SessionSnapshot } from '@/domain/session';
import { createQueryClient } from '@/lib/query-client';
import { listCaseload } from '@/services/caseload';
import { listDrafts } from '@/services/drafts';
import { logError } from '@/services/error-log';
import { listModulePacks } from '@/services/packs/pack-repository';
import type { Platform } from '@/services/platform';
import type { Services } from '@/services/services';
import { DatabaseOpenError, openServices, setDamagedDatabaseAside } from '@/services/startup';

import { packKeys } from './usePacks';
import { recordKeys } from './useRecords';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; reason: DatabaseOpenError['reason']; services?: Services }
  | { status: 'ready'; services: Services; queryClient: QueryClient; drafts: SessionSnapshot[] };

/** Loads what the first screen needs, so that it appears complete. Reuses open `services`. */
async function launchApp(platform: Platform, openedServices?: Services): Promise<LaunchState> {
  let services = openedServices;
  try {
    const readyServices = (services ??= await openServices(platform));
    const queryClient = createQueryClient(
      (error) => void logError(readyServices, 'storage', error),
    );
    queryClient.setQueryData(packKeys.list(), await listModulePacks(services));
    await queryClient.prefetchQuery({
      queryKey: recordKeys.caseload(),
      queryFn: () => listCaseload(readyServices),
    });
    return { status: 'ready', services, queryClient, drafts: await listDrafts(services) };
  } catch (error) {
    return {
      status: 'failed',
      reason: error instanceof DatabaseOpenError ? error.reason : 'unavailable',
      services,
    };
  }
}

export function useLaunch(platform: Platform) {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  useEffect(() => {
    void launchApp(platform).then(setState);
  }, [platform]);

  async function relaunch(): Promise<void> {
    if (state.status === 'loading') return;
    setState({ status: 'loading' });
    setState(await launchApp(platform, state.services));
  }

  async function startOver(): Promise<void> {
    try {
      await setDamagedDatabaseAside(platform);
      await relaunch();
    } catch {
      setState({ status: 'failed', reason: 'unavailable' });
    }
  }

  return { state, relaunch: () => void relaunch(), startOver: () => void startOver() };
}
