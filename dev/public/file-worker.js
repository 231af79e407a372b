// Serves the preview's files from the origin private file system, so that a URI can be built from
// a path synchronously, as on a phone. dev/web/file-store.ts writes them.
const ROOT_NAME = 'device-files';
const MIME_TYPES = { mp3: 'audio/mpeg', webp: 'image/webp', png: 'image/png' };

async function readFile(names) {
  let directory = await navigator.storage.getDirectory();
  for (const name of names.slice(0, -1)) directory = await directory.getDirectoryHandle(name);
  return (await directory.getFileHandle(names.at(-1))).getFile();
}

async function createResponse(pathname) {
  try {
    const file = await readFile(pathname.slice(1).split('/').map(decodeURIComponent));
    const type = MIME_TYPES[file.name.split('.').at(-1)] ?? 'application/octet-stream';
    return new Response(file, { headers: { 'Content-Type': type, 'Content-Length': file.size } });
  } catch {
    return new Response(null, { status: 404 });
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('fetch', (event) => {
  const { pathname } = new URL(event.request.url);
  if (pathname.startsWith(`/${ROOT_NAME}/`)) event.respondWith(createResponse(pathname));
});
