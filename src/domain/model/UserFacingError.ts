/** An expected failure whose message is written for the app's users and is shown unchanged. */
export class UserFacingError extends Error {
  override readonly name: string = 'UserFacingError';
}

/** Returns the message of a `UserFacingError`; other messages are technical and never shown. */
export function getUserMessage(error: unknown, fallbackMessage: string): string {
  return error instanceof UserFacingError ? error.message : fallbackMessage;
}
