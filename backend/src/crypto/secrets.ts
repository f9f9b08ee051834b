import { hash, randomBytes } from 'node:crypto';

export function createRandomSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** SHA-256 in base64url, which is also PKCE's S256 transform. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
