import { getDocumentAsync } from 'expo-document-picker';

import type { SharingAdapter } from '@/services/platform';

import { readBlob, writeBlob } from './file-store';

async function downloadFile(file: File, mimeType: string): Promise<void> {
  const link = document.createElement('a');
  // A copy, because the app may delete the file before the download has read it.
  link.href = URL.createObjectURL(new Blob([await file.arrayBuffer()], { type: mimeType }));
  link.download = file.name;
  link.click();
}

/** Sharing is a download, and picking is a file input. */
export const sharing: SharingAdapter = {
  async shareFile(path, mimeType) {
    const file = await readBlob(path);
    if (!file) throw new Error(`Cannot share ${path}: the file does not exist`);
    await downloadFile(file, mimeType);
  },

  shareText: (text) => downloadFile(new File([text], 'shared-text.txt'), 'text/plain'),

  async pickFile() {
    const file = (await getDocumentAsync()).assets?.[0]?.file;
    return file ? { sizeBytes: file.size, copyTo: (path) => writeBlob(path, file) } : null;
  },
};
