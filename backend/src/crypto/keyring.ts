import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { OperationError } from '../../../core/errors';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

type EncryptionKey = { id: string; bytes: Buffer };

/** The first key encrypts. Every key decrypts, which lets keys rotate. */
export type Keyring = [EncryptionKey, ...EncryptionKey[]];

function parseKey(entry: string): EncryptionKey {
  const [id = '', encodedKey = ''] = entry.trim().split(':');
  const bytes = Buffer.from(encodedKey, 'base64');
  if (!/^\w{1,32}$/.test(id) || bytes.length !== KEY_BYTES) {
    throw new Error(`each ENCRYPTION_KEYS entry must be <id>:<${KEY_BYTES} bytes in base64>`);
  }
  return { id, bytes };
}

/** Parses `id:base64,id:base64`, newest key first. */
export function parseKeyring(text: string): Keyring {
  const [currentEntry = '', ...olderEntries] = text.split(',');
  const keyring: Keyring = [parseKey(currentEntry), ...olderEntries.map(parseKey)];
  if (new Set(keyring.map(({ id }) => id)).size < keyring.length) {
    throw new Error('ENCRYPTION_KEYS has a duplicate key id');
  }
  return keyring;
}

/** The id of the key that encrypted `encrypted`, or null if the text is not a ciphertext. */
export function getKeyId(encrypted: string): string | null {
  return /^(\w{1,32})\.[\w-]+$/.exec(encrypted)?.[1] ?? null;
}

/** The ciphertexts of one key sort from `start` up to, but not including, `end`. */
export function getCiphertextRange(keyId: string): { start: string; end: string } {
  return { start: `${keyId}.`, end: `${keyId}/` };
}

/** `binding` is authenticated data: the ciphertext decrypts only with the same value. */
export function encryptText([key]: Keyring, plaintext: string, binding: string): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, key.bytes, iv).setAAD(Buffer.from(binding));
  const ciphertext = Buffer.concat([cipher.update(plaintext, 'utf8'), cipher.final()]);
  return `${key.id}.${Buffer.concat([iv, cipher.getAuthTag(), ciphertext]).toString('base64url')}`;
}

/** Returns null for a forged or foreign ciphertext. A missing key is our fault, and throws. */
export function decryptText(keyring: Keyring, encrypted: string, binding: string): string | null {
  const keyId = getKeyId(encrypted);
  if (keyId === null) return null;
  const key = keyring.find(({ id }) => id === keyId);
  if (!key) throw new OperationError('internal', 'ciphertext key id is not in ENCRYPTION_KEYS');

  const bytes = Buffer.from(encrypted.slice(keyId.length + 1), 'base64url');
  const ciphertextOffset = IV_BYTES + TAG_BYTES;
  try {
    const decipher = createDecipheriv(ALGORITHM, key.bytes, bytes.subarray(0, IV_BYTES), {
      authTagLength: TAG_BYTES,
    });
    decipher.setAAD(Buffer.from(binding)).setAuthTag(bytes.subarray(IV_BYTES, ciphertextOffset));
    return Buffer.concat([
      decipher.update(bytes.subarray(ciphertextOffset)),
      decipher.final(),
    ]).toString();
  } catch {
    return null;
  }
}

/** For a ciphertext that only this backend writes, where a mismatch is an internal error. */
export function decryptStoredText(keyring: Keyring, encrypted: string, binding: string): string {
  const plaintext = decryptText(keyring, encrypted, binding);
  if (plaintext === null) throw new OperationError('internal', 'ciphertext failed authentication');
  return plaintext;
}
