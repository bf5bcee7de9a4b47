import type { Bytes } from './security';

/** A multiple of 3, so that no chunk but the last is padded, and below Hermes's argument limit. */
const CHUNK_BYTE_COUNT = 3072;

// Hermes has btoa and atob, but no Buffer.
export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += CHUNK_BYTE_COUNT) {
    chunks.push(btoa(String.fromCharCode(...bytes.subarray(start, start + CHUNK_BYTE_COUNT))));
  }
  return chunks.join('');
}

/** Returns null when `text` is not Base64. */
export function decodeBase64(text: string): Bytes | null {
  let binary: string;
  try {
    binary = atob(text);
  } catch {
    return null;
  }
  const bytes = new Uint8Array(binary.length);
  for (let index = 0; index < binary.length; index += 1) bytes[index] = binary.charCodeAt(index);
  return bytes;
}
