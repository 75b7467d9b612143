import { runToCompletion } from '../../common/steps';
import { parseRecordFields } from '../../common/storage/defineCollection';
import { ascents } from '../../hills/services/collections';
import { getDayAtIndex, getDayIndex } from '../../profile/services/calendar';
import { buildHistory } from '../../profile/services/history';
import { walks } from '../../walks/services/collections';

const createRecords = (collection, fieldSets = []) =>
  fieldSets.map((fields, index) =>
    parseRecordFields(collection, {
      id: `${collection.name}-${index}`,
      source: 'manual',
      date: '2020-06-01',
      hillId: '278',
      ...fields,
    }),
  );

/** A History of `{ walks, ascents }`, each given by the fields that matter to a test. */
export const createHistory = (log) =>
  runToCompletion(
    buildHistory({
      walks: createRecords(walks, log.walks),
      ascents: createRecords(ascents, log.ascents),
    }),
  );

export const listSpacedDays = (firstDay, count, stepDays) =>
  Array.from({ length: count }, (_, index) =>
    getDayAtIndex(getDayIndex(firstDay) + index * stepDays),
  );
