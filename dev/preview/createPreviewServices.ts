import type { DigestSender } from '@/services/digestSender';
import { createRelayDigestSender } from '@/services/relayDigestSender';
import type { KeyStorage } from '@/services/security';

import { createFakeServices, type FakeServices } from '../fakes/createFakeServices';
import { createFakeDigestSender } from '../fakes/digestSender';
import { FakeDateTimePicker } from '../fakes/FakeDateTimePicker';
import type { SqlJsConnection } from '../fakes/sqlJsConnection';
import { buildScenarioDatabase } from '../scenarios/buildScenarioDatabase';
import { loadSqlJs, openBrowserDatabase } from './browserDatabase';
import { createBrowserFiles, createBrowserPrinting } from './browserDocuments';
import { browserKeyStorage, writeStoredBytes } from './browserStorage';
import { createPreviewClock, type PreviewClock } from './previewClock';
import type { PreviewOptions } from './previewOptions';

const LOCAL_RELAY_URL = 'http://127.0.0.1:8787';

export interface PreviewServices extends Omit<FakeServices, 'keyStorage' | 'digestSender'> {
  database: SqlJsConnection;
  clock: PreviewClock;
  keyStorage: KeyStorage;
  digestSender: DigestSender | null;
}

declare global {
  interface Window {
    /** The running app's services, for the control panel and end-to-end tests. */
    previewServices?: PreviewServices;
  }
}

function createDigestSender(relay = LOCAL_RELAY_URL): DigestSender | null {
  if (relay === 'none') return null;
  if (relay === 'fake') return createFakeDigestSender();
  return createRelayDigestSender(relay);
}

export async function createPreviewServices(options: PreviewOptions): Promise<PreviewServices> {
  const sqlJs = await loadSqlJs();
  const clock = createPreviewClock(options.now);

  if (options.scenario) {
    clock.resetOffset();
    const bytes = await buildScenarioDatabase(sqlJs, options.scenario, clock.getNow());
    await writeStoredBytes('/database', bytes);
    await browserKeyStorage.deleteKey();
  }

  const services = createFakeServices({
    database: await openBrowserDatabase(sqlJs),
    clock,
    keyStorage: browserKeyStorage,
    digestSender: createDigestSender(options.relay),
    files: createBrowserFiles(),
    printing: createBrowserPrinting(),
    DateTimePicker: FakeDateTimePicker,
  });

  const languageTag = options.locale ?? 'en-US';
  services.locale.setLocale({
    languageTag,
    countryCode: new Intl.Locale(languageTag).region ?? null,
  });
  return services;
}
