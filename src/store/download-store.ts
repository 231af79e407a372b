import { create } from 'zustand';

import type { ModuleId } from '@/domain/steps';

export interface ActiveDownload {
  fraction: number;
  controller: AbortController;
}

/** Held in memory only, so no module is left at "downloading" after a kill. */
export const useDownloadStore = create<Partial<Record<ModuleId, ActiveDownload>>>(() => ({}));

export function setActiveDownload(moduleId: ModuleId, download: ActiveDownload | undefined): void {
  useDownloadStore.setState({ [moduleId]: download });
}

export function cancelAllDownloads(): void {
  for (const download of Object.values(useDownloadStore.getState())) download?.controller.abort();
}
