import path from 'node:path';

import { z } from 'zod';

import { startPackServer } from './pack-server';

const environmentSchema = z.object({
  PACK_PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  PACK_DIRECTORY: z.string().min(1).default(path.resolve(__dirname, '../dist/packs')),
});

async function startFromEnvironment(): Promise<void> {
  const { PACK_PORT: port, PACK_DIRECTORY: directory } = environmentSchema.parse(process.env);
  const { url } = await startPackServer({ port, directory });
  console.log(`Serving ${directory} at ${url}/packs/`);
}

startFromEnvironment().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
