// A multiple of 3, so that only the last chunk is padded, and far below any engine's argument limit.
const BASE64_CHUNK_BYTES = 6_144;

export function concatBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export function encodeUtf8(text: string): Uint8Array {
  return new TextEncoder().encode(text);
}

/** Uses built-ins on whole chunks, because Hermes interprets a per-byte loop. */
export function encodeBase64(bytes: Uint8Array): string {
  const parts: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_BYTES) {
    const chunk = bytes.subarray(offset, offset + BASE64_CHUNK_BYTES);
    parts.push(btoa(Reflect.apply(String.fromCharCode, null, chunk)));
  }
  return parts.join('');
}
