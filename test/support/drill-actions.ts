import { fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_GUARD_MS } from '@/domain/session-reducer';

import type { TestServices } from '../fixtures/services-fixture';
import { launchApp, performAction, skipTime } from './app-driver';
import { createDevice, seedStudent, type DeviceOptions, type StudentOptions } from './device-setup';
import { enterText, getButton, press, selectOption } from './user-actions';

export type LaunchOptions = DeviceOptions & StudentOptions;

export const QUICK_START_BUTTON = /^(Start a session with|Continue my practice)/;
export const STUDENT_ROW = /^Ava T\., R/;

/** Launches to Home with the R pack and one student. */
export async function launchWithStudent(options: LaunchOptions = {}): Promise<TestServices> {
  const device = await createDevice(options);
  await seedStudent(device, options);
  await launchApp(device);
  return device;
}

/** Launches to the setup sheet of the student's active step, Word Initial by default. */
export async function launchSetupSheet(options: LaunchOptions = {}): Promise<TestServices> {
  const device = await launchWithStudent({ stepId: 'wordInitial', ...options });
  await press(QUICK_START_BUTTON);
  return device;
}

/** Launches to the first card. Each clip plays until the test calls `finishClip`. */
export async function launchDrill(options: LaunchOptions = {}): Promise<TestServices> {
  const device = await launchSetupSheet(options);
  device.playback.mode = 'manual';
  await press('Start');
  return device;
}

export async function enterTrialCap(trialCap: string): Promise<void> {
  await selectOption('Other');
  await enterText('Number of tries', trialCap);
}

/** Scores in the order correct, incorrect, approximation, waiting out the double-tap guard. */
export async function scoreTrials(correctCount: number, incorrectCount = 0, approxCount = 0) {
  const counts = { Correct: correctCount, Incorrect: incorrectCount, Almost: approxCount };
  for (const [name, count] of Object.entries(counts)) {
    if (count === 0) continue;
    const button = getButton(name);
    for (let index = 0; index < count; index += 1) {
      await performAction(() => fireEvent.press(button));
      await skipTime(DOUBLE_TAP_GUARD_MS);
    }
  }
}

export function endSession(): Promise<void> {
  return press('Pause', 'End session');
}

export function recordTake(): Promise<void> {
  return press('Record', 'Stop');
}

export function finishClip({ playback }: TestServices): Promise<void> {
  return performAction(() => playback.finishClip());
}

/** The path of the playing clip below the pack's `audio/`, or the URI of a take; else null. */
export function getPlayingClip({ playback }: TestServices): string | null {
  return playback.currentClip?.uri.replace(/^.*\/audio\//, '') ?? null;
}

export function getCardText() {
  return screen.getByTestId('stimulus-text');
}

export function getRunningCount() {
  return screen.getByRole('img', { name: /correct, \d+ almost/ });
}
