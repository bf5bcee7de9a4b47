import { z } from 'zod';

import type { Timestamp } from '@/types/primitives';

import { BACKUP_PROBLEMS, describeTableProblem } from './backupProblems';
import { backupTablesSchema, type BackupTables } from './backupTables';
import { timestampSchema } from './fields';

/** The first two properties of both file formats. */
export const BACKUP_HEADER = { format: 'tideover-backup', schemaVersion: 1 } as const;

export const BACKUP_ENCRYPTION = {
  cipher: 'AES-256-GCM',
  kdf: 'PBKDF2-SHA-256',
  iterations: 600_000,
} as const;

const FILE_SIGNATURE = `{"format":"${BACKUP_HEADER.format}"`;
const SIGNATURE_SEARCH_BYTE_COUNT = 100;

export interface Backup {
  exportedAt: Timestamp;
  tables: BackupTables;
}

const headerSchema = z.looseObject({ format: z.literal(BACKUP_HEADER.format) });

const plainFileSchema = z.object({ exportedAt: timestampSchema, tables: z.looseObject({}) });

// The iteration count is fixed, so a file cannot make the key derivation run for hours.
const encryptedFileSchema = z.object({
  encryption: z.object({
    cipher: z.literal(BACKUP_ENCRYPTION.cipher),
    kdf: z.literal(BACKUP_ENCRYPTION.kdf),
    iterations: z.literal(BACKUP_ENCRYPTION.iterations),
    salt: z.base64().length(24),
    iv: z.base64().length(16),
  }),
  ciphertext: z.string(),
});

export type EncryptedBackup = z.infer<typeof encryptedFileSchema>;

export type BackupReadResult =
  | { kind: 'refused'; message: string }
  | { kind: 'encrypted'; file: EncryptedBackup }
  | { kind: 'valid'; backup: Backup };

export function createRefusal(message: string): BackupReadResult {
  return { kind: 'refused', message };
}

/** Returns undefined for invalid UTF-8 or JSON. TextDecoder drops a byte-order mark. */
function parseJson(bytes: Uint8Array): unknown {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    return undefined;
  }
}

/** True when `bytes` starts as a backup does, even if it ends within the signature. */
function hasBackupSignature(bytes: Uint8Array): boolean {
  const start = new TextDecoder()
    .decode(bytes.subarray(0, SIGNATURE_SEARCH_BYTE_COUNT))
    .replace(/\s/g, '');
  return FILE_SIGNATURE.startsWith(start.slice(0, FILE_SIGNATURE.length));
}

function readPlainFile(document: unknown): BackupReadResult {
  const { data: file } = plainFileSchema.safeParse(document);
  if (!file) return createRefusal(BACKUP_PROBLEMS.damaged);

  const { data: tables, error } = backupTablesSchema.safeParse(file.tables);
  if (error) return createRefusal(`This backup cannot be used: ${describeTableProblem(error)}.`);
  return { kind: 'valid', backup: { exportedAt: file.exportedAt, tables } };
}

/** Validates a whole backup file. Never throws. */
export function readBackupFile(bytes: Uint8Array): BackupReadResult {
  const { data: document } = headerSchema.safeParse(parseJson(bytes));
  if (!document) {
    return createRefusal(BACKUP_PROBLEMS[hasBackupSignature(bytes) ? 'damaged' : 'foreign']);
  }

  const { schemaVersion } = document;
  if (schemaVersion !== BACKUP_HEADER.schemaVersion) {
    const isNewer =
      typeof schemaVersion === 'number' && schemaVersion > BACKUP_HEADER.schemaVersion;
    return createRefusal(BACKUP_PROBLEMS[isNewer ? 'newer' : 'damaged']);
  }

  if (!('encryption' in document)) return readPlainFile(document);
  const { data: file } = encryptedFileSchema.safeParse(document);
  return file ? { kind: 'encrypted', file } : createRefusal(BACKUP_PROBLEMS.damaged);
}
