import { startLocalMailStack, type LocalMailStack } from '../../dev/server/localMailStack';
import { DIGEST_EMAIL, enableDigest, sendTestDigest } from './support/digestActions';
import { setUpPreview } from './support/setUpPreview';

const { openPreview } = setUpPreview();
let mailStack: LocalMailStack;

beforeEach(async () => {
  mailStack = await startLocalMailStack();
});
afterEach(() => mailStack.stop());

it('delivers the previewed text from "Send a test" to the inbox', async () => {
  const { page } = await openPreview({ scenario: 'family', relay: mailStack.relayUrl });
  await enableDigest(page);
  const previewedText = await page
    .getByText(/^Runway:/)
    .first()
    .textContent();

  await sendTestDigest(page);
  await page.getByText('Last sent').waitFor();

  const inbox = await fetch(`${mailStack.inboxUrl}/messages`);
  expect(await inbox.json()).toMatchObject([
    { recipients: [DIGEST_EMAIL], subject: 'Your weekly Tideover summary', body: previewedText },
  ]);
});

it('makes one request, to the relay, and only after approval', async () => {
  const { page, externalRequests } = await openPreview({
    scenario: 'family',
    relay: mailStack.relayUrl,
  });
  await enableDigest(page);
  await page.getByText('Nothing sent yet').waitFor();
  expect(externalRequests).toEqual([]);

  await sendTestDigest(page);
  await page.getByText('Last sent').waitFor();

  expect(externalRequests).toEqual([`${mailStack.relayUrl}/digests`]);
});
