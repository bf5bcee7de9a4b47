/** An error whose message is written for the user and is shown as it is. */
export class UserFacingError extends Error {
  constructor(message: string) {
    super(message);
    this.name = 'UserFacingError';
  }
}

const SAVE_FAILED_MESSAGE = 'That could not be saved, and nothing was changed. Please try again.';
const DISK_FULL_MESSAGE =
  'This phone is out of storage, so nothing was changed. Free some space, then try again.';

/** Drizzle wraps the SQLite error as `cause` and puts the user's text in its own message. */
function isDiskFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  if (error.cause) return isDiskFullError(error.cause);
  return /disk is full|no space left/i.test(error.message);
}

export function describeError(error: unknown, fallbackMessage = SAVE_FAILED_MESSAGE): string {
  if (error instanceof UserFacingError) return error.message;
  return isDiskFullError(error) ? DISK_FULL_MESSAGE : fallbackMessage;
}
