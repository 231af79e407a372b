import {
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
} from '../../test/fakes/fake-expo-audio';
import { createMicrophonePermission } from './microphone-permission';

jest.mock('expo-audio', () => require('../../test/fakes/fake-expo-audio'));

const ASKABLE = { granted: false, canAskAgain: true };

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [ASKABLE, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps %j to %s', async (response, expected) => {
  getRecordingPermissionsAsync.mockResolvedValue(response);
  expect(await createMicrophonePermission().getPermission()).toBe(expected);
});

it('stays denied after a refusal although Android would ask again', async () => {
  const permission = createMicrophonePermission();
  getRecordingPermissionsAsync.mockResolvedValue(ASKABLE);
  requestRecordingPermissionsAsync.mockResolvedValue(ASKABLE);
  expect(await permission.requestPermission()).toBe('denied');
  expect(await permission.getPermission()).toBe('denied');
});

it('reports a grant made in system settings after a refusal', async () => {
  const permission = createMicrophonePermission();
  requestRecordingPermissionsAsync.mockResolvedValue(ASKABLE);
  await permission.requestPermission();
  getRecordingPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await permission.getPermission()).toBe('granted');
});
