/** An error whose message is written for the walker and is shown unchanged. */
export class UserFacingError extends Error {
  constructor(message, { code = 'invalid-input', cause } = {}) {
    super(message);
    this.name = 'UserFacingError';
    this.code = code;
    this.cause = cause;
  }
}

export function getUserMessage(error) {
  return error instanceof UserFacingError ? error.message : 'That did not work. Please try again.';
}

// Android reports ENOSPC. iOS reports NSFileWriteOutOfSpaceError (Cocoa error 640).
const DISK_FULL_PATTERN = /ENOSPC|no space left|out of space|enough space|Code=640/i;

export function createStorageError(cause) {
  if (DISK_FULL_PATTERN.test(cause?.message)) {
    return new UserFacingError(
      'Your phone’s storage is full, so this was not saved. Free some space and try again.',
      { code: 'disk-full', cause },
    );
  }
  return new UserFacingError('This could not be saved to your phone. Please try again.', {
    code: 'write-failed',
    cause,
  });
}

export const isStorageError = (error) => ['disk-full', 'write-failed'].includes(error.code);
