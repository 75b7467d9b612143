import { createView } from '@noble/hashes/utils.js';
import * as v from 'valibot';
import { definePreference } from '../../common/storage/preferences';
import { derivePartySecrets } from './encryption';

/** The last party on this phone. It belongs to the device, because a party needs no account. */
export const storedPartyPreference = definePreference({
  id: 'party',
  scope: 'device',
  defaultValue: null,
  schema: v.nullable(
    v.object({
      membership: v.object({
        code: v.string(),
        keyHex: v.string(),
        serviceUuid: v.string(),
        memberId: v.number(),
        isCreator: v.boolean(),
      }),
      snapshot: v.looseObject({}),
      expiresAt: v.number(),
      hasLeft: v.boolean(),
    }),
  ),
});

export async function createMembership({ code, isCreator, getRandomBytes }) {
  const memberId = createView(getRandomBytes(4)).getUint32(0);
  return { code, isCreator, memberId, ...(await derivePartySecrets(code)) };
}
