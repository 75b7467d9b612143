import { randomUUID } from 'node:crypto';
import { onCall, onRequest } from 'firebase-functions/v2/https';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import * as v from 'valibot';
import { REGION } from '../../common/cloudRegion';
import { assertTokenIsCurrent } from '../account/claims/sessions';
import { assertAccountExists } from './deletedAccounts';
import { createRefusal } from './refusal';

export { createRefusal, REGION };

const DEFAULT_OPTIONS = { region: REGION, maxInstances: 10 };

/**
 * Google's front end appends the peer's address to X-Forwarded-For; earlier entries are the
 * caller's own claim. A request that did not pass through it shares its address with no other.
 */
function getClientAddress(request) {
  return request.headers['x-forwarded-for']?.split(',').at(-1).trim() ?? randomUUID();
}

function parseRequestData(schema, data) {
  const result = v.safeParse(schema, data ?? {}, { abortEarly: true });
  if (!result.success) {
    throw createRefusal('invalid-argument', 'Fellmark’s server could not read that request.', {
      field: v.getDotPath(result.issues[0]),
    });
  }
  return result.output;
}

/**
 * @param {object} definition
 * @param {object} [definition.schema] valibot schema of the request's data
 * @param {boolean} [definition.requiresAuth] if false, `uid` is null for a signed-out caller
 * @param {boolean} [definition.allowsDeletedAccount]
 * @param {object} [definition.options] options of onCall
 * @param {(call: { data: object, uid: ?string, token: ?object, clientAddress: string }) => *} handleCall
 */
export function defineCallable(
  { schema = v.object({}), requiresAuth = true, allowsDeletedAccount = false, options },
  handleCall,
) {
  return onCall({ ...DEFAULT_OPTIONS, ...options }, async ({ auth, data, rawRequest }) => {
    if (requiresAuth) {
      if (!auth) {
        throw createRefusal('unauthenticated', 'Sign in to do this.');
      }
      if (!allowsDeletedAccount) {
        await assertAccountExists(auth.uid);
      }
      await assertTokenIsCurrent(auth);
    }
    return handleCall({
      data: parseRequestData(schema, data),
      uid: auth?.uid ?? null,
      token: auth?.token ?? null,
      clientAddress: getClientAddress(rawRequest),
    });
  });
}

export const defineHttpEndpoint = (options, handleRequest) =>
  onRequest({ ...DEFAULT_OPTIONS, ...options }, handleRequest);

export const defineSchedule = (schedule, runTask) =>
  onSchedule({ schedule, region: REGION, timeoutSeconds: 1800 }, runTask);
