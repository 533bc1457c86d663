/** A file as the picker gives it, from text or bytes. */
export function pickedFile(content) {
  const bytes = new Uint8Array(Buffer.from(content));
  return { size: bytes.length, arrayBuffer: async () => bytes.buffer };
}
