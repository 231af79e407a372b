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
import {
  closeIfCorrupt,
  DatabaseOpenError,
  openServices,
  setDamagedDatabaseAside,
} from '@/services/startup';
import { cancelAllDownloads } from '@/store/download-store';

import { packKeys } from './usePacks';
import { recordKeys } from './useRecords';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'failed'; reason: DatabaseOpenError['reason']; services?: Services }
  | { status: 'ready'; services: Services; queryClient: QueryClient; drafts: SessionSnapshot[] };

/** Loads what the first screen needs, so that it appears complete. */
async function loadReadyState(services: Services, onCorruption: () => void): Promise<LaunchState> {
  async function handleFailure(error: unknown): Promise<void> {
    await logError(services, 'storage', error);
    // The check rejects when an earlier failure has closed the database already.
    if (await closeIfCorrupt(services.database, error).catch(() => false)) onCorruption();
  }

  const queryClient = createQueryClient((error) => void handleFailure(error));
  queryClient.setQueryData(packKeys.list(), await listModulePacks(services));
  const drafts = await listDrafts(services);
  // A prefetch never rejects: Home shows the failure, and Settings stays reachable.
  await queryClient.prefetchQuery({
    queryKey: recordKeys.caseload(),
    queryFn: () => listCaseload(services),
  });
  return { status: 'ready', services, queryClient, drafts };
}

/** Reuses `openedServices` after a crash, because the app has one database connection. */
async function launchApp(
  platform: Platform,
  setState: (state: LaunchState) => void,
  openedServices?: Services,
): Promise<void> {
  const reportCorruption = () => setState({ status: 'failed', reason: 'corrupt' });
  let services = openedServices;
  try {
    services ??= await openServices(platform);
    setState(await loadReadyState(services, reportCorruption));
  } catch (error) {
    if (services && (await closeIfCorrupt(services.database, error))) return reportCorruption();
    const reason = error instanceof DatabaseOpenError ? error.reason : 'unavailable';
    setState({ status: 'failed', reason, services });
  }
}

export function useLaunch(platform: Platform) {
  const [state, setState] = useState<LaunchState>({ status: 'loading' });
  useEffect(() => {
    void launchApp(platform, setState);
    // The next launch deletes the directories of downloads in progress.
    return cancelAllDownloads;
  }, [platform]);

  async function relaunch(): Promise<void> {
    if (state.status === 'loading') return;
    setState({ status: 'loading' });
    await launchApp(platform, setState, state.services);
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
