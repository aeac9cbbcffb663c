// Runs the example files in deploy/, changed only to stay on loopback with a local certificate.
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { resolveProjectPath } from '../../../dev/paths';
import { Service } from '../../../dev/servers/service';

export type Replacements = Record<string, string>;

interface ProxyOptions {
  readonly directory: string;
  readonly port: number;
  readonly upstreamPort: number;
  /** Further edits to the example, which simulate a misconfigured proxy. */
  readonly replacements?: Replacements;
}

const CERTIFICATE_DIRECTORY = process.env.CERTIFICATE_DIRECTORY!;

function readExample(name: string, replacements: Replacements) {
  let text = readFileSync(resolveProjectPath(`deploy/${name}`), 'utf8');
  for (const [original, replacement] of Object.entries(replacements)) {
    if (!text.includes(original)) throw new Error(`deploy/${name} does not contain "${original}"`);
    text = text.replaceAll(original, replacement);
  }
  return text;
}

function createCaddy({ directory, port, upstreamPort, replacements }: ProxyOptions) {
  const configPath = join(directory, 'Caddyfile');
  const certificatePaths = `${CERTIFICATE_DIRECTORY}/fullchain.pem ${CERTIFICATE_DIRECTORY}/privkey.pem`;
  writeFileSync(
    configPath,
    readExample('Caddyfile', {
      'log default': 'admin off\nauto_https off\nskip_install_trust\nlog default',
      reverse_proxy: `bind 127.0.0.1\ntls ${certificatePaths}\nreverse_proxy`,
      ...replacements,
    }),
  );
  return new Service({
    name: 'Caddy',
    command: 'caddy',
    commandArguments: ['run', '--adapter', 'caddyfile', '--config', configPath],
    environment: {
      WAXWING_HOST: `localhost:${port}`,
      WAXWING_UPSTREAM: `127.0.0.1:${upstreamPort}`,
      XDG_CONFIG_HOME: directory,
      XDG_DATA_HOME: directory,
    },
    readinessUrl: `https://localhost:${port}/health`,
  });
}

function createNginx({ directory, port, upstreamPort, replacements }: ProxyOptions) {
  const example = readExample('nginx.conf', {
    '127.0.0.1:8000': `127.0.0.1:${upstreamPort}`,
    'listen 443': `listen 127.0.0.1:${port}`,
    'listen [::]:443 ssl;': '',
    '/etc/letsencrypt/live/chat.example.org': CERTIFICATE_DIRECTORY,
    'chat.example.org': 'localhost',
    ...replacements,
  });
  const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((name) => `${name}_temp_path ${name};`)
    .join('\n');
  // Like a distribution's main file, this turns both logs on.
  writeFileSync(
    join(directory, 'nginx.conf'),
    `daemon off; master_process off; user root; pid nginx.pid; error_log error.log; events {}
    http { access_log access.log; ${temporaryPaths} ${example} }`,
  );
  return new Service({
    name: 'nginx',
    command: 'nginx',
    commandArguments: ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'],
    readinessUrl: `https://localhost:${port}/health`,
  });
}

export const PROXY_FACTORIES = { Caddy: createCaddy, nginx: createNginx };
