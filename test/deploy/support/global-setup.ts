import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { execa } from 'execa';

/** Creates a certificate authority that only this run's processes trust, and one certificate. */
export default async function createCertificates() {
  const directory = mkdtempSync(join(tmpdir(), 'waxwing-certificates-'));
  const run = execa({ cwd: directory });
  const request = 'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1'.split(' ');
  await run`openssl ${request} -subj /CN=authority -keyout authority.key -out authority.pem
    -addext keyUsage=critical,keyCertSign`;
  await run`openssl ${request} -subj /CN=localhost -keyout privkey.pem -out fullchain.pem
    -CA authority.pem -CAkey authority.key
    -addext subjectAltName=DNS:localhost -addext basicConstraints=critical,CA:FALSE`;

  // The test workers start after this, and inherit both variables.
  process.env.NODE_EXTRA_CA_CERTS = join(directory, 'authority.pem');
  process.env.CERTIFICATE_DIRECTORY = directory;
  return () => rmSync(directory, { recursive: true });
}
