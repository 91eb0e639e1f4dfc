/** An error whose `message` is written for the app's users and can be displayed as is. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

/** Returns the message of a `UserFacingError`, and `fallbackMessage` for any other `error`. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
