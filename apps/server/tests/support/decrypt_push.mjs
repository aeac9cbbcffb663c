// Decrypts a Web Push body and prints the payload. The argument is JSON with hexadecimal values.
import { Buffer } from 'node:buffer';
import { createECDH } from 'node:crypto';
import process from 'node:process';

import { decrypt } from 'http_ece';

const values = JSON.parse(process.argv[2]);
const privateKey = createECDH('prime256v1');
privateKey.setPrivateKey(values.privateKey, 'hex');

process.stdout.write(
  decrypt(Buffer.from(values.body, 'hex'), {
    version: 'aes128gcm',
    privateKey,
    authSecret: Buffer.from(values.authSecret, 'hex'),
  }),
);
