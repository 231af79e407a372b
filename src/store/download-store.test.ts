import { cancelAllDownloads, setActiveDownload } from './download-store';

it('cancels every active download and no finished one', () => {
  const controllers = (['R', 'S', 'L'] as const).map((moduleId) => {
    const controller = new AbortController();
    setActiveDownload(moduleId, { fraction: 0.5, controller });
    return controller;
  });
  setActiveDownload('S', undefined);
  cancelAllDownloads();
  expect(controllers.map(({ signal }) => signal.aborted)).toEqual([true, false, true]);
});
