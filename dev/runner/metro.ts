import { resolveProjectPath } from '../paths';
import { Service } from '../servers/service';

export const METRO_PORT = 8081;

/** The bundler that a debug build on a phone or an emulator loads the app from. */
export const metro = new Service({
  name: 'Metro',
  command: resolveProjectPath('node_modules/.bin/react-native'),
  commandArguments: ['start', '--port', `${METRO_PORT}`, '--host', '127.0.0.1', '--no-interactive'],
  workingDirectory: resolveProjectPath('apps/mobile'),
  readinessUrl: `http://127.0.0.1:${METRO_PORT}/status`,
});
