import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

/** The system's own digest, which is many times faster than one in JavaScript. */
export async function sha256(bytes: Uint8Array): Promise<string> {
  const sum = await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>);
  return Array.from(new Uint8Array(sum), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
