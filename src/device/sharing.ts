import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Share } from 'react-native';

import type { PickedFile, SharingAdapter } from '@/services/platform';

import { getFileUri, moveFile, prepareFile } from './file-store';

const PICKER_DISMISSAL_MS = 500;

async function pickFile(): Promise<PickedFile | null> {
  // A copy would be made before the caller can refuse an oversized file.
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
  const asset = assets?.[0];
  if (!asset) return null;
  // iOS refuses to present the confirmation dialog while the picker is still closing.
  if (Platform.OS === 'ios')
    await new Promise((resolve) => setTimeout(resolve, PICKER_DISMISSAL_MS));
  return {
    sizeBytes: asset.size ?? new File(asset.uri).size,
    copyTo: (destination) =>
      // Android names the user's own document; iOS names a temporary copy that should not remain.
      asset.uri.startsWith('content:')
        ? new File(asset.uri).copy(prepareFile(destination), { overwrite: true })
        : moveFile(asset.uri, destination),
  };
}

export function createSharing(): SharingAdapter {
  let isSheetOpen = false;

  /** Treats a second request, as from a double tap, as canceled. The native modules reject it. */
  async function presentSheet<Result>(present: () => Promise<Result>): Promise<Result | null> {
    if (isSheetOpen) return null;
    isSheetOpen = true;
    try {
      return await present();
    } finally {
      isSheetOpen = false;
    }
  }

  return {
    async shareFile(path, mimeType) {
      const { width, height } = Dimensions.get('window');
      // An iPad shows the sheet as a popover that points at `anchor`.
      const anchor = { x: width / 2, y: height / 2, width: 0, height: 0 };
      await presentSheet(() => shareAsync(getFileUri(path), { mimeType, anchor }));
    },
    async shareText(text) {
      await presentSheet(() => Share.share({ message: text }));
    },
    pickFile: () => presentSheet(pickFile),
  };
}
