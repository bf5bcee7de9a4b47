import type { ReactElement } from 'react';

import { toCalendarDate } from '@/domain/calendar';
import { MAX_ATTEMPT_COUNT } from '@/domain/digest/digestQueue';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsConnected } from '@/hooks/useIsConnected';
import { useStoreSelector } from '@/hooks/useStore';
import { selectDigestSettings, selectQueuedDigest } from '@/redux/selectors/digestSelectors';
import type { QueuedDigest } from '@/types/digest';
import type { Timestamp } from '@/types/primitives';

import { CardList } from '../ui/CardList';
import { IconCircle } from '../ui/IconCircle';
import { ListRow } from '../ui/ListRow';

function describeQueue({ attemptCount }: QueuedDigest, isConnected: boolean): string {
  if (!isConnected) return 'It goes out when you’re back online.';
  if (attemptCount <= 1) return `Tideover tries up to ${MAX_ATTEMPT_COUNT} times to send it.`;
  return `Tried ${attemptCount} of ${MAX_ATTEMPT_COUNT} times so far.`;
}

export function DigestStatus(): ReactElement {
  const formatter = useFormatter();
  const isConnected = useIsConnected();
  const queuedDigest = useStoreSelector(selectQueuedDigest);
  const { lastSentAt, lastError } = useStoreSelector(selectDigestSettings);

  function formatTimestamp(timestamp: Timestamp): string {
    const instant = new Date(timestamp);
    return `${formatter.formatDate(toCalendarDate(instant))} at ${formatter.formatTime(instant)}`;
  }

  return (
    <CardList>
      {queuedDigest && (
        <ListRow
          title="Queued"
          subtitle={describeQueue(queuedDigest, isConnected)}
          leading={<IconCircle icon={isConnected ? 'send' : 'offline'} tint="blue" />}
        />
      )}
      {lastError !== null && (
        <ListRow
          title={queuedDigest ? 'The last try did not work' : 'The last digest was not sent'}
          subtitle={lastError}
          leading={<IconCircle icon="info" tint="amber" />}
        />
      )}
      {lastSentAt !== null && (
        <ListRow
          title="Last sent"
          subtitle={formatTimestamp(lastSentAt)}
          leading={<IconCircle icon="check" tint="green" />}
        />
      )}
      {!queuedDigest && lastError === null && lastSentAt === null && (
        <ListRow
          title="Nothing sent yet"
          subtitle="Send a test to check your address."
          leading={<IconCircle icon="clock" tint="neutral" />}
        />
      )}
    </CardList>
  );
}
