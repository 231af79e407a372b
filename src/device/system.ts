import Constants from 'expo-constants';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { BackHandler } from 'react-native';

import type { Score } from '@/domain/accuracy';
import type { SystemAdapter } from '@/services/platform';

/** Single pulses: the notification patterns outlast a quick tap, and a child hears the error one. */
const SCORE_HAPTICS: Record<Score, ImpactFeedbackStyle> = {
  correct: ImpactFeedbackStyle.Heavy,
  approx: ImpactFeedbackStyle.Medium,
  incorrect: ImpactFeedbackStyle.Light,
};

/** A drill continues without haptics or the wake lock. */
function ignoreFailure(): void {}

let wakeLockCount = 0;

export const system: SystemAdapter = {
  appVersion: Constants.expoConfig?.version ?? '',

  playScoreHaptic(score) {
    impactAsync(SCORE_HAPTICS[score]).catch(ignoreFailure);
  },

  keepScreenAwake() {
    // One tag each, so that a closing screen cannot release the lock of the one that replaces it.
    wakeLockCount += 1;
    const tag = `wake-lock-${wakeLockCount}`;
    const activation = activateKeepAwakeAsync(tag).catch(ignoreFailure);
    return () => {
      activation.then(() => deactivateKeepAwake(tag)).catch(ignoreFailure);
    };
  },

  interceptBackButton(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },

  openSystemSettings: () => openSettings(),
};
