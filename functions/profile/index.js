import * as v from 'valibot';
import { HILL_LISTS } from '../../hills/services/hillTable';
import { defineCallable } from '../common/endpoints';
import { getStanding, recordCompletion } from './completions';

const schema = v.object({ listId: v.picklist(HILL_LISTS.map((list) => list.id)) });

/** `standing` is `{ rank, totalCount }`, or null if the caller has not completed the list. */
export const rankCompletion = defineCallable({ schema }, async ({ data, uid }) => {
  const completion = await recordCompletion(uid, data.listId);
  return { standing: completion.exists ? await getStanding(completion) : null };
});
