/** `npm run dev`: two federated servers with demo accounts, Metro and the browser preview. */
import { createServer } from 'vite';

import { PREVIEW_CONFIG_FILE } from './paths';
import {
  createDemoFiles,
  deleteDemoFiles,
  hasDemoFiles,
  PUBLIC_DIRECTORY,
} from './runner/demo-files';
import { createDevDatabases, devServers, startDevServers } from './runner/dev-servers';
import { formatGuide } from './runner/guide';
import { metro, METRO_PORT } from './runner/metro';
import { findMissingPrerequisites } from './runner/prerequisites';

const PREVIEW_PORT = 5173;

const services = [devServers.home, devServers.remote, metro];
let isStopping = false;

async function stopAndExit(exitCode: number, reason: string): Promise<void> {
  if (isStopping) return;
  isStopping = true;
  console.error(reason);
  await Promise.all(services.map((service) => service.stop()));
  process.exit(exitCode);
}

async function startBackEnd(shouldReset: boolean): Promise<void> {
  if (await createDevDatabases(shouldReset)) await deleteDemoFiles();
  await startDevServers();
  if (!hasDemoFiles()) {
    console.log('Creating the demo accounts…');
    await createDemoFiles();
  }
}

async function startPreview(): Promise<void> {
  const server = await createServer({
    configFile: PREVIEW_CONFIG_FILE,
    publicDir: PUBLIC_DIRECTORY,
    clearScreen: false,
    server: { port: PREVIEW_PORT, strictPort: true },
  });
  await server.listen();
}

function watchServices(): void {
  for (const service of services) {
    const { name } = service.definition;
    service.onLogLine = (line) => isStopping || console.log(`[${name}] ${line}`);
    void service.waitForExit().then(() => stopAndExit(1, `${name} has exited. Stopping…`));
  }
}

async function startEverything(options: string[]): Promise<void> {
  if (options.some((option) => option !== '--reset')) {
    throw new Error('Usage: npm run dev [-- --reset]');
  }
  const problems = await findMissingPrerequisites({
    'the first server': devServers.home.options.port,
    'the second server': devServers.remote.options.port,
    Metro: METRO_PORT,
    'the preview': PREVIEW_PORT,
  });
  if (problems.length > 0) throw new Error(problems.join('\n'));

  console.log('Starting two servers, Metro and the preview…');
  await Promise.all([startBackEnd(options.includes('--reset')), metro.start()]);
  await startPreview();
  watchServices();
  console.log(formatGuide(`http://localhost:${PREVIEW_PORT}`));
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => void stopAndExit(0, '\nStopping…'));
}
await startEverything(process.argv.slice(2)).catch((error: Error) => stopAndExit(1, error.message));
