import { createHash, randomUUID } from 'node:crypto';

import type { Platform } from '@/services/platform';

import { FakeClock } from './fake-clock';
import { FakeFileStore } from './fake-file-store';
import { FakePackSource } from './fake-pack-source';
import { FakePlayback } from './fake-playback';
import { FakeRecorder } from './fake-recorder';
import { FakeSharing } from './fake-sharing';
import { FakeSqlEngine } from './fake-sql-engine';
import { FakeSystem } from './fake-system';

export type FakePlatform = ReturnType<typeof createFakePlatform>;

/** One simulated device. Start the app on it again to simulate a relaunch. */
export function createFakePlatform() {
  const files = new FakeFileStore();
  return {
    files,
    sqlEngine: new FakeSqlEngine(files),
    packSource: new FakePackSource(),
    playback: new FakePlayback(files),
    recorder: new FakeRecorder(files),
    sharing: new FakeSharing(files),
    clock: new FakeClock(),
    system: new FakeSystem(),
    createId: (): string => randomUUID(),
    computeSha256: async (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex'),
  } satisfies Platform;
}
