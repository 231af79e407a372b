import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { type PackServer, startPackServer } from './pack-server';

let rootDirectory: string;
let server: PackServer;

function writePackFile(name: string, data: string | Uint8Array) {
  mkdirSync(path.join(rootDirectory, 'packs/R'), { recursive: true });
  writeFileSync(path.join(rootDirectory, 'packs/R', name), data);
}

beforeEach(async () => {
  rootDirectory = mkdtempSync(path.join(tmpdir(), 'pack-server-'));
  server = await startPackServer({ port: 0, directory: path.join(rootDirectory, 'packs') });
  writePackFile('manifest.json', '{"version":1}');
});

afterEach(async () => {
  await server.close();
  rmSync(rootDirectory, { recursive: true });
});

test('serves the manifest as JSON that no cache may store', async () => {
  const response = await fetch(`${server.url}/packs/R/manifest.json`);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(response.headers.get('content-type')).toBe('application/json');
  expect(await response.text()).toBe('{"version":1}');
});

test('serves an archive byte for byte with its length', async () => {
  const data = Buffer.from([0x50, 0x4b, 0, 255]);
  writePackFile('media-01.zip', data);
  const response = await fetch(`${server.url}/packs/R/media-01.zip`);
  expect(response.headers.get('content-length')).toBe('4');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(data);
});

test('serves a rebuilt file without a restart', async () => {
  await (await fetch(`${server.url}/packs/R/manifest.json`)).text();
  writePackFile('manifest.json', '{"version":22}');
  const response = await fetch(`${server.url}/packs/R/manifest.json`);
  expect(await response.text()).toBe('{"version":22}');
});

test.each([
  ['GET', '/packs/R/manifest.json', 200],
  ['OPTIONS', '/packs/R/manifest.json', 204],
  ['PUT', '/packs/R/manifest.json', 405],
  ['GET', '/packs/S/manifest.json', 404],
  ['GET', '/packs/R/', 404],
  ['GET', '/R/manifest.json', 404],
])('answers %s %s with %i and allows any origin', async (method, pathname, expectedStatus) => {
  const response = await fetch(server.url + pathname, { method });
  expect(response.status).toBe(expectedStatus);
  expect(response.headers.get('access-control-allow-origin')).toBe('*');
});

test('does not serve a file outside the directory', async () => {
  writeFileSync(path.join(rootDirectory, 'outside.txt'), 'outside');
  expect((await fetch(`${server.url}/packs/..%2Foutside.txt`)).status).toBe(404);
});

test('answers a reversed byte range with the whole file', async () => {
  const headers = { Range: 'bytes=5-2' };
  const response = await fetch(`${server.url}/packs/R/manifest.json`, { headers });
  expect(await response.text()).toBe('{"version":1}');
});

test('rejects when the port is in use', async () => {
  const port = Number(new URL(server.url).port);
  await expect(startPackServer({ port, directory: rootDirectory })).rejects.toMatchObject({
    code: 'EADDRINUSE',
  });
});
