import { cp, mkdir, mkdtemp, readFile, rm } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../tools/content/paths';
import { runExpo } from '../tools/expo-cli';

let projectDirectory;

function readGeneratedFile(relativePath: string) {
  return readFile(path.join(projectDirectory, relativePath), 'utf8');
}

// Generates the native projects in a copy, because prebuild edits package.json.
beforeAll(async () => {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  projectDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'prebuild-'));
  const names = ['package.json', 'app.config.ts', 'assets', 'plugins/with-backup-exclusion.js'];
  for (const name of names) {
    await cp(path.join(PROJECT_DIRECTORY, name), path.join(projectDirectory, name), {
      recursive: true,
    });
  }
  await runExpo(['prebuild', projectDirectory, '--no-install']);
}, 180_000);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

it('excludes the iOS documents directory from backup during launch', async () => {
  expect(await readGeneratedFile('ios/Fivefinch/AppDelegate.swift')).toMatch(
    /didFinishLaunchingWithOptions[^]*isExcludedFromBackup = true[^]*return super\.application\(application, didFinish/,
  );
});

it('excludes Android files from device transfer', async () => {
  expect(await readGeneratedFile('android/app/src/main/res/xml/data_extraction_rules.xml')).toMatch(
    /<device-transfer>[^]*<exclude domain="file" path="\." \/>/,
  );
});
