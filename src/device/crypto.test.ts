import { computeSha256 } from './crypto';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: (algorithm, bytes) => require('node:crypto').webcrypto.subtle.digest(algorithm, bytes),
}));

it('formats SHA-256 as lower-case hexadecimal with leading zeros', async () => {
  expect(await computeSha256(new TextEncoder().encode('abc'))).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
