import { walks } from '../../walks/services/collections';
import { hashText } from '../account/tokens';
import { listManifests, readBlob } from '../common/syncedRecords';

/** Phones derive their blob ids differently, so this id also identifies a blob as the service's. */
export const getServiceTrackId = (walkId, bytes) => `${walkId}.${hashText(bytes).slice(0, 8)}`;

/**
 * Erases the service's track if a phone has deleted or replaced it. The walker's own tracks and
 * photos keep their retention period.
 */
export async function eraseReleasedTrack(transaction, { uid, walkId }) {
  const manifests = await listManifests(uid, walks, walkId);
  for (const manifest of manifests.filter((candidate) => candidate.get('unownedSince'))) {
    const bytes = await readBlob(uid, manifest.id);
    if (bytes && getServiceTrackId(walkId, bytes) === manifest.id) {
      transaction.eraseBlob(manifest);
    }
  }
}
