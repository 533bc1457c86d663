import { createHash } from 'node:crypto';

// expo-crypto's digest, over Node's.

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export async function digest(algorithm: string, data: Uint8Array): Promise<ArrayBuffer> {
  return new Uint8Array(createHash(algorithm).update(data).digest()).buffer;
}
