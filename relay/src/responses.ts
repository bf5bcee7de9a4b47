import type { DeliveryResult } from './delivery';

/** The app shows `reason` to the user. */
export function createErrorResponse(
  status: number,
  reason: string,
  headers?: Record<string, string>,
): Response {
  return Response.json({ error: reason }, { status, headers });
}

export function createDeliveryResponse(result: DeliveryResult): Response {
  switch (result.type) {
    case 'sent':
      return Response.json({ status: 'sent' });
    case 'keyConflict':
      return createErrorResponse(422, 'This Idempotency-Key was used for a different message.');
    case 'rateLimited':
      return createErrorResponse(429, 'Too many emails were sent recently. Try again later.', {
        'Retry-After': String(result.retryAfterSeconds),
      });
    case 'refused':
      return createErrorResponse(
        502,
        `The mail server refused the email (code ${result.smtpReplyCode}).`,
      );
    case 'unreachable':
      return createErrorResponse(503, 'The mail server could not be reached.');
    case 'unconfirmed':
      return createErrorResponse(
        504,
        'The mail server did not confirm the email. It may still arrive.',
      );
  }
}
