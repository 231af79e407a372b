import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { cp, mkdir, mkdtemp, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import sirv from 'sirv';

import packageJson from '../package.json';
import { CACHE_DIRECTORY, DIST_DIRECTORY, PROJECT_DIRECTORY } from '../tools/content/paths';
import { runExpo } from '../tools/expo-cli';
import { computeSha256, hashPath } from '../tools/packs/files';
import type { PreviewQuery } from './web/options';

const PUBLIC_DIRECTORY = path.join(__dirname, 'public');
const INPUT_PATHS = ['src', 'dev', 'assets', 'package-lock.json', 'metro.config.js'];
const INPUT_HASH_NAME = 'input-hash.txt';

/** `expo export` bundles only a project's `main`, so each entry gets a project that names it. */
async function writeEntryProject(projectDirectory: string, entryPath: string): Promise<void> {
  const { name, version, dependencies, devDependencies } = packageJson;
  const rootPath = JSON.stringify(PROJECT_DIRECTORY);
  const files = {
    'package.json': JSON.stringify({ name, version, dependencies, devDependencies }),
    'tsconfig.json': JSON.stringify({
      compilerOptions: { baseUrl: PROJECT_DIRECTORY, paths: { '@/*': ['./src/*'] } },
    }),
    'index.js': `import ${JSON.stringify(path.relative(projectDirectory, entryPath))};`,
    'metro.config.js': `
      const config = require('expo/metro-config').getDefaultConfig(__dirname);
      config.resolver.assetExts = require(${rootPath} + '/metro.config').resolver.assetExts;
      config.watchFolders = [${rootPath}];
      module.exports = config;`,
  };
  await mkdir(projectDirectory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    await writeFile(path.join(projectDirectory, fileName), content);
  }
}

/** Replaces the Metro script of preview.html with the scripts of Expo's exported page. */
async function writePages(directory: string): Promise<void> {
  const exportedHtml = await readFile(path.join(directory, 'index.html'), 'utf8');
  const scriptTags = exportedHtml.match(/<script src=.*?<\/script>/g) ?? [];
  await cp(PUBLIC_DIRECTORY, directory, { recursive: true });
  const pagePath = path.join(directory, 'preview.html');
  const html = await readFile(pagePath, 'utf8');
  await writeFile(pagePath, html.replace(/<script src=.*?<\/script>/, scriptTags.join('')));
}

/**
 * Writes a production web bundle of `entry`, a path from the project root, and returns its
 * directory under dist/preview/. An earlier bundle is reused when no input has changed.
 */
export async function buildPreview({ entry = 'dev/preview.ts' } = {}): Promise<string> {
  const entryPath = path.resolve(PROJECT_DIRECTORY, entry);
  const buildName = path.relative(PROJECT_DIRECTORY, entryPath).replace(/\W+/g, '-');
  const outputDirectory = path.join(DIST_DIRECTORY, 'preview', buildName);
  const inputPaths = [entryPath, ...INPUT_PATHS.map((name) => path.join(PROJECT_DIRECTORY, name))];
  const inputHash = computeSha256(inputPaths.map(hashPath).join());
  const hashFilePath = path.join(outputDirectory, INPUT_HASH_NAME);
  if (existsSync(hashFilePath) && (await readFile(hashFilePath, 'utf8')) === inputHash) {
    return outputDirectory;
  }

  const projectDirectory = path.join(CACHE_DIRECTORY, 'preview', buildName);
  await writeEntryProject(projectDirectory, entryPath);
  // Built aside and then renamed, so that a running server never serves half a build.
  const exportDirectory = await mkdtemp(path.join(projectDirectory, 'export-'));
  try {
    await runExpo(['export', '-p', 'web', '--output-dir', exportDirectory, projectDirectory]);
    await writePages(exportDirectory);
    await writeFile(path.join(exportDirectory, INPUT_HASH_NAME), inputHash);
    await rm(outputDirectory, { recursive: true, force: true });
    await mkdir(path.dirname(outputDirectory), { recursive: true });
    await rename(exportDirectory, outputDirectory);
  } finally {
    await rm(exportDirectory, { recursive: true, force: true });
  }
  return outputDirectory;
}

export interface PreviewServer {
  /** The address of the app with the server's `packUrl` and these options. */
  getUrl(query?: PreviewQuery): string;
  close(): Promise<void>;
}

/** Serves a result of `buildPreview` on a free loopback port. */
export async function startPreviewServer(options: {
  directory: string;
  packUrl: string;
}): Promise<PreviewServer> {
  const server = createServer(sirv(options.directory, { dev: true, etag: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    getUrl(query) {
      const parameters = new URLSearchParams({ packUrl: options.packUrl, ...query });
      return `http://127.0.0.1:${port}/preview.html?${parameters}`;
    },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
