import { screen } from '@testing-library/react-native';

import { PACK_FORMAT_VERSION } from '@/domain/pack';
import { MAX_BACKUP_BYTES } from '@/services/backup/backup-format';

import { createBackupBytes, editSqliteFile } from '../fixtures/backup-fixture';
import { type PackOverrides } from '../fixtures/pack-fixture';
import { installTestPack, publishTestPack, type TestServices } from '../fixtures/services-fixture';
import {
  countRows,
  killAndRelaunchApp,
  launchApp,
  performAction,
  skipTime,
} from '../support/app-driver';
import {
  createDevice,
  createEmptyDevice,
  listRecordingPaths,
  seedStudent,
} from '../support/device-setup';
import {
  endSession,
  getCardText,
  getPlayingClip,
  launchWithStudent,
  QUICK_START_BUTTON,
  STUDENT_ROW,
} from '../support/drill-actions';
import {
  getButton,
  getHeading,
  moveSlider,
  openTab,
  press,
  queryButton,
  toggleSwitch,
} from '../support/user-actions';

const VERSION_2 = { manifest: { version: 2 } };

async function launchModuleSelect(packOverrides?: PackOverrides) {
  const device = await createEmptyDevice();
  publishTestPack(device, 'R', packOverrides);
  await launchApp(device);
  return device;
}

async function launchStalledDownload(): Promise<TestServices> {
  const device = await launchModuleSelect();
  const { packSource } = device;
  const { requestFile } = packSource;
  // The earlier files arrive, so that there is a partial download to remove.
  packSource.requestFile = (moduleId, path, options) => {
    packSource.mode = path === 'media-02.zip' ? 'stalled' : 'good';
    return requestFile(moduleId, path, options);
  };
  await press('Download the R sound');
  return device;
}

async function openSettingsRow(name: string | RegExp): Promise<void> {
  await openTab('Settings');
  await press(name);
}

describe('Module Select', () => {
  test('shows the size from the manifest when it opens', async () => {
    await launchModuleSelect();
    expect(getButton('Download the R sound')).toHaveTextContent(/1 MB/);
  });

  test('a download shows its progress, and Cancel leaves no file and no error', async () => {
    const { files } = await launchStalledDownload();
    const progressBar = screen.getByRole('progressbar', { name: 'Downloading the R sound' });
    expect(progressBar.props['aria-valuenow']).toBeGreaterThan(0);
    await press('Cancel downloading the R sound');
    expect(getButton('Download the R sound')).toBeOnTheScreen();
    expect(files.listAllPaths()).toEqual([]);
  });

  test('a download fails after 30 s without a byte, and leaves no file', async () => {
    const { files } = await launchStalledDownload();
    await skipTime(29_999);
    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    await skipTime(1);
    expect(getButton('Download failed, retry the R sound')).toBeOnTheScreen();
    expect(files.listAllPaths()).toEqual([]);
  });

  test('a miscounted pack fails, and Home stays unreachable', async () => {
    await launchModuleSelect({ editStimuli: (stimuli) => stimuli.slice(1) });
    await press('Download the R sound');
    expect(getButton('Download failed, retry the R sound')).toHaveTextContent(/damaged/);
    expect(queryButton(/^Continue with/)).toBeNull();
  });

  test('a pack of a newer format is locked and says why', async () => {
    await launchModuleSelect({ manifest: { formatVersion: PACK_FORMAT_VERSION + 1 } });
    expect(screen.getByText('Locked')).toBeOnTheScreen();
    expect(screen.getByText(/needs a newer Fivefinch/)).toBeOnTheScreen();
    expect(queryButton('Download the R sound')).toBeNull();
  });

  test('a downloaded pack drills with sound after an offline relaunch', async () => {
    const device = await launchModuleSelect();
    await press('Download the R sound', 'Use the R sound');
    device.packSource.mode = 'offline';
    await killAndRelaunchApp();
    await press('Quick practice', 'Word Initial', 'Start', 'Correct');
    expect(getPlayingClip(device)).toBe('word/rain.mp3');
  });
});

describe('Manage modules', () => {
  test('a second module can be downloaded and made the active one', async () => {
    publishTestPack(await launchWithStudent(), 'S');
    await openSettingsRow(/^Manage modules/);
    await press('Download the S sound', 'Back');
    await openTab('Home');
    await press('Active sound, change', 'Use the S sound');
    expect(getHeading('The S sound')).toBeOnTheScreen();
  });

  test('Update installs a newer version', async () => {
    publishTestPack(await launchWithStudent(), 'R', VERSION_2);
    await openSettingsRow(/^Manage modules/);
    await press('Update the R sound');
    expect(screen.getByText('1 MB · version 2')).toBeOnTheScreen();
    expect(queryButton('Update the R sound')).toBeNull();
  });

  test('a pack stays ready when its update fails', async () => {
    const device = await launchWithStudent();
    publishTestPack(device, 'R', VERSION_2);
    await openSettingsRow(/^Manage modules/);
    device.packSource.mode = 'refusing';
    await press('Update the R sound');
    expect(getButton('Download failed, retry the R sound')).toBeOnTheScreen();
    expect(screen.getByText('1 MB · version 1')).toBeOnTheScreen();
  });

  test('removing a pack after a failed update offers its download, not the failure', async () => {
    const device = await createDevice();
    await installTestPack(device, 'S');
    publishTestPack(device, 'R', { ...VERSION_2, editStimuli: (stimuli) => stimuli.slice(1) });
    await launchApp(device);
    await openSettingsRow(/^Manage modules/);
    await press('Update the R sound', 'Remove the R sound', 'Remove');
    expect(getButton('Download the R sound')).toBeOnTheScreen();
  });

  test('removing the last pack shows Module Select, and export and restore stay reachable', async () => {
    const { files, sharing } = await launchWithStudent({ correctCounts: [17] });
    await openSettingsRow(/^Manage modules/);
    await press('Remove the R sound', 'Remove');
    expect(getButton('Download the R sound')).toBeOnTheScreen();
    expect(files.listAllPaths()).toEqual([]);

    await press('Settings', /^Export all sessions/, 'Back up and restore');
    expect(sharing.sharedFiles[0].text).toContain('Ava T.');
    expect(getButton('Restore')).toBeEnabled();
  });
});

