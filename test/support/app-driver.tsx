import { setImmediate as waitForImmediate } from 'node:timers/promises';
import { format } from 'node:util';

import { act, render, screen } from '@testing-library/react-native';
import { AppState, BackHandler, type AppStateStatus } from 'react-native';

import { App } from '@/App';
import type { SqlConnection } from '@/services/platform';

import { changeAppState } from '../fakes/app-state';
import type { FakePlatform } from '../fakes/fake-platform';

/** Exceeds the longest chain of query, render and effect that one action starts. */
const SETTLE_ROUND_COUNT = 8;
const TIME_STEP_MS = 50;

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

let launchedPlatform: FakePlatform;
let openDatabaseSpy: jest.SpyInstance<Promise<SqlConnection>>;
let backListeners: Parameters<typeof BackHandler.addEventListener>[1][];
let consoleMessages: string[];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.mocked(AppState.addEventListener).mockClear();
  backListeners = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    backListeners.push(listener);
    return { remove: () => (backListeners = backListeners.filter((other) => other !== listener)) };
  });
  consoleMessages = [];
  for (const method of ['error', 'warn'] as const) {
    jest.spyOn(console, method).mockImplementation((...values) => {
      consoleMessages.push(format(...values));
    });
  }
});

afterEach(async () => {
  await waitForImmediate();
  jest.clearAllTimers();
  launchedPlatform?.sqlEngine.closeDatabase();
  expect(takeConsoleMessages()).toEqual([]);
});

/** Returns and clears the console's errors and warnings. Any that remain fail the test. */
export function takeConsoleMessages(): string[] {
  return consoleMessages.splice(0);
}

async function runTimers(durationMs: number): Promise<void> {
  await act(async () => {
    launchedPlatform.clock.advanceBy(durationMs);
    jest.advanceTimersByTime(durationMs);
    await waitForImmediate();
  });
}

/** Runs every pending promise, render and zero-delay timer. No time passes. */
async function settleApp(): Promise<void> {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await runTimers(0);
}

export async function performAction(action: () => unknown): Promise<void> {
  // As on a phone, the action's own updates render before any promise resolves.
  act(() => void action());
  await settleApp();
}

/** Advances the timers and the fake clock together, and renders after each step. */
export async function advanceTime(durationMs: number, stepMs = TIME_STEP_MS): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += stepMs) {
    await runTimers(Math.min(stepMs, durationMs - elapsedMs));
  }
  await settleApp();
}

/** Advances time in one step, for a long wait in which no timer starts another. */
export function skipTime(durationMs: number): Promise<void> {
  return advanceTime(durationMs, durationMs);
}

/** Opens a new database connection, which closes that of any `TestServices` on `platform`. */
export async function launchApp(platform: FakePlatform): Promise<void> {
  launchedPlatform = platform;
  openDatabaseSpy = jest.spyOn(platform.sqlEngine, 'openDatabase');
  render(<App platform={platform} />);
  await settleApp();
}

/** The database closes first, so that no unmount effect can write, as after a kill. */
export async function killAndRelaunchApp(): Promise<void> {
  launchedPlatform.sqlEngine.closeDatabase();
  await performAction(() => screen.unmount());
  await launchApp(launchedPlatform);
}

/** Reads through the app's own connection, because opening another would close it. */
async function queryRows<Row>(sql: string): Promise<Row[]> {
  const connection: SqlConnection = await openDatabaseSpy.mock.results.at(-1)!.value;
  return connection.getAll<Row>(sql);
}

export async function countRows(tableName: string): Promise<number> {
  return (await queryRows(`SELECT 1 FROM ${tableName}`)).length;
}

export async function listLoggedStimulusIds(): Promise<string[]> {
  const rows = await queryRows<{ stimulusId: string }>(
    'SELECT stimulusId FROM ErrorLogEntry WHERE stimulusId IS NOT NULL ORDER BY id',
  );
  return rows.map(({ stimulusId }) => stimulusId);
}

export function setAppState(status: AppStateStatus): Promise<void> {
  return performAction(() => changeAppState(status));
}

/** As on Android, a listener of the app receives the press before the navigator does. */
export function pressBackButton(): Promise<void> {
  return performAction(() => {
    if (launchedPlatform.system.pressBackButton()) return;
    backListeners.at(-1)?.({ type: 'hardwareBackPress', timeStamp: 0 });
  });
}
