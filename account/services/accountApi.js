import { UserFacingError } from '../../common/errors';

export function assertOnline(network) {
  if (!network.isOnline()) {
    throw new UserFacingError('You need a signal for this. Your log is safe on this phone.', {
      code: 'offline',
    });
  }
}

/** The client of a Cloud Function in functions/account, each of which has several operations. */
export function createOperationCaller({ cloud, network }, functionName) {
  return async function callOperation(operation, input = {}) {
    assertOnline(network);
    return cloud.call(functionName, { operation, ...input });
  };
}
