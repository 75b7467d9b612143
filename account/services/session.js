import * as v from 'valibot';
import { createSerialQueue } from '../../common/async';
import { createEmitter } from '../../common/emitter';
import { definePreference, getPreference, setPreference } from '../../common/storage/preferences';

export const MAX_DISPLAY_NAME_LENGTH = 40;

// Other walkers see this name, so it is never taken from an e-mail address or a provider's profile.
export const displayNamePreference = definePreference({
  id: 'displayName',
  schema: v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ').trim()),
    v.nonEmpty('Enter a name. It need not be your real one.'),
    v.maxLength(MAX_DISPLAY_NAME_LENGTH, `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`),
  ),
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

/** Set when Firebase ends a session, as it does after a password reset on another phone. */
export const sessionRevokedPreference = definePreference({
  id: 'wasSessionRevoked',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: false,
});

export const hasUnconfirmedEmail = (user) => Boolean(user?.email) && !user.isEmailVerified;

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

  function setIdentity(nextIdentity) {
    identity = nextIdentity;
    publishUser();
  }

  // While the partition changes, no listener may pair one account with another's records.
  async function switchAccount(nextIdentity) {
    const previousIdentity = identity;
    setIdentity(null);
    try {
      await sync.activateAccount(nextIdentity?.uid ?? null);
    } catch (error) {
      setIdentity(previousIdentity);
      throw error;
    }
  }

  const applyIdentity = (nextIdentity, { isRequested = true } = {}) =>
    enqueue(async () => {
      if (nextIdentity?.uid !== identity?.uid) {
        await switchAccount(nextIdentity);
      }
      setIdentity(nextIdentity);
      if (!isSameJson(nextIdentity, getPreference(database, identityPreference))) {
        await setPreference(database, identityPreference, nextIdentity);
        await setPreference(database, sessionRevokedPreference, !nextIdentity && !isRequested);
      }
    });

  return {
    getUser: () => user,
    getDisplayName,
    applyIdentity,
    subscribe: emitter.subscribe,

    async start() {
      const storedIdentity = auth ? getPreference(database, identityPreference) : null;
      await switchAccount(storedIdentity);
      setIdentity(storedIdentity);
      database.subscribe(publishUser);
      auth?.subscribe((nextIdentity) =>
        applyIdentity(nextIdentity, { isRequested: false }).catch(onError),
      );
    },
  };
}
