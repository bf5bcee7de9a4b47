import type { Timestamp } from './primitives';

/** `cipherBody` holds the title and the body; no plaintext is stored. */
export interface VaultNote {
  id: number;
  cipherBody: Uint8Array;
  iv: Uint8Array;
  updatedAt: Timestamp;
}
