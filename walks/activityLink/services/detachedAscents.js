// An edit of an imported ascent overrides its removal by another phone's merge, which leaves it
// with no walk, beside the recording's ascent of the same summit.
import { ascents, MAX_NOTES_LENGTH } from '../../../hills/services/collections';
import { joinNotes } from '../../services/mergeWalks';
import { activityImports } from './collections';

export function mergeDetachedAscents(transaction, { database, progress }) {
  const detachedAscents = database
    .list(activityImports)
    .flatMap(({ ascentIds }) => ascentIds.map((id) => database.get(ascents, id)))
    .filter((ascent) => ascent?.walkId === null);
  for (const detached of detachedAscents) {
    const kept = progress
      .getHillAscents(detached.hillId)
      .find(({ walkId, date }) => walkId !== null && date === detached.date);
    const notes = joinNotes(kept?.notes, detached.notes);
    if (kept && notes.length <= MAX_NOTES_LENGTH) {
      transaction.update(ascents, kept.id, { notes });
      transaction.remove(ascents, detached.id);
    }
  }
}
