import type { ServerDescription } from '../../../dev/servers/server-process';

export interface Environment {
  previewUrl: string;
  /** Open registration and open federation. Tests share them, and must not reconfigure them. */
  servers: { home: ServerDescription; remote: ServerDescription };
}

/** Playwright hands the global set-up's environment variables to its worker processes. */
export function publishEnvironment(
  previewUrl: string,
  home: ServerDescription,
  remote: ServerDescription,
) {
  const describe = ({ host, environment }: ServerDescription) => ({ host, environment });
  const servers = { home: describe(home), remote: describe(remote) };
  process.env.WAXWING_E2E_ENVIRONMENT = JSON.stringify({ previewUrl, servers });
}

export function readEnvironment(): Environment {
  return JSON.parse(process.env.WAXWING_E2E_ENVIRONMENT!);
}
