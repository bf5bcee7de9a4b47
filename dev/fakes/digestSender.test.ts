import { DIGEST_TIMEOUT_MS } from '@/services/digestSender';

import { createFakeDigestSender } from './digestSender';

const REQUEST = ['sam@example.com', 'Subject', 'Body', 'key-1'] as const;

describe('createFakeDigestSender', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it.each([
    ['hang', 'timeout', 0],
    ['deliverThenHang', 'timeout', 1],
    ['offline', 'network', 0],
    ['refuse', 'refused', 0],
  ])('in mode %s rejects with %s and delivers %i', async (mode, code, deliveredCount) => {
    const sender = createFakeDigestSender(mode);

    const result = sender.send(...REQUEST);
    jest.advanceTimersByTime(DIGEST_TIMEOUT_MS);

    await expect(result).rejects.toMatchObject({ code });
    expect(sender.deliveredMessages).toHaveLength(deliveredCount);
  });

  it('delivers one message for two requests with the same idempotency key', async () => {
    const sender = createFakeDigestSender();

    await sender.send(...REQUEST);
    await sender.send(...REQUEST);

    expect(sender.deliveredMessages).toHaveLength(1);
  });
});
