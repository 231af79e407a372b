import type { FilePath, MicrophonePermission, RecorderAdapter } from '@/services/platform';

import type { FakeFileStore } from './fake-file-store';

export class FakeRecorder implements RecorderAdapter {
  permission: MicrophonePermission = 'undetermined';
  /** The user's answer to the system dialog, which opens only while `permission` is undetermined. */
  permissionAnswer: 'granted' | 'denied' = 'granted';
  permissionRequestCount = 0;
  temporaryFileDeletionCount = 0;
  takeDurationMs = 1200;
  isRecording = false;
  /** The destination of each stored take. The file of take N holds the text `take N`. */
  readonly takePaths: FilePath[] = [];
  private shouldFailTake = false;

  constructor(private readonly files: FakeFileStore) {}

  async getPermission(): Promise<MicrophonePermission> {
    return this.permission;
  }

  async requestPermission(): Promise<MicrophonePermission> {
    this.permissionRequestCount += 1;
    if (this.permission === 'undetermined') this.permission = this.permissionAnswer;
    return this.permission;
  }

  async start(): Promise<void> {
    if (this.permission !== 'granted') {
      throw new Error(`Cannot record with microphone permission "${this.permission}"`);
    }
    if (this.isRecording) throw new Error('A take is already in progress');
    this.isRecording = true;
  }

  async stop(destination: FilePath): Promise<{ durationMs: number }> {
    if (!this.isRecording) throw new Error('No take is in progress');
    this.isRecording = false;
    if (this.shouldFailTake) {
      this.shouldFailTake = false;
      throw new Error('The take is empty');
    }
    await this.files.writeFile(destination, `take ${this.takePaths.length + 1}`);
    this.takePaths.push(destination);
    return { durationMs: this.takeDurationMs };
  }

  async cancel(): Promise<void> {
    this.isRecording = false;
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFileDeletionCount += 1;
  }

  /** Makes the next `stop` reject and write no file. */
  failNextTake(): void {
    this.shouldFailTake = true;
  }
}
