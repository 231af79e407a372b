import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDevicePlatform } from '@/device/device-platform';

const packUrl = process.env.EXPO_PUBLIC_PACK_URL;
if (!packUrl) {
  throw new Error('EXPO_PUBLIC_PACK_URL is not set. Set it, or start the app with `npm run dev`.');
}
const platform = createDevicePlatform(packUrl);

// The app hides the splash screen once its fonts and data are loaded.
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { platform }));
