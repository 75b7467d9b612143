import * as v from 'valibot';
import { createSerialQueue } from '../../common/async';
import { createEmitter } from '../../common/emitter';
import { definePreference, getPreference, setPreference } from '../../common/storage/preferences';

export const MAX_DISPLAY_NAME_LENGTH = 40;

// Other walkers see this name, so it is never taken from an e-mail address or a provider's profile.
export const displayNamePreference = definePreference({
  id: 'displayName',
  schema: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_DISPLAY_NAME_LENGTH)),
  defaultValue: 'Walker',
});

// Firebase reports its stored user only after a network request, which start-up must not wait for.
const identityPreference = definePreference({
  id: 'signedInIdentity',
  scope: 'device',
  defaultValue: null,
  schema: v.nullable(
    v.object({
      uid: v.string(),
      email: v.nullable(v.string()),
      phoneNumber: v.nullable(v.string()),
      isEmailVerified: v.boolean(),
    }),
  ),
});

const isSameJson = (first, second) => JSON.stringify(first) === JSON.stringify(second);

/** Who is signed in. A user is published only once `sync` has opened that user's records. */
export function createSession({ auth, database, sync, onError }) {
  const emitter = createEmitter();
  const enqueue = createSerialQueue();
  let identity = null;
  let user = null;

  const getDisplayName = () => getPreference(database, displayNamePreference);

  function publishUser() {
    const nextUser = identity && { ...identity, displayName: getDisplayName() };
    if (!isSameJson(user, nextUser)) {
      user = nextUser;
      emitter.emit(user);
    }
  }

  async function activateIdentity(nextIdentity) {
    // While the partition changes, no listener may pair one account with another's records.
    identity = null;
    publishUser();
    await sync?.activateAccount(nextIdentity?.uid ?? null);
  }

  const applyIdentity = (nextIdentity) =>
    enqueue(async () => {
      if (nextIdentity?.uid !== identity?.uid) {
        await activateIdentity(nextIdentity);
      }
      identity = nextIdentity;
      publishUser();
      if (!isSameJson(nextIdentity, getPreference(database, identityPreference))) {
        await setPreference(database, identityPreference, nextIdentity);
      }
    });

  return {
    getUser: () => user,
    getDisplayName,
    subscribe: emitter.subscribe,

    async start() {
      const storedIdentity = auth ? getPreference(database, identityPreference) : null;
      await activateIdentity(storedIdentity);
      identity = storedIdentity;
      publishUser();
      database.subscribe(publishUser);
      auth?.subscribe((nextIdentity) => applyIdentity(nextIdentity).catch(onError));
    },
  };
}
