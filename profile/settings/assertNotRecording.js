import { UserFacingError } from '../../common/errors';

/** A walk that finished after sign-out would be uploaded by the next account on this phone. */
export default function assertNotRecording(recorder) {
  if (recorder.getState().status !== 'idle') {
    throw new UserFacingError('Finish the walk that you are recording first.');
  }
}
