import { createCipheriv, createDecipheriv, hkdfSync, randomBytes } from 'node:crypto';

import type { StravaTokens } from '#server/integrations/strava/oauth.ts';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

function deriveKey(secretKey: string): Buffer {
  return Buffer.from(hkdfSync('sha256', secretKey, '', 'strava-tokens', KEY_BYTES));
}

/** Returns the nonce, the ciphertext and the authentication tag, in base64. */
export function encryptTokens(secretKey: string, tokens: StravaTokens): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(secretKey), nonce);
  const ciphertext = Buffer.concat([cipher.update(JSON.stringify(tokens)), cipher.final()]);
  return Buffer.concat([nonce, ciphertext, cipher.getAuthTag()]).toString('base64');
}

/** Returns null if there are no tokens or they were encrypted with another `secretKey`. */
export function decryptTokens(
  secretKey: string,
  encryptedTokens: string | null,
): StravaTokens | null {
  if (encryptedTokens === null) {
    return null;
  }
  const bytes = Buffer.from(encryptedTokens, 'base64');
  const nonce = bytes.subarray(0, NONCE_BYTES);
  const ciphertext = bytes.subarray(NONCE_BYTES, -TAG_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(secretKey), nonce);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  try {
    const json = Buffer.concat([decipher.update(ciphertext), decipher.final()]).toString();
    return JSON.parse(json) as StravaTokens;
  } catch {
    return null;
  }
}
