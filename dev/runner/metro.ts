import { execa, type ResultPromise } from 'execa';

import { resolveProjectPath } from '../paths';

export const METRO_PORT = 8081;

/** Starts the bundler that a debug build on a phone or an emulator loads the app from. */
export function startMetro(): ResultPromise<{ all: true; reject: false }> {
  return execa(
    resolveProjectPath('node_modules/.bin/react-native'),
    ['start', '--port', String(METRO_PORT), '--host', '127.0.0.1', '--no-interactive'],
    { cwd: resolveProjectPath('apps/mobile'), all: true, reject: false },
  );
}
