import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

const MOUNT_PATH = '/packs';

export interface PackServer {
  /** The loopback origin, such as http://127.0.0.1:4000. Packs are under `${url}/packs/`. */
  url: string;
  close: () => Promise<void>;
}

export interface PackServerOptions {
  /** 0 selects a free port. */
  port: number;
  /** Holds one subdirectory per module. It need not exist yet. */
  directory: string;
}

/** Listens on every network interface, so that a phone on the same network can download. */
export async function startPackServer({ port, directory }: PackServerOptions): Promise<PackServer> {
  // With `dev`, sirv reads the directory on each request, so a rebuild needs no restart, and sends
  // Cache-Control: no-store, so a client sees neither an old manifest nor a cached corrupt file.
  const serveFile = sirv(directory, { dev: true, extensions: [] });

  const server = createServer((request, response) => {
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (request.method === 'OPTIONS') {
      response.writeHead(204).end();
    } else if (request.method !== 'GET' && request.method !== 'HEAD') {
      response.writeHead(405, { Allow: 'GET, HEAD, OPTIONS' }).end();
    } else if (request.url?.startsWith(`${MOUNT_PATH}/`)) {
      request.url = request.url.slice(MOUNT_PATH.length);
      // sirv throws on a reversed byte range, and HTTP lets a server ignore the header.
      delete request.headers.range;
      serveFile(request, response);
    } else {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(port), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
