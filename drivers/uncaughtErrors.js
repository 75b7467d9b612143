import { Platform } from 'react-native';
import { sleep } from '../common/async';

const SAVE_TIMEOUT_MS = 1500;

export default {
  platform: `${Platform.OS} ${Platform.Version}`,

  /** `handleError(error, { isFatal })` resolves once the error is saved. */
  setHandler(handleError) {
    const { ErrorUtils, HermesInternal } = global;
    const defaultHandler = ErrorUtils.getGlobalHandler();
    // On a fatal error the default handler ends the process, so the report is saved first.
    ErrorUtils.setGlobalHandler((error, isFatal) =>
      Promise.race([
        handleError(error, { isFatal: Boolean(isFatal) }),
        sleep(SAVE_TIMEOUT_MS),
      ]).finally(() => defaultHandler(error, isFatal)),
    );
    HermesInternal?.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled(rejectionId, error) {
        console.error(error);
        handleError(error, { isFatal: false });
      },
    });
  },
};
