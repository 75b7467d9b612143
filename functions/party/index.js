import * as v from 'valibot';
import { HOUR_MS } from '../../common/format/dates';
import { createIntegerSchema } from '../../common/schemas';
import { PARTY_DURATION_MS } from '../../party/services/limits';
import { partyCodeSchema } from '../../party/services/partyCode';
import { defineCallable } from '../common/endpoints';
import { enforceRateLimit } from '../common/rateLimit';
import { addMember, isPartyMember, removeMember } from './membership';

const JOIN_LIMIT = { windowMs: HOUR_MS, message: 'Too many party codes tried. Wait an hour.' };
const MAX_JOINS_PER_ACCOUNT = 20;
// Mobile networks put many phones behind one address.
const MAX_JOINS_PER_ADDRESS = 200;

const uint32Schema = createIntegerSchema(0, 2 ** 32 - 1);

export const joinParty = defineCallable(
  {
    schema: v.object({
      code: partyCodeSchema,
      isCreator: v.boolean(),
      remainingMs: createIntegerSchema(1, PARTY_DURATION_MS),
    }),
  },
  async ({ data, uid, clientAddress }) => {
    // A member who reconnects is not guessing.
    if (!(await isPartyMember({ code: data.code, uid }))) {
      await enforceRateLimit({
        ...JOIN_LIMIT,
        name: 'partyJoinAccount',
        key: uid,
        limit: MAX_JOINS_PER_ACCOUNT,
      });
      await enforceRateLimit({
        ...JOIN_LIMIT,
        name: 'partyJoinAddress',
        key: clientAddress,
        limit: MAX_JOINS_PER_ADDRESS,
      });
    }
    const { expiresAt, userId } = await addMember({ ...data, uid });
    return { expiresAt: expiresAt.getTime(), hasCreator: userId !== null, serverTime: Date.now() };
  },
);

export const leaveParty = defineCallable(
  { schema: v.object({ code: partyCodeSchema, memberId: uint32Schema, version: uint32Schema }) },
  ({ data, uid }) => removeMember({ ...data, uid }),
);
