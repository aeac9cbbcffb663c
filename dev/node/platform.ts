import * as nodeCrypto from 'node:crypto';

import type { ClientPlatform } from '@waxwing/client';
import { createCryptoAdapter } from '@waxwing/protocol';

import { MemoryStorage } from './memory-storage';
import { createSqlCipherFiles } from './sqlcipher-files';

export const crypto = createCryptoAdapter(nodeCrypto);

export interface NodePlatform extends ClientPlatform {
  readonly secureStorage: MemoryStorage;
  readonly settingsStorage: MemoryStorage;
}

/** The client's environment under Node, with its databases in `directory`. */
export function createNodePlatform(
  directory: string,
  services: Pick<ClientPlatform, 'http' | 'sockets' | 'clock' | 'reportError'>,
): NodePlatform {
  return {
    crypto,
    secureStorage: new MemoryStorage(),
    settingsStorage: new MemoryStorage(),
    databaseFiles: createSqlCipherFiles(directory),
    allowsLoopbackHosts: true,
    ...services,
  };
}
