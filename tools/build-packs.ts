import path from 'node:path';

import { parseModuleIds, runCommand } from './content/command-line';
import { buildPacks } from './packs/build-packs';

runCommand(async () => {
  const results = await buildPacks({ moduleIds: parseModuleIds(process.argv.slice(2)) });
  for (const { directory, wasRebuilt } of results) {
    console.log(
      `${path.relative(process.cwd(), directory)}: ${wasRebuilt ? 'built' : 'up to date'}`,
    );
  }
});
