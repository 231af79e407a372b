import { createHash, randomUUID } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

export function computeSha256(data: Uint8Array | string): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Sorted paths relative to `directory`, with "/" separators. A missing directory has no files. */
export function listFiles(directory: string): string[] {
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
    .sort();
}

/** Hashes a file, or the names and contents of a directory's files. A missing path is empty. */
export function hashPath(targetPath: string): string {
  if (statSync(targetPath, { throwIfNoEntry: false })?.isFile()) {
    return computeSha256(readFileSync(targetPath));
  }
  const lines = listFiles(targetPath).map(
    (name) => `${computeSha256(readFileSync(path.join(targetPath, name)))} ${name}`,
  );
  return computeSha256(lines.join('\n'));
}

/** Neither the pack server nor a build after an interrupted one ever reads a partial file. */
export function writeFileAtomically(filePath: string, data: Uint8Array | string): void {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  mkdirSync(directory, { recursive: true });
  writeFileSync(temporaryPath, data);
  renameSync(temporaryPath, filePath);
}
