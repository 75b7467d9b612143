import { UserFacingError } from '../../common/errors';
import { decodeTrack, readWalkTrack } from './trackCodec';

/** The walk's segments, fetched from the account if another phone recorded it. */
export async function loadTrack({ database, services }, walk) {
  const segments = await readWalkTrack(database, walk);
  if (segments) {
    return segments;
  }
  const bytes = await services.sync.readBlob(walk.trackBlobId);
  if (!bytes) {
    throw new UserFacingError(
      'This walk’s track has not reached this phone yet. It will download when you have signal.',
    );
  }
  return decodeTrack(bytes);
}

/** For work on many walks, which skips a track that is missing or unreadable. */
export function mapUserErrorToNull(error) {
  if (error instanceof UserFacingError) {
    return null;
  }
  throw error;
}
