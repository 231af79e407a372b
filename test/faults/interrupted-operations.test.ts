import { isDeepStrictEqual } from 'node:util';

import { restoreBackup } from '@/services/backup/restore-backup';
import { eraseAllData } from '@/services/erase';
import { installPack, removePack } from '@/services/packs/pack-installer';
import { saveSession } from '@/services/sessions';
import { deleteStudent } from '@/services/students';

import { createBackupBytes, inspectBytes } from '../fixtures/backup-fixture';
import { addTestHistory, readDeviceState } from '../fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  publishTestPack,
  relaunchServices,
  type TestServices,
} from '../fixtures/services-fixture';
import {
  captureDevice,
  FAULTS,
  NO_FAULT,
  runWithFault,
  selectFaultIndexes,
  type Fault,
} from './fault-injection';

type DeviceState = Awaited<ReturnType<typeof readDeviceState>>;

interface Scenario {
  operation: (services: TestServices) => Promise<unknown>;
  /** The part of the state that must be all or nothing. */
  selectState?: (state: DeviceState) => unknown;
  /** Whether a rejection is allowed after the commit. */
  mayRejectAfterCommit?: boolean;
}

/** Faults each platform call of the operation in turn, relaunches and compares the state. */
async function expectAllOrNothing(device: TestServices, fault: Fault, scenario: Scenario) {
  const { operation, selectState = (state) => state, mayRejectAfterCommit } = scenario;
  const copyDevice = await captureDevice(device);
  const runScenario = async (injection: Parameters<typeof runWithFault>[1], task = operation) => {
    const services = await relaunchServices(await copyDevice());
    const run = await runWithFault(services, injection, () => task(services));
    const state = selectState(await readDeviceState(await relaunchServices(services)));
    return { ...run, state };
  };
  const before = await runScenario(NO_FAULT, async () => undefined);
  const after = await runScenario(NO_FAULT);
  expect(after.isRejected).toBe(false);
  expect(after.state).not.toEqual(before.state);

  for (const faultIndex of selectFaultIndexes(after.callNames)) {
    const { state, isRejected } = await runScenario({ fault, faultIndex });
    // A killed process reports nothing. Otherwise the result must match what was stored.
    const isResultBinding = fault === 'fullDisk' && !(isRejected && mayRejectAfterCommit);
    const isUnchanged = isResultBinding ? isRejected : isDeepStrictEqual(state, before.state);
    const faultedCall = `${faultIndex}: ${after.callNames[faultIndex]}`;
    expect({ faultedCall, state }).toEqual({
      faultedCall,
      state: isUnchanged ? before.state : after.state,
    });
  }
}

describe.each(FAULTS)('with the fault %s at each platform call', (fault) => {
  let device: TestServices;
  let history: Awaited<ReturnType<typeof addTestHistory>>;

  beforeEach(async () => {
    device = await createTestServices();
    history = await addTestHistory(device);
  });

  it('Save stores the whole session or keeps its draft', () =>
    expectAllOrNothing(device, fault, {
      operation: (services) => saveSession(services, history.draft, 'wordInitial'),
      // The resume position is written after the commit; losing it only repeats some stimuli.
      selectState: (state) => ({ ...state, resumePositions: null }),
    }));

  it('deleting a student removes all of their data or none', () =>
    expectAllOrNothing(device, fault, {
      operation: (services) => deleteStudent(services, history.avaId),
    }));

  it.each(['first install', 'update'])('the %s of a pack is complete or absent', async (kind) => {
    if (kind === 'update') await installTestPack(device);
    publishTestPack(device, 'R', { manifest: { version: 2 } });
    const options = { signal: new AbortController().signal, onProgress: () => undefined };
    await expectAllOrNothing(device, fault, {
      operation: (services) => installPack(services, 'R', options),
    });
  });

  it('removing a pack removes all of it or none', async () => {
    await installTestPack(device);
    await expectAllOrNothing(device, fault, { operation: (services) => removePack(services, 'R') });
  });

  it("a restore ends with the backup's records and settings or with the previous ones", async () => {
    const bytes = await createBackupBytes(device);
    await deleteStudent(device, history.zoeId);
    await device.settingsStore.updateState((settings) => ({ ...settings, masteryThreshold: 60 }));
    await expectAllOrNothing(device, fault, {
      operation: async (services) => {
        await inspectBytes(services, bytes);
        await restoreBackup(services);
      },
    });
  });

  it('an erase removes everything or nothing', async () => {
    await installTestPack(device);
    await expectAllOrNothing(device, fault, {
      operation: eraseAllData,
      mayRejectAfterCommit: true,
    });
  });
});
