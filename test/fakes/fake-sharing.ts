import type { FilePath, PickedFile, SharingAdapter } from '@/services/platform';

import type { FakeFileStore } from './fake-file-store';

export interface SharedFile {
  path: FilePath;
  mimeType: string;
  /** The content at the time of sharing, as bytes and as UTF-8 with any byte order mark. */
  bytes: Uint8Array;
  text: string;
}

export class FakeSharing implements SharingAdapter {
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedTexts: string[] = [];
  private nextPickedFile: PickedFile | null = null;

  constructor(private readonly files: FakeFileStore) {}

  async shareFile(path: FilePath, mimeType: string): Promise<void> {
    const bytes = this.files.readFile(path);
    this.sharedFiles.push({ path, mimeType, bytes, text: this.files.readTextFile(path) });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async pickFile(): Promise<PickedFile | null> {
    const pickedFile = this.nextPickedFile;
    this.nextPickedFile = null;
    return pickedFile;
  }

  /** Chooses the file of the next `pickFile`. Without this call the user cancels. */
  setPickedFile(bytes: Uint8Array, sizeBytes = bytes.length): void {
    this.nextPickedFile = {
      sizeBytes,
      copyTo: (destination) => this.files.writeFile(destination, bytes),
    };
  }
}
