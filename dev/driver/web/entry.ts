import { createElement, useState } from 'react';

import { App } from '@/App';
import type { Platform } from '@/services/platform';
import { openServices } from '@/services/startup';

import { addSampleStudent, type SampleStudent } from '../../sample-students';
import { startPreview } from '../../web/start-preview';
import { injectFaults, setFaults } from './faults';
import { applyTextScale, setFontScale } from './font-scale';
import { waitForStableLayout } from './layout';
import { controlPlayback, playbackControls } from './playback';
import { observeRecorder, recorderControls } from './recorder';
import { controlClock, timeControls } from './time';

/** The app's caches do not see the new rows until the page is reloaded. */
async function addStudents(platform: Platform, samples: SampleStudent[]): Promise<void> {
  const services = await openServices(platform);
  // A journal file makes each of the many transactions slow in a browser.
  await services.database.run('PRAGMA journal_mode = MEMORY');
  await services.database.run('PRAGMA synchronous = OFF');
  for (const sample of samples) await addSampleStudent(services, sample);
}

function createControls(platform: Platform) {
  return {
    ...playbackControls,
    ...recorderControls,
    ...timeControls,
    setFaults,
    setFontScale,
    waitForLayout: () => waitForStableLayout(applyTextScale),
    addStudents: (samples: SampleStudent[]) => addStudents(platform, samples),
  };
}

export type DriverControls = ReturnType<typeof createControls>;

declare global {
  /** What a script can change about the simulated phone. */
  var driverControls: DriverControls;
}

/** The preview's app, on a platform that scripts control through `driverControls`. */
function ControlledApp({ platform }: { platform: Platform }) {
  const [controlledPlatform] = useState(() => {
    Object.assign(globalThis, { driverControls: createControls(platform) });
    return injectFaults({
      ...platform,
      playback: controlPlayback(platform.playback),
      recorder: observeRecorder(platform.recorder),
      clock: controlClock(platform.clock),
    });
  });
  return createElement(App, { platform: controlledPlatform });
}

startPreview(ControlledApp);
