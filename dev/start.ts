import { spawn } from 'node:child_process';
import { once } from 'node:events';

import getPort from 'get-port';
import { lanNetwork } from 'lan-network';
import waitOn from 'wait-on';

import { startPackServer } from '../server/pack-server';
import { runCommand } from '../tools/content/command-line';
import { PACK_DIRECTORY, PROJECT_DIRECTORY } from '../tools/content/paths';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../tools/expo-cli';
import { buildPacks } from '../tools/packs/build-packs';

const PREFERRED_METRO_PORT = 8081;
const PREFERRED_PACK_PORT = 4000;

/** The address at which a phone on the same network reaches this computer. */
async function getHostAddress(): Promise<string> {
  return (
    process.env.REACT_NATIVE_PACKAGER_HOSTNAME ??
    (await lanNetwork({ noProbe: true, noDhcp: true })).address
  );
}

function printInstructions(hostAddress: string, metroPort: number, packUrl: string): void {
  console.log(`
Fivefinch is running. Press Ctrl-C to stop it.

  Browser preview  http://localhost:${metroPort}/menu.html
  Phone            exp://${hostAddress}:${metroPort}
                   Open it in Expo Go for SDK 57, on this computer's network.
                   docs/releasing.md covers development builds.
  Packs            ${packUrl}/packs/
`);
}

runCommand(async () => {
  await buildPacks();
  const hostAddress = await getHostAddress();
  const metroPort = await getPort({ port: PREFERRED_METRO_PORT });
  const packPort = await getPort({ port: PREFERRED_PACK_PORT });
  const packUrl = `http://${hostAddress}:${packPort}`;
  const packServer = await startPackServer({ port: packPort, directory: PACK_DIRECTORY });

  // Piped output turns off Expo's own menu, whose web address opens the phone entry point.
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--port', String(metroPort)], {
    cwd: PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      ...EXPO_ENVIRONMENT,
      EXPO_PUBLIC_FOLDER: 'dev/public',
      EXPO_PUBLIC_PACK_URL: packUrl,
      REACT_NATIVE_PACKAGER_HOSTNAME: hostAddress,
    },
  });
  metro.stdout.pipe(process.stdout);
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => metro.kill(signal));

  waitOn({ resources: [`http-get://localhost:${metroPort}/menu.html`], proxy: false }).then(
    () => printInstructions(hostAddress, metroPort, packUrl),
    console.error,
  );

  const [exitCode] = (await once(metro, 'exit')) as [number | null];
  await packServer.close();
  // `waitOn` cannot be canceled and would keep the process alive after an early exit.
  process.exit(exitCode ?? 0);
});
