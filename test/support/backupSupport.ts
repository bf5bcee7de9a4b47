import { exportBackup, pickBackupFile, restoreBackup } from '@/redux/thunks/backupThunks';

import { buildPickedFile } from '../../dev/fakes/documents';
import { buildFamilySnapshot } from '../../dev/scenarios/familySnapshot';
import { TIMESTAMP } from './builders';
import { createSeededServices, launchStore } from './testServices';

export const PASSPHRASE = 'correct horse battery staple';

export const FAMILY_RECORDS = buildFamilySnapshot(new Date(TIMESTAMP));

export async function launchSeededStore(records = {}) {
  const services = await createSeededServices(records);
  return { services, store: await launchStore(services) };
}

/** The text of the backup file that a phone with `records` exports. */
export async function createBackupText(records = FAMILY_RECORDS, passphrase = null) {
  const { services, store } = await launchSeededStore(records);
  await store.dispatch(exportBackup(passphrase));
  return services.files.savedFiles[0].text;
}

export function setPickedBackup(services, content) {
  services.files.nextPickedFile = buildPickedFile('tideover-backup.json', content);
}

/** Picks a file with `content` and restores it if it is valid. Resolves to the read result. */
export async function restoreFile({ services, store }, content) {
  setPickedBackup(services, content);
  const result = await store.dispatch(pickBackupFile());
  if (result.kind === 'valid') await store.dispatch(restoreBackup(result.backup));
  return result;
}
