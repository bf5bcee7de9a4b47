import { DIGEST_SUBJECT } from '@/domain/digest/digestFormat';
import { getPromptBaseline } from '@/domain/digest/digestPrompt';
import { findDropReason, getRetryDelayMs } from '@/domain/digest/digestQueue';
import { UserFacingError } from '@/domain/errors';
import { DigestSendError } from '@/services/digestSender';
import type { DigestSettings, QueuedDigest } from '@/types/digest';
import type { DigestFormValues } from '@/validations/digest';

import { commitChanges, type UnitOfWork } from '../commitChanges';
import type { AsyncThunk } from '../store';

const NOT_SET_UP_MESSAGE = 'Email is not set up in this version of Tideover.';
const DISABLED_MESSAGE = 'Turn on the weekly digest first.';
const TIMEOUT_MESSAGE = 'The email service did not answer in time.';
const NETWORK_MESSAGE = 'The email service could not be reached.';
/** The message of a refusal whose reply held no sentence from the relay. */
const BARE_STATUS_PATTERN = /^HTTP \d+$/;

export type DeliveryOutcome =
  /** No request was made, or its digest left the queue before the reply. */
  | { type: 'skipped' }
  | { type: 'sent' }
  /** `retryDelayMs` is null after the last attempt. */
  | { type: 'failed'; message: string; retryDelayMs: number | null };

function saveSettings(unitOfWork: UnitOfWork, changes: Partial<DigestSettings>): Promise<void> {
  return unitOfWork.saveSingleton('digestSettings', {
    ...unitOfWork.records.digestSettings,
    ...changes,
  });
}

/** Turns the digest on, or edits it. A new address drops the queued digest and its error. */
export function enableDigest({ email, weekday }: DigestFormValues): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    const previous = unitOfWork.records.digestSettings;
    const isNewAddress = email !== previous.email;
    const isNewSchedule = !previous.enabled || weekday !== previous.weekday;

    if (isNewAddress) await unitOfWork.deleteSingleton('queuedDigest');
    await saveSettings(unitOfWork, {
      enabled: true,
      email,
      weekday,
      lastError: isNewAddress ? null : previous.lastError,
      lastPromptedOn: isNewSchedule
        ? getPromptBaseline(previous.lastPromptedOn, unitOfWork.today)
        : previous.lastPromptedOn,
    });
  });
}

export function disableDigest(): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    await unitOfWork.deleteSingleton('queuedDigest');
    await saveSettings(unitOfWork, { enabled: false, lastError: null });
  });
}

export function recordDigestPrompt(): AsyncThunk {
  return commitChanges(async (unitOfWork) => {
    if (!unitOfWork.records.digestSettings.enabled) return;
    await saveSettings(unitOfWork, { lastPromptedOn: unitOfWork.today });
  });
}

/** Queues the `body` that the user approved, replacing any queued digest. */
export function queueDigest(body: string): AsyncThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitChanges(async (unitOfWork) => {
        const { enabled, email } = unitOfWork.records.digestSettings;
        if (!services.digestSender) throw new UserFacingError(NOT_SET_UP_MESSAGE);
        if (!enabled || email === null) throw new UserFacingError(DISABLED_MESSAGE);

        await unitOfWork.saveSingleton('queuedDigest', {
          recipient: email,
          body,
          idempotencyKey: services.crypto.createUuid(),
          attemptCount: 0,
          queuedAt: unitOfWork.now,
        });
      }),
    );
}

/** Commits the attempt before its request. Resolves to null when no request may be made. */
function startAttempt(isConnected: boolean): AsyncThunk<QueuedDigest | null> {
  return commitChanges(async (unitOfWork) => {
    const { queuedDigest } = unitOfWork.records;
    if (!queuedDigest) return null;

    const dropReason = findDropReason(queuedDigest, unitOfWork.now);
    if (dropReason) {
      await unitOfWork.deleteSingleton('queuedDigest');
      await saveSettings(unitOfWork, { lastError: dropReason });
    }
    if (dropReason || !isConnected) return null;

    const digest = { ...queuedDigest, attemptCount: queuedDigest.attemptCount + 1 };
    await unitOfWork.saveSingleton('queuedDigest', digest);
    return digest;
  });
}

/** Writes nothing when `digest` was dropped or replaced during its request. */
function finishAttempt(digest: QueuedDigest, message: string | null): AsyncThunk<DeliveryOutcome> {
  return commitChanges<DeliveryOutcome>(async (unitOfWork) => {
    if (unitOfWork.records.queuedDigest?.idempotencyKey !== digest.idempotencyKey) {
      return { type: 'skipped' };
    }
    if (message === null) {
      await unitOfWork.deleteSingleton('queuedDigest');
      await saveSettings(unitOfWork, { lastSentAt: unitOfWork.now, lastError: null });
      return { type: 'sent' };
    }

    const retryDelayMs = getRetryDelayMs(digest.attemptCount);
    if (retryDelayMs === null) await unitOfWork.deleteSingleton('queuedDigest');
    await saveSettings(unitOfWork, { lastError: message });
    return { type: 'failed', message, retryDelayMs };
  });
}

function describeSendError(error: unknown): string {
  if (!(error instanceof DigestSendError) || error.code === 'network') return NETWORK_MESSAGE;
  if (error.code === 'timeout') return TIMEOUT_MESSAGE;
  return BARE_STATUS_PATTERN.test(error.message)
    ? `The email service turned it down (${error.message}).`
    : error.message;
}

/** Makes at most one attempt. The caller must not dispatch it again before it settles. */
export function deliverQueuedDigest(): AsyncThunk<DeliveryOutcome> {
  return async (dispatch, getState, { services: { digestSender, network } }) => {
    if (!digestSender || !getState().records.queuedDigest) return { type: 'skipped' };

    // Only a known absence of a network counts as offline.
    const isConnected = await network.isConnected().catch(() => true);
    const digest = await dispatch(startAttempt(isConnected));
    if (!digest) return { type: 'skipped' };

    const errorMessage = await digestSender
      .send(digest.recipient, DIGEST_SUBJECT, digest.body, digest.idempotencyKey)
      .then(() => null, describeSendError);
    return dispatch(finishAttempt(digest, errorMessage));
  };
}
