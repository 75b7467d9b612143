import { createTimeSlicer } from '../../common/async';
import { prepareNameIndex } from '../../hills/services/hillSearch';
import { prepareSoundIndex } from './language/hillMatcher';
import { prepareLexicon } from './vocabulary/lexicon';

/** Builds, in time slices, the indexes that the first question would otherwise build at once. */
export async function prepareIndexes() {
  const timeSlicer = createTimeSlicer();
  await prepareNameIndex(timeSlicer);
  await prepareLexicon(timeSlicer);
  await prepareSoundIndex(timeSlicer);
}
