import { cleanName } from '@waxwing/protocol';
import { ClientError } from '../errors';
import type { ClientPlatform } from '../platform/interfaces';
import { readResponse, sendHttpRequest } from './http';
import { serverInfoSchema, type ServerInfo } from './schemas';

const PROTOCOL_VERSION = 1;

/** Asks `host`, which is in canonical form, to describe itself. The request is not signed. */
export async function fetchServerInfo(platform: ClientPlatform, host: string): Promise<ServerInfo> {
  const request = { method: 'GET', headers: {}, body: '' } as const;
  const response = await sendHttpRequest(platform, host, '/server-info', request);
  const info = readResponse(host, response, serverInfoSchema);
  if (!info.protocolVersions.includes(PROTOCOL_VERSION)) {
    throw new ClientError('unsupported_protocol', { host });
  }
  if (info.host !== host) throw new ClientError('host_mismatch', { host: info.host });
  return { ...info, name: cleanName(info.name) || host };
}
