import { createHttpPackSource } from '@/services/packs/http-pack-source';
import type { Platform } from '@/services/platform';

import { createAudioSession } from './audio-session';
import { clock } from './clock';
import { computeSha256, createId } from './crypto';
import { fileStore, moveFile } from './file-store';
import { createPlayback } from './playback';
import { createRecorder } from './recorder';
import { createSharing } from './sharing';
import { sqlEngine } from './sql-engine';
import { system } from './system';
import { createNativeRecorder } from './take';

export function createDevicePlatform(packUrl: string): Platform {
  const audioSession = createAudioSession();
  return {
    files: fileStore,
    sqlEngine,
    packSource: createHttpPackSource(packUrl),
    playback: createPlayback(audioSession),
    recorder: createRecorder({ audioSession, files: fileStore, createNativeRecorder, moveFile }),
    sharing: createSharing(),
    clock,
    system,
    createId,
    computeSha256,
  };
}
