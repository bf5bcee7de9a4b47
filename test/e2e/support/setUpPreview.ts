import { startPreviewHarness, type PreviewHarness } from './startPreviewHarness';

/** Registers the Jest hooks that run Chromium for this test file and close each test's pages. */
export function setUpPreview(): Pick<PreviewHarness, 'openPreview'> {
  let harness: PreviewHarness;

  beforeAll(async () => {
    harness = await startPreviewHarness();
  });
  afterEach(() => harness?.closePreviews());
  afterAll(() => harness?.stop());

  return { openPreview: (options) => harness.openPreview(options) };
}
