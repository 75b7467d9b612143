import { UserFacingError } from '../../../common/errors';
import { isLive } from '../../../common/storage/transaction';
import { effortPublications } from '../../ghosts/services/collections';
import { walks } from '../../services/collections';

const isLocalPublication = ({ collection, next }) =>
  collection === effortPublications && isLive(next) && next.syncState === 'queued';

/** A before-commit hook. The service's terms forbid showing its data to any other user. */
export function assertNoLinkedWalkIsPublished(transaction) {
  for (const { next } of transaction.getChanges().filter(isLocalPublication)) {
    if (transaction.get(walks, next.walkId)?.externalActivityId) {
      throw new UserFacingError('A walk from Strava cannot be made public.');
    }
  }
}
