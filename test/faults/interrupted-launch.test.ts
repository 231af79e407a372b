import { getScalar } from '@/services/database/database';
import { MIGRATIONS } from '@/services/database/migrations';
import { migrateDatabase } from '@/services/database/open-database';
import { setDamagedDatabaseAside } from '@/services/startup';

import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';
import { addTestHistory, readDeviceState } from '../fixtures/history-fixture';
import { createTestServices, relaunchServices } from '../fixtures/services-fixture';
import { captureDevice, FAULTS, NO_FAULT, runWithFault } from './fault-injection';

describe.each(FAULTS)('with the fault %s at each platform call', (fault) => {
  /** Calls `verify` with the device after each faulted run of `operation`. */
  async function forEachFault(
    createDevice: () => Promise<FakePlatform>,
    operation: (platform: FakePlatform) => Promise<unknown>,
    verify: (platform: FakePlatform, isRejected: boolean) => Promise<void>,
  ): Promise<void> {
    const device = await createDevice();
    const { callNames } = await runWithFault(device, NO_FAULT, () => operation(device));
    for (const faultIndex of callNames.keys()) {
      const platform = await createDevice();
      const run = await runWithFault(platform, { fault, faultIndex }, () => operation(platform));
      await verify(platform, run.isRejected);
    }
  }

  it('the launch after an interrupted first launch succeeds', async () => {
    const expectedState = await readDeviceState(await createTestServices());
    await forEachFault(
      async () => createFakePlatform(),
      relaunchServices,
      async (platform) => {
        expect(await readDeviceState(await relaunchServices(platform))).toEqual(expectedState);
      },
    );
  });

  it('an interrupted launch loses no record or recording', async () => {
    const services = await createTestServices();
    await addTestHistory(services);
    const expectedState = await readDeviceState(services);
    await forEachFault(
      await captureDevice(services),
      relaunchServices,
      async (platform, isRejected) => {
        if (fault === 'fullDisk') expect(isRejected).toBe(false);
        expect(await readDeviceState(await relaunchServices(platform))).toEqual(expectedState);
      },
    );
  });

  it('an interrupted migration is applied exactly once by the next launch', async () => {
    const services = await createTestServices();
    await addTestHistory(services);
    const migrations = [
      ...MIGRATIONS,
      `ALTER TABLE Student ADD COLUMN visitCount INTEGER NOT NULL DEFAULT 0;
       UPDATE Student SET visitCount = visitCount + 1`,
      'UPDATE Student SET visitCount = visitCount + 10',
    ];
    const migrate = async ({ sqlEngine }: FakePlatform) => {
      const connection = await sqlEngine.openDatabase();
      await migrateDatabase(connection, migrations);
      return connection;
    };
    await forEachFault(await captureDevice(services), migrate, async (platform) => {
      const connection = await migrate(platform);
      expect(await getScalar(connection, 'SELECT sum(visitCount) FROM Student')).toBe(3 * 11);
    });
  });

  it('setting a damaged database aside keeps its recordings', async () => {
    const services = await createTestServices();
    await addTestHistory(services);
    const copyDevice = await captureDevice(services);
    services.sqlEngine.databaseBytes!.fill(7, 0, 100);
    await forEachFault(copyDevice, setDamagedDatabaseAside, async (platform) => {
      await relaunchServices(platform).catch(async () => {
        await setDamagedDatabaseAside(platform);
        await relaunchServices(platform);
      });
      expect(platform.files.listAllPaths('documents/damaged/')).toHaveLength(5);
    });
  });
});
