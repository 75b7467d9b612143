import { createTimeSlicer, sleep } from '../../common/async';
import { prepareNameIndex } from '../../hills/services/hillSearch';
import { getHistory } from '../../profile/services/history';
import { listTotalsBy } from '../../profile/services/totals';
import { prepareSoundIndex } from './language/hillMatcher';
import { prepareLexicon } from './vocabulary/lexicon';

/** Builds, in time slices, the indexes that the first question would otherwise build at once. */
export async function prepareIndexes() {
  const timeSlicer = createTimeSlicer();
  await prepareNameIndex(timeSlicer);
  await prepareLexicon(timeSlicer);
  await prepareSoundIndex(timeSlicer);
}

/** Fills the caches of the sorted log and its totals, which any change to the log invalidates. */
export async function prepareLogCaches(database) {
  const history = getHistory(database);
  await sleep(0);
  listTotalsBy(history, 'month');
  listTotalsBy(history, 'year');
}
