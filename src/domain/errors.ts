/** An error whose `message` is written for the app's users and may be displayed unchanged. */
export class UserFacingError extends Error {}

export function getErrorMessage(error: unknown): string {
  return error instanceof UserFacingError ? error.message : 'That didn’t work. Please try again.';
}
