import { createCipheriv, createDecipheriv, createHmac, randomBytes } from 'node:crypto';

const ALGORITHM = 'aes-256-gcm';
const IV_LENGTH = 12;

export interface EncryptedText {
  iv: Buffer;
  ciphertext: Buffer;
  authTag: Buffer;
}

function deriveKey(secret: string): Buffer {
  return createHmac('sha256', secret).update('encryption-key').digest();
}

export function encryptText(secret: string, text: string): EncryptedText {
  const iv = randomBytes(IV_LENGTH);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secret), iv);
  const ciphertext = Buffer.concat([cipher.update(text), cipher.final()]);
  return { iv, ciphertext, authTag: cipher.getAuthTag() };
}

export function decryptText(secret: string, { iv, ciphertext, authTag }: EncryptedText): string {
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secret), iv).setAuthTag(authTag);
  return Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
}
