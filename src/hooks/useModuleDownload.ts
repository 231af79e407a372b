import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { ModuleId } from '@/domain/steps';
import { getDownloadFailureCause, type DownloadFailureCause } from '@/services/packs/pack-errors';
import { fetchManifest, installPack, removePack } from '@/services/packs/pack-installer';
import type { Services } from '@/services/services';
import { setActiveDownload, useDownloadStore } from '@/store/download-store';

import { packKeys, useModulePacks } from './usePacks';
import { useServices } from './useServices';

const MANIFESTS_KEY = ['manifests'];

export type ModuleStatus =
  | { type: 'notInstalled'; sizeBytes: number | null }
  | { type: 'downloading'; fraction: number }
  | { type: 'failed'; cause: DownloadFailureCause | null }
  | { type: 'locked' }
  | {
      type: 'ready';
      sizeBytes: number;
      version: number;
      hasUpdate: boolean;
      updateFailure: DownloadFailureCause | null;
    };

/** Resolves when the user cancels, so that a cancellation does not show as a failure. */
async function downloadPack(services: Services, moduleId: ModuleId): Promise<void> {
  const controller = new AbortController();
  const onProgress = (fraction: number) => setActiveDownload(moduleId, { controller, fraction });
  onProgress(0);
  // The system suspends the app, and its requests, when the screen locks.
  const releaseScreen = services.system.keepScreenAwake();
  try {
    await installPack(services, moduleId, { signal: controller.signal, onProgress });
  } catch (error) {
    if (!controller.signal.aborted) throw error;
  } finally {
    releaseScreen();
  }
}

export function useModuleDownload(moduleId: ModuleId) {
  const services = useServices();
  const queryClient = useQueryClient();
  const pack = useModulePacks().data?.[moduleId];
  // Whole percentages limit a download to 100 renders.
  const downloadPercent = useDownloadStore((downloads) => {
    const download = downloads[moduleId];
    return download ? Math.floor(download.fraction * 100) : null;
  });

  const manifestQuery = useQuery({
    queryKey: [...MANIFESTS_KEY, moduleId],
    queryFn: ({ signal }) => fetchManifest(services, moduleId, signal),
    staleTime: 0,
    meta: { isErrorHandled: true },
  });
  const refreshPacks = () => queryClient.invalidateQueries({ queryKey: packKeys.all });
  const installation = useMutation({
    mutationFn: () => downloadPack(services, moduleId),
    onSettled: async () => {
      void queryClient.invalidateQueries({ queryKey: MANIFESTS_KEY });
      await refreshPacks();
      setActiveDownload(moduleId, undefined);
    },
    meta: { isErrorHandled: true },
  });
  const removal = useMutation({
    mutationFn: () => removePack(services, moduleId),
    onSuccess: () => installation.reset(),
    onSettled: refreshPacks,
    meta: { errorMessage: `The ${moduleId} sound couldn’t be removed. Try again.` },
  });

  function startDownload(): void {
    // A second mutation would clear the running download's progress when it settled.
    if (!useDownloadStore.getState()[moduleId]) installation.mutate();
  }

  function getStatus(): ModuleStatus {
    if (downloadPercent !== null) return { type: 'downloading', fraction: downloadPercent / 100 };
    const manifest = manifestQuery.data;
    const installFailure = installation.error && getDownloadFailureCause(installation.error);
    if (pack?.status === 'ready') {
      const hasUpdate = manifest !== undefined && manifest.version > pack.version;
      return {
        type: 'ready',
        sizeBytes: pack.sizeBytes,
        version: pack.version,
        hasUpdate,
        updateFailure: installFailure,
      };
    }
    const cause =
      installFailure ?? (manifestQuery.error && getDownloadFailureCause(manifestQuery.error));
    if (cause === 'appTooOld' || (pack?.status === 'locked' && !manifest))
      return { type: 'locked' };
    if (cause !== null || pack?.status === 'failed') return { type: 'failed', cause };
    return { type: 'notInstalled', sizeBytes: manifest?.sizeBytes ?? null };
  }

  return {
    status: getStatus(),
    startDownload,
    cancelDownload: () => useDownloadStore.getState()[moduleId]?.controller.abort(),
    removeModule: () => removal.mutate(),
  };
}
