import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { gzipSync } from 'node:zlib';

import { createHttpPackSource } from '@/services/packs/http-pack-source';

// Not beside its source, because fetch sends nothing in the jest-expo project.

let server: Server;

async function startServer(listener: RequestListener): Promise<string> {
  server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

async function requestText(
  baseUrl: string,
  { signal = new AbortController().signal, onChunk = (): void => undefined } = {},
): Promise<string> {
  const chunks: Uint8Array[] = [];
  await createHttpPackSource(baseUrl).requestFile('R', 'manifest.json', {
    signal,
    onChunk: (chunk) => {
      chunks.push(chunk);
      onChunk();
    },
  });
  return Buffer.concat(chunks).toString();
}

it.each([
  ['', '/packs/R/manifest.json'],
  ['/', '/packs/R/manifest.json'],
  ['/content/', '/content/packs/R/manifest.json'],
])('with the base path %j requests %s', async (basePath, expectedPath) => {
  const url = await startServer((request, response) => response.end(request.url));
  expect(await requestText(url + basePath)).toBe(expectedPath);
});

it('delivers a chunk before the response ends', async () => {
  let endResponse = (): void => undefined;
  const url = await startServer((_, response) => {
    response.write('first ');
    endResponse = () => void (response.writableEnded || response.end('second'));
  });
  expect(await requestText(url, { onChunk: () => endResponse() })).toBe('first second');
});

it('delivers the decoded body of a host that compresses it', async () => {
  const url = await startServer((_, response) =>
    response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('body')),
  );
  expect(await requestText(url)).toBe('body');
});

it.each([204, 206, 404, 503])('rejects status %d without delivering a chunk', async (status) => {
  const url = await startServer((_, response) => response.writeHead(status).end('body'));
  const onChunk = jest.fn();
  await expect(requestText(url, { onChunk })).rejects.toThrow(`returned status ${status}`);
  expect(onChunk).not.toHaveBeenCalled();
});

it('rejects when the connection closes before the headers', async () => {
  const url = await startServer((request) => request.socket.destroy());
  await expect(requestText(url)).rejects.toThrow('fetch failed');
});

it('rejects when the connection closes before the declared length', async () => {
  const url = await startServer((_, response) =>
    response.writeHead(200, { 'Content-Length': 100 }).write('part'),
  );
  const onChunk = () => server.closeAllConnections();
  await expect(requestText(url, { onChunk })).rejects.toThrow('terminated');
});

it('rejects on an abort before the headers', async () => {
  const controller = new AbortController();
  const url = await startServer(() => controller.abort());
  await expect(requestText(url, { signal: controller.signal })).rejects.toThrow('aborted');
});

it('rejects on an abort in a stalled body', async () => {
  const controller = new AbortController();
  const url = await startServer((_, response) => response.write('part'));
  const options = { signal: controller.signal, onChunk: () => controller.abort() };
  await expect(requestText(url, options)).rejects.toThrow('aborted');
});

it('closes the connection and rethrows when onChunk throws', async () => {
  let responseClosed: Promise<unknown> | undefined;
  const url = await startServer((_, response) => {
    responseClosed = once(response, 'close');
    response.write('part');
  });
  const error = new Error('Too long');
  const onChunk = () => {
    throw error;
  };
  await expect(requestText(url, { onChunk })).rejects.toBe(error);
  await responseClosed;
});
