import { createAudioSession } from '@/device/audio-session';
import { clock } from '@/device/clock';
import { computeSha256, createId } from '@/device/crypto';
import { createPlayback } from '@/device/playback';
import { system } from '@/device/system';
import { createHttpPackSource } from '@/services/packs/http-pack-source';
import type { Platform } from '@/services/platform';

import { fileStore } from './file-store';
import { createWebRecorder } from './recorder';
import { sharing } from './sharing';
import { sqlEngine } from './sql-engine';

/** Escape stands in for Android's back button. */
function interceptEscapeKey(listener: () => void): () => void {
  const handleKeyDown = (event: KeyboardEvent) => {
    if (event.key === 'Escape') listener();
  };
  addEventListener('keydown', handleKeyDown);
  return () => removeEventListener('keydown', handleKeyDown);
}

/** The device's adapters, except where a browser lacks what they call. */
export function createWebPlatform(packUrl: string): Platform {
  const audioSession = createAudioSession();
  return {
    files: fileStore,
    sqlEngine,
    packSource: createHttpPackSource(packUrl),
    playback: createPlayback(audioSession),
    recorder: createWebRecorder(audioSession),
    sharing,
    clock,
    system: {
      ...system,
      interceptBackButton: interceptEscapeKey,
      openSystemSettings: async () => alert('Allow the microphone in the site settings.'),
    },
    createId,
    computeSha256,
  };
}
