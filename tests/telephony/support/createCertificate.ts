import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { GATEWAY_ADDRESS } from './addresses';

export type Certificate = ReturnType<typeof createCertificate>;

/** Creates a self-signed certificate. `env` makes the gateway use it and every program trust it. */
export function createCertificate(directory: string) {
  const certificatePath = path.join(directory, 'certificate.pem');
  const privateKeyPath = path.join(directory, 'private-key.pem');
  const options = `req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=gateway
    -addext subjectAltName=IP:${GATEWAY_ADDRESS} -out ${certificatePath} -keyout ${privateKeyPath}`;
  execFileSync('openssl', options.split(/\s+/), { stdio: 'pipe' });
  return {
    cert: readFileSync(certificatePath),
    key: readFileSync(privateKeyPath),
    env: {
      TLS_CERTIFICATE_FILE: certificatePath,
      TLS_PRIVATE_KEY_FILE: privateKeyPath,
      CA_CERTIFICATES_FILE: certificatePath,
      NODE_EXTRA_CA_CERTS: certificatePath,
    },
  };
}
