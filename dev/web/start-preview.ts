import { registerRootComponent } from 'expo';
import { createElement, type ComponentType } from 'react';
import { TextInput } from 'react-native';

import { getErrorMessage } from '@/services/error-log';
import type { Platform } from '@/services/platform';

import { deleteAllData, startFileWorker } from './file-store';
import { previewOptionsSchema, SINGLE_USE_OPTION_NAMES, type PreviewOptions } from './options';
import { PACK_SOURCE_FACTORIES } from './pack-sources';
import { createWebPlatform } from './platform';
import { seedData } from './seed-data';

// The sheet's text input calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

declare global {
  /** The running app's platform, for scripts that drive the page. */
  var previewPlatform: Platform | undefined;
}

function showStatus(message: string): void {
  document.getElementById('status')?.replaceChildren(message);
}

function consumeOptions(): PreviewOptions {
  const url = new URL(location.href);
  const options = previewOptionsSchema.parse(Object.fromEntries(url.searchParams));
  for (const name of SINGLE_USE_OPTION_NAMES) url.searchParams.delete(name);
  history.replaceState(null, '', url);
  return options;
}

/** expo-sqlite works in one tab at a time. The lock is held until the page unloads. */
function acquireTabLock(): Promise<void> {
  showStatus('Waiting for the preview to close in another tab…');
  return new Promise((resolve) => {
    void navigator.locks.request('preview', () => {
      resolve();
      return new Promise(() => undefined);
    });
  });
}

async function preparePlatform(): Promise<Platform> {
  const options = consumeOptions();
  const packUrl = options.packUrl ?? process.env.EXPO_PUBLIC_PACK_URL;
  if (!packUrl) throw new Error('The preview requires the packUrl query parameter');

  await acquireTabLock();
  showStatus('Loading the preview…');
  if (options.reset) await deleteAllData();
  await startFileWorker();

  const platform = createWebPlatform(packUrl);
  await seedData(platform, options, showStatus);
  return {
    ...platform,
    packSource: PACK_SOURCE_FACTORIES[options.packSource](platform.packSource),
  };
}

/** Applies the page's query options, then renders `RootComponent` with the browser's platform. */
export function startPreview(RootComponent: ComponentType<{ platform: Platform }>): void {
  preparePlatform().then(
    (platform) => {
      globalThis.previewPlatform = platform;
      registerRootComponent(() => createElement(RootComponent, { platform }));
    },
    (error: unknown) => {
      showStatus(`The preview failed to start.\n${getErrorMessage(error)}`);
      console.error(error);
    },
  );
}
