import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decryptText, encryptText, parseKeyring } from './keyring';

const encodeKey = (fill: string) => Buffer.alloc(32, fill).toString('base64');
const keyring = parseKeyring(`k1:${encodeKey('a')}`);

test('any text decrypts after a newer key is added', () => {
  const rotatedKeyring = parseKeyring(`k2:${encodeKey('b')}, k1:${encodeKey('a')}`);
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), fc.string(), (text, binding) => {
      expect(decryptText(rotatedKeyring, encryptText(keyring, text, binding), binding)).toBe(text);
    }),
  );
});

test('a ciphertext does not decrypt under another binding', () => {
  expect(decryptText(keyring, encryptText(keyring, 'token', 'A1'), 'A2')).toBeNull();
});

test('a change to any byte fails authentication', () => {
  const bytes = Buffer.from(encryptText(keyring, 'token', 'A1').slice('k1.'.length), 'base64url');

  for (const changedIndex of bytes.keys()) {
    const changed = bytes.map((byte, index) => (index === changedIndex ? byte ^ 1 : byte));
    expect(
      decryptText(keyring, `k1.${Buffer.from(changed).toString('base64url')}`, 'A1'),
    ).toBeNull();
  }
});

test.for(['', 'k1:c2hvcnQ=', `k.1:${encodeKey('a')}`, `k1:${encodeKey('a')},k1:${encodeKey('b')}`])(
  'parseKeyring refuses %j',
  (text) => {
    expect(() => parseKeyring(text)).toThrow('ENCRYPTION_KEYS');
  },
);
