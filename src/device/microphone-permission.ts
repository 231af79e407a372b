import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from 'expo-audio';

import type { RecorderAdapter } from '@/services/platform';

export type MicrophonePermissionAdapter = Pick<
  RecorderAdapter,
  'getPermission' | 'requestPermission'
>;

export function createMicrophonePermission(): MicrophonePermissionAdapter {
  let wasRefusedSinceLaunch = false;
  return {
    async getPermission() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      if (granted) return 'granted';
      // Android also reports an expired "Only this time" grant as denied, with `canAskAgain`.
      return canAskAgain && !wasRefusedSinceLaunch ? 'undetermined' : 'denied';
    },
    async requestPermission() {
      const { granted } = await requestRecordingPermissionsAsync();
      wasRefusedSinceLaunch = !granted;
      return granted ? 'granted' : 'denied';
    },
  };
}
