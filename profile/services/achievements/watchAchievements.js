import { createSerialQueue } from '../../../common/async';
import { isLive } from '../../../common/storage/transaction';
import { ascents, badges } from '../../../hills/services/collections';
import { walks } from '../../../walks/services/collections';
import { awardBadges } from './awardBadges';

// An award pass reads the whole log, so it is debounced across a save, an import or a sync.
const LOCAL_EDIT_DELAY_MS = 900;
const BACKGROUND_DELAY_MS = 4000;

const isLogChange = ({ collection }) => collection === ascents || collection === walks;
const isLocalEdit = ({ previous, next }) =>
  next?.syncState === 'queued' && next.revision === (previous?.revision ?? 0);
// Sync marks a record as sent without changing its updatedAt.
const isContentChange = ({ previous, next }) => previous?.updatedAt !== next?.updatedAt;

/**
 * Awards badges after the log changes. A batch runs from a local edit to the end of the last pass
 * that follows it, and `onCelebrate(badgeIds)` is called once with every badge created in it.
 */
export function watchAchievements({ database, onCelebrate, onError }) {
  const enqueue = createSerialQueue();
  let timer = null;
  let batch = null;

  async function runAwardPass() {
    await awardBadges(database, { allowsLaterDate: batch !== null });
    if (batch && timer === null) {
      const { badgeIds } = batch;
      batch = null;
      if (badgeIds.length > 0) {
        onCelebrate(badgeIds);
      }
    }
  }

  function scheduleAwardPass() {
    clearTimeout(timer);
    timer = setTimeout(
      () => {
        timer = null;
        enqueue(runAwardPass).catch(onError);
      },
      batch ? LOCAL_EDIT_DELAY_MS : BACKGROUND_DELAY_MS,
    );
  }

  // A badge restored from a backup is a local edit too, but was earned before the batch began.
  const isNewAward = (change) =>
    change.collection === badges &&
    isLocalEdit(change) &&
    !isLive(change.previous) &&
    change.next.earnedAt >= batch.startedAt;

  function handleCommit(changes) {
    const logChanges = changes.filter((change) => isLogChange(change) && isContentChange(change));
    if (logChanges.some(isLocalEdit)) {
      batch ??= { startedAt: database.getNow(), badgeIds: [] };
    }
    batch?.badgeIds.push(...changes.filter(isNewAward).map((change) => change.id));
    if (logChanges.length > 0) {
      scheduleAwardPass();
    }
  }

  return database.subscribe((event) => {
    if (event.type === 'load') {
      batch = null;
      scheduleAwardPass();
    } else if (event.type === 'commit') {
      handleCommit(event.changes);
    }
  });
}
