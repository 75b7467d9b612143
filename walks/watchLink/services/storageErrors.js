/** True for an error from `createStorageError`. */
export const isStorageError = (error) => ['disk-full', 'write-failed'].includes(error.code);
