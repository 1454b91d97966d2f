/** An error whose `message` is written for the user and is safe to show on a screen. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Records a failure that must not interrupt the user. */
export function logError(operation: string, error: unknown): void {
  console.error(`${operation} failed:`, error);
}

/** The text to show for `error`. An unexpected error is logged and replaced by `fallbackMessage`. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  if (error instanceof UserFacingError) return error.message;
  logError('Operation', error);
  return fallbackMessage;
}