describe('Settings', () => {
  test('each change is stored and takes effect in the drill', async () => {
    const device = await launchWithStudent({ stepId: 'wordInitial' });
    await openTab('Settings');
    await toggleSwitch('Voice prompts');
    await toggleSwitch('Keep recordings');
    await moveSlider('Prompt voice volume', 35);
    await moveSlider('Auto-advance delay', 2000);
    await moveSlider('Advancement threshold', 90);
    await killAndRelaunchApp();

    await press(QUICK_START_BUTTON, 'Start');
    expect(getPlayingClip(device)).toBeNull();
    await press('Listen');
    expect(device.playback.currentClip?.volume).toBe(0.35);
    await press('Record', 'Stop', 'Correct');
    expect(getCardText()).toHaveTextContent('rabbit');
    await endSession();
    await press('Save', STUDENT_ROW, /^Word Initial, Today/);
    expect(screen.getByText('Goal 90%')).toBeOnTheScreen();
    expect(listRecordingPaths(device)).toHaveLength(1);
  });
});

describe('backup and restore', () => {
  async function createOtherBackup(): Promise<Uint8Array> {
    const otherDevice = await createDevice();
    await seedStudent(otherDevice, { name: 'Ben', correctCounts: [18, 18] });
    return createBackupBytes(otherDevice);
  }

  async function pickBackup(bytes: Uint8Array, sizeBytes?: number): Promise<void> {
    const options = { settings: { keepRecordings: true }, correctCounts: [10] };
    (await launchWithStudent(options)).sharing.setPickedFile(bytes, sizeBytes);
    await openSettingsRow('Back up and restore');
    await press('Restore');
  }

  test('a backup, which says that it omits recordings, restores on a new phone', async () => {
    const { sharing } = await launchWithStudent({ correctCounts: [18, 18] });
    await openSettingsRow('Back up and restore');
    expect(screen.getByText(/Recordings and downloaded sounds are left out/)).toBeOnTheScreen();
    await press('Back up');
    await performAction(() => screen.unmount());

    (await launchModuleSelect()).sharing.setPickedFile(sharing.sharedFiles[0].bytes);
    await press('Settings', 'Back up and restore', 'Restore', 'Replace and restore');
    await press('Back', 'Back', 'Download the R sound');
    expect(getButton(/^Ava T\., R · Word Medial/)).toBeOnTheScreen();
  });

  test('Restore says what it replaces, then shows the restored records', async () => {
    await pickBackup(await createOtherBackup());
    expect(
      screen.getByText(/1 profile and 2 sessions.*the 1 profile, 1 session and 1 kept recording/),
    ).toBeOnTheScreen();
    await press('Replace and restore', 'Back');
    await openTab('Students');
    expect(getButton(/^Ben, R · Word Medial/)).toBeOnTheScreen();
    expect(queryButton(/^Ava T\./)).toBeNull();
  });

  test('Cancel changes nothing', async () => {
    await pickBackup(await createOtherBackup());
    await press('Cancel');
    expect(await countRows('Session')).toBe(1);
  });

  test.each<[string, (backup: Uint8Array) => Promise<Uint8Array>, number?]>([
    ['is over 2 GB', async (backup) => backup, MAX_BACKUP_BYTES + 1],
    ['isn’t a Fivefinch backup', () => editSqliteFile(null, 'CREATE TABLE Note (text)'), undefined],
    [
      'a newer Fivefinch',
      (backup) => editSqliteFile(backup, 'PRAGMA user_version = 99'),
      undefined,
    ],
    ['is damaged', async (backup) => backup.slice(0, backup.length / 2), undefined],
  ])('a refusal names the cause "%s" and changes nothing', async (cause, editBackup, sizeBytes) => {
    await pickBackup(await editBackup(await createOtherBackup()), sizeBytes);
    expect(screen.getByText(new RegExp(`${cause}.*Nothing was changed`))).toBeOnTheScreen();
    expect(await countRows('Session')).toBe(1);
  });
});

describe('Erase all data', () => {
  test('offers a backup, asks, removes everything and returns to Module Select', async () => {
    const { files } = await launchWithStudent({
      settings: { keepRecordings: true },
      correctCounts: [17],
    });
    await openSettingsRow('Erase all data');
    await press('Back up', 'Erase everything', 'Cancel');
    expect(await countRows('Student')).toBe(1);

    await press('Erase everything', 'Erase for good');
    expect(files.listAllPaths()).toEqual([]);
    await press('Download the R sound', 'Continue with R');
    expect(getButton('Add your first student')).toBeOnTheScreen();
    await openTab('Settings');
    expect(screen.getByRole('switch', { name: 'Keep recordings' })).not.toBeChecked();
  });

  test('returns to Module Select when no pack was installed', async () => {
    await launchModuleSelect();
    await press('Settings', 'Erase all data', 'Erase everything', 'Erase for good');
    expect(getButton('Download the R sound')).toBeOnTheScreen();
  });
});
