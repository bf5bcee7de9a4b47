import type { ReactElement } from 'react';

import { useIsConnected } from '@/hooks/useIsConnected';
import { useStoreDispatch, useStoreSelector } from '@/hooks/useStore';
import { useSubmission } from '@/hooks/useSubmission';
import { selectDigestBody, selectDigestSettings } from '@/redux/selectors/digestSelectors';
import { queueDigest } from '@/redux/thunks/digestThunks';
import { showToast } from '@/services/toasts';

import { FieldError } from '../form/FieldError';
import { FieldRow } from '../form/FieldRow';
import { Sheet } from '../layout/Sheet';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Typography } from '../ui/Typography';
import { DigestPreview } from './DigestPreview';

interface DigestApprovalSheetProps {
  title: string;
  cancelLabel: string;
  onClose: () => void;
}

/** The only way to queue a digest: it shows the text, and queues that same text. */
export function DigestApprovalSheet({
  title,
  cancelLabel,
  onClose,
}: DigestApprovalSheetProps): ReactElement {
  const dispatch = useStoreDispatch();
  const isConnected = useIsConnected();
  const body = useStoreSelector(selectDigestBody);
  const { email } = useStoreSelector(selectDigestSettings);

  const approval = useSubmission(async () => {
    await dispatch(queueDigest(body));
    showToast('Digest queued');
    onClose();
  });

  return (
    <Sheet
      title={title}
      isCompact
      onClose={onClose}
      footer={
        <>
          <FieldError message={approval.errorMessage} />
          <FieldRow>
            <Button label={cancelLabel} variant="outline" onPress={onClose} />
            <Button
              label="Send"
              icon="send"
              isBusy={approval.isSubmitting}
              onPress={approval.submit}
            />
          </FieldRow>
        </>
      }
    >
      <Typography isSecondary>This is the whole email.</Typography>
      <DigestPreview recipient={email} body={body} />
      {!isConnected && (
        <Notice
          icon="offline"
          tint="neutral"
          message="You’re offline. It will wait, and go out when you’re back online."
        />
      )}
    </Sheet>
  );
}
