import AsyncStorage from '@react-native-async-storage/async-storage';

import { openSettingsStore, SETTINGS_STORAGE_KEY } from './settings-store';

const EXPECTED_DEFAULTS = { autoAdvanceMs: 0, masteryThreshold: 80, keepRecordings: false };
const onInvalidValue = jest.fn();

beforeEach(async () => {
  onInvalidValue.mockClear();
  await AsyncStorage.clear();
});

async function loadSettings(storedJson?: string) {
  if (storedJson !== undefined) await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, storedJson);
  return (await openSettingsStore(onInvalidValue)).getState();
}

it('starts with no delay, a threshold of 80 and no kept recordings', async () => {
  expect(await loadSettings()).toMatchObject(EXPECTED_DEFAULTS);
  expect(onInvalidValue).not.toHaveBeenCalled();
});

it('keeps two simultaneous updates across a relaunch', async () => {
  const store = await openSettingsStore(onInvalidValue);
  await Promise.all([
    store.updateState((settings) => ({ ...settings, masteryThreshold: 100 })),
    store.updateState((settings) => ({ ...settings, autoAdvanceMs: 3000 })),
  ]);
  expect(await loadSettings()).toMatchObject({ masteryThreshold: 100, autoAdvanceMs: 3000 });
});

it.each([{ masteryThreshold: 49 }, { masteryThreshold: 101 }, { autoAdvanceMs: 3001 }])(
  'resets only the invalid field of %j',
  async (invalidField) => {
    const settings = await loadSettings(JSON.stringify({ ...invalidField, promptVolume: 0 }));
    expect(settings).toMatchObject({ ...EXPECTED_DEFAULTS, promptVolume: 0 });
  },
);

it.each(['{"mastery', 'null'])('reports the value %s and uses the defaults', async (storedJson) => {
  expect(await loadSettings(storedJson)).toMatchObject(EXPECTED_DEFAULTS);
  expect(onInvalidValue).toHaveBeenCalledTimes(1);
});

it('rejects when the write fails and applies the update until relaunch', async () => {
  const store = await openSettingsStore(onInvalidValue);
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
  const updatePromise = store.updateState((settings) => ({ ...settings, promptVolume: 0 }));
  await expect(updatePromise).rejects.toThrow('disk is full');
  expect(store.getState().promptVolume).toBe(0);
});
