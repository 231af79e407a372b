import AsyncStorage from '@react-native-async-storage/async-storage';

import { createFakePlatform, type FakePlatform } from '../fakes/fake-platform';
import type { TestServices } from '../fixtures/services-fixture';

/**
 * From the faulted call onward, `fullDisk` fails every write, while reads and file deletions work,
 * and `kill` fails every call, so that no error handler has any effect.
 */
export type Fault = 'fullDisk' | 'kill';
export const FAULTS: Fault[] = ['fullDisk', 'kill'];

const WRITE_CALL_PATTERN =
  /^(writeFile|moveDirectory|moveDatabase|setItem|CREATE|ALTER|INSERT|REPLACE|UPDATE|DELETE|COMMIT|VACUUM)\b/;

/** Closes the database of `services`. Each call of the result creates a copy of that device. */
export async function captureDevice(services: TestServices): Promise<() => Promise<FakePlatform>> {
  const { files, sqlEngine, packSource, clock } = services;
  sqlEngine.closeDatabase();
  const storageEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  return async () => {
    const platform = createFakePlatform();
    let idCount = 0;
    // Deterministic, so that every run of an operation produces the same state.
    platform.createId = () => `id-${(idCount += 1)}`;
    platform.clock.setEpochMs(clock.getEpochMs());
    platform.sqlEngine.databaseBytes = sqlEngine.databaseBytes;
    platform.packSource.files = packSource.files;
    for (const path of files.listAllPaths()) {
      await platform.files.writeFile(path, files.readFile(path));
    }
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storageEntries as [string, string][]);
    return platform;
  };
}

export interface FaultedRun {
  /** The method name or the start of the SQL statement, for each platform call in order. */
  callNames: string[];
  isRejected: boolean;
}

/** Runs `operation` with `fault` starting at its platform call number `faultIndex`. */
export async function runWithFault(
  platform: FakePlatform,
  { fault, faultIndex }: { fault: Fault; faultIndex: number },
  operation: () => Promise<unknown>,
): Promise<FaultedRun> {
  const callNames: string[] = [];
  const onCall = (callName: string) => {
    callNames.push(callName);
    if (callNames.length <= faultIndex) return;
    if (fault === 'kill') throw new Error('The process was killed');
    if (WRITE_CALL_PATTERN.test(callName)) throw new Error('database or disk is full');
  };

  const restoreFunctions: (() => void)[] = [];
  const interceptMethods = (target: object, methodNames: string[]) => {
    const methods = target as Record<string, (...parameters: unknown[]) => unknown>;
    for (const methodName of methodNames) {
      const method = methods[methodName]!;
      methods[methodName] = async (...parameters) => {
        onCall(methodName);
        return method.apply(target, parameters);
      };
      restoreFunctions.push(() => (methods[methodName] = method));
    }
  };
  interceptMethods(platform.files, ['writeFile', 'listDirectory', 'moveDirectory', 'deletePath']);
  interceptMethods(platform.sqlEngine, ['moveDatabase']);
  interceptMethods(platform.packSource, ['requestFile']);
  interceptMethods(AsyncStorage, ['setItem']);
  platform.sqlEngine.onStatement = (sql) => onCall(sql.trim().replace(/\s+/g, ' ').slice(0, 40));

  const [result] = await Promise.allSettled([operation()]);
  for (const restore of restoreFunctions) restore();
  platform.sqlEngine.onStatement = () => undefined;
  return { callNames, isRejected: result.status === 'rejected' };
}

export const NO_FAULT = { fault: 'kill', faultIndex: Infinity } as const;

/** The index of every call. Of a repeated call, such as a media write: the first three and the last. */
export function selectFaultIndexes(callNames: string[]): number[] {
  return callNames.flatMap((callName, index) => {
    const earlierCount = callNames.slice(0, index).filter((name) => name === callName).length;
    return earlierCount < 3 || index === callNames.lastIndexOf(callName) ? [index] : [];
  });
}
