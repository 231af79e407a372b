import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { BackHandler } from 'react-native';

import { SCORES } from '@/domain/accuracy';

import { system } from './system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '4.5.6' } }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

it('reads the version from the app config', () => {
  expect(system.appVersion).toBe('4.5.6');
});

it('gives each score its own haptic', () => {
  for (const score of SCORES) system.playScoreHaptic(score);
  expect(new Set(impactAsync.mock.calls.flat()).size).toBe(SCORES.length);
});

it('releases only its own wake lock', async () => {
  const releaseFirstLock = system.keepScreenAwake();
  system.keepScreenAwake();
  releaseFirstLock();
  await new Promise(setImmediate);
  const [firstTag, secondTag] = activateKeepAwakeAsync.mock.calls.flat();
  expect(firstTag).not.toBe(secondTag);
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
});

it('consumes the back button until the listener is removed', () => {
  const remove = jest.fn();
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener').mockReturnValue({ remove });
  const listener = jest.fn();
  const stopIntercepting = system.interceptBackButton(listener);
  expect(addEventListener.mock.calls[0][1]()).toBe(true);
  expect(listener).toHaveBeenCalled();
  stopIntercepting();
  expect(remove).toHaveBeenCalled();
});

it('opens the system settings', async () => {
  await system.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});
