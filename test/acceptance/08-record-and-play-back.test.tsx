import { countRows } from '../support/app-driver';
import { listRecordingPaths } from '../support/device-setup';
import {
  endSession,
  getPlayingClip,
  launchDrill,
  recordTake,
  scoreTrials,
} from '../support/drill-actions';
import { press } from '../support/user-actions';

test('Play back plays the learner’s take, and no file remains after Save', async () => {
  const device = await launchDrill();

  await recordTake();
  await press('Play back');
  const [takePath] = device.recorder.takePaths;
  expect(getPlayingClip(device)).toBe(device.files.getUri(takePath));
  expect(listRecordingPaths(device)).toEqual([takePath]);

  await scoreTrials(1);
  await endSession();
  await press('Save');
  expect(await countRows('Session')).toBe(1);
  expect(listRecordingPaths(device)).toEqual([]);
});
