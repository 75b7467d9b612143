import * as v from 'valibot';
import { getRecordPath } from '../../account/sync/services/documents';
import { createUnitFormatters } from '../../common/format/units';
import { unitsPreference } from '../../common/storage/preferences';
import { gearLists } from '../../gear/services/collections';
import { getSharedListPath, isShareToken } from '../../gear/services/sharing';
import { readDocument } from '../common/admin';
import { defineHttpEndpoint } from '../common/endpoints';
import { sendPage } from '../common/html';
import { buildGearListPage, NOT_SHARED_PAGE } from './pageContent';

async function readSharedList(token) {
  const share = isShareToken(token) && (await readDocument(getSharedListPath(token)));
  if (!share) {
    return null;
  }
  const [record, units] = await Promise.all([
    readDocument(getRecordPath(share.userId, gearLists, share.gearListId)),
    readDocument(getRecordPath(share.userId, unitsPreference.collection, unitsPreference.id)),
  ]);
  // Rules cannot check the elements of items. A missing or deleted list fails this check too.
  const { success, output } = v.safeParse(gearLists.schema, { ...record, id: share.gearListId });
  return success
    ? {
        gearList: output,
        units: v.is(unitsPreference.schema, units?.value) ? units.value : undefined,
      }
    : null;
}

/** Serves /gear/TOKEN, in the owner's weight unit. */
export const gearPage = defineHttpEndpoint({}, async (request, response) => {
  const shared = await readSharedList(request.path.split('/').filter(Boolean).at(-1));
  sendPage(
    response,
    shared
      ? buildGearListPage(shared.gearList, createUnitFormatters(shared.units))
      : NOT_SHARED_PAGE,
  );
});
