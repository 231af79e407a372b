import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { fileStore } from './file-store';
import { createSharing } from './sharing';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

it('shares a file URI with its MIME type and an iPad anchor', async () => {
  await createSharing().shareFile('cache/exports/a.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledWith('file:///mock/cache/exports/a.csv', {
    mimeType: 'text/csv',
    anchor: expect.objectContaining({ x: expect.any(Number), y: expect.any(Number) }),
  });
});

it('opens one sheet for two overlapping requests', async () => {
  const sharing = createSharing();
  await Promise.all([1, 2].map(() => sharing.shareFile('cache/a.csv', 'text/csv')));
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

it('opens the sheet again after a failure', async () => {
  const sharing = createSharing();
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await expect(sharing.shareFile('cache/a.csv', 'text/csv')).rejects.toThrow('No activity');
  await sharing.shareFile('cache/a.csv', 'text/csv');
  expect(shareAsync).toHaveBeenCalledTimes(2);
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });
  await createSharing().shareText('A note');
  expect(share).toHaveBeenCalledWith({ message: 'A note' });
});

it('returns null when the picker is canceled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await createSharing().pickFile()).toBeNull();
});

it('reports the size of a picked file without copying it', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'content://files/1', size: 3e9 }] });
  expect((await createSharing().pickFile()).sizeBytes).toBe(3e9);
  expect(getDocumentAsync).toHaveBeenCalledWith({ copyToCacheDirectory: false });
});

it('leaves an Android document in place', async () => {
  const document = new File('content://files/2');
  document.create({ intermediates: true });
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: document.uri, size: 6 }] });
  await (await createSharing().pickFile()).copyTo('cache/android/backup.db');
  expect(await fileStore.listDirectory('cache/android')).toEqual(['backup.db']);
  expect(document.exists).toBe(true);
});

it('leaves no temporary iOS copy behind', async () => {
  await fileStore.writeFile('cache/inbox/picked.db', 'backup');
  const uri = fileStore.getUri('cache/inbox/picked.db');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, size: 6 }] });
  await (await createSharing().pickFile()).copyTo('cache/ios/backup.db');
  expect(await fileStore.listDirectory('cache/ios')).toEqual(['backup.db']);
  expect(await fileStore.listDirectory('cache/inbox')).toEqual([]);
});
