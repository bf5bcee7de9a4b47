import { toCalendarDate } from '@/domain/calendar';
import { UserFacingError } from '@/domain/errors';
import { MAX_BACKUP_BYTES } from '@/domain/limits';
import { encryptBackup } from '@/services/backupCipher';
import type { SaveFileResult } from '@/services/documents';
import type { Timestamp } from '@/types/primitives';
import type { Snapshot } from '@/types/snapshot';
import {
  BACKUP_HEADER,
  createRefusal,
  readBackupFile,
  type Backup,
  type BackupReadResult,
} from '@/validations/backupFile';
import {
  BACKUP_PROBLEMS,
  describeTableProblem,
  MAX_BACKUP_SIZE_LABEL,
} from '@/validations/backupProblems';
import { backupTablesSchema } from '@/validations/backupTables';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

/** Applies the schema of a restore, so that no file is written that a restore would refuse. */
function serializeBackup(records: Snapshot, exportedAt: Timestamp): string {
  const { data: tables, error } = backupTablesSchema.safeParse({
    ...records,
    preferences: { ...records.preferences, lastBackupAt: exportedAt },
  });
  if (error) throw new UserFacingError(`No backup was made: ${describeTableProblem(error)}.`);
  return JSON.stringify({ ...BACKUP_HEADER, exportedAt, tables });
}

/** Writes a backup where the user chooses. With a null `passphrase` the file is plain JSON. */
export function exportBackup(
  passphrase: string | null,
): AsyncThunk<{ result: SaveFileResult; exportedAt: Timestamp }> {
  return async (_dispatch, getState, { services: { clock, crypto, files } }) => {
    const now = clock.getNow();
    const exportedAt = now.toISOString();
    const plainText = serializeBackup(getState().records, exportedAt);
    const text =
      passphrase === null ? plainText : await encryptBackup(crypto, plainText, passphrase);
    if (new TextEncoder().encode(text).length > MAX_BACKUP_BYTES) {
      throw new UserFacingError(
        `No backup was made: it would be larger than ${MAX_BACKUP_SIZE_LABEL}. Shorten or delete some long notes, then try again.`,
      );
    }

    const name = `tideover-backup-${toCalendarDate(now)}.json`;
    const result = await files.saveFile({ name, mimeType: 'application/json', text });
    return { result, exportedAt };
  };
}

/** Resolves to null when the user cancels the picker. */
export function pickBackupFile(): AsyncThunk<BackupReadResult | null> {
  return async (_dispatch, _getState, { services: { files } }) => {
    const file = await files.pickFile();
    if (!file) return null;
    if (file.byteCount <= MAX_BACKUP_BYTES) return readBackupFile(await file.readBytes());

    // On iOS an unread file stays in the cache. After a failure here, the next transfer removes it.
    await files.deleteCachedFiles().catch(() => undefined);
    return createRefusal(BACKUP_PROBLEMS.tooLarge);
  };
}

/** Replaces every table except the vault, in one transaction. */
export function restoreBackup({ tables }: Backup): AsyncThunk {
  return commitChanges((unitOfWork) =>
    unitOfWork.replaceSnapshot({
      ...tables,
      outages: tables.outages.filter((outage) => outage.endedAt !== null),
      digestSettings: { ...tables.digestSettings, enabled: false, lastError: null },
      queuedDigest: null,
      // The log describes the notifications of this phone, and keeps them a week apart.
      reminderLog: unitOfWork.records.reminderLog,
    }),
  );
}
