import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { createSerialQueue } from '../../common/async';
import { createEmitter } from '../../common/emitter';
import { UserFacingError } from '../../common/errors';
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
export const revokedAccountPreference = definePreference({
  id: 'revokedAccount',
  scope: 'device',
  defaultValue: null,
  schema: v.nullable(
    v.object({ uid: v.string(), address: v.nullable(v.string()), isAcknowledged: v.boolean() }),
  ),
});

export const hasUnconfirmedEmail = (user) => Boolean(user?.email) && !user.isEmailVerified;

/** Who is signed in. A user is published only once `sync` has opened that user's records. */
export function createSession({ auth, database, sync, isRecording, assertNotSharing, onError }) {
  const emitter = createEmitter();
  const enqueue = createSerialQueue();
  let identity = null;
  let user = null;

  const getDisplayName = () => getPreference(database, displayNamePreference);
  const getRevokedAccount = () => getPreference(database, revokedAccountPreference);

  function publishUser() {
    const nextUser = identity && { ...identity, displayName: getDisplayName() };
    if (!isEqual(user, nextUser)) {
      user = nextUser;
      emitter.emit(user);
    }
  }

  function setIdentity(nextIdentity) {
    identity = nextIdentity;
    publishUser();
  }

  async function storeIfChanged(preference, value) {
    if (!isEqual(value, getPreference(database, preference))) {
      await setPreference(database, preference, value);
    }
  }

  function assertCanLeaveAccount() {
    // A recording is saved to whichever account is open when it finishes.
    if ((identity ?? getRevokedAccount()) && isRecording()) {
      throw new UserFacingError('Finish the walk that you are recording first.');
    }
    // A revoked session cannot switch its live share off, so that must not prevent leaving it.
    if (identity) {
      assertNotSharing();
    }
  }

  // While the partition changes, no listener may pair one account with another's records.
  async function switchAccount(uid) {
    if (uid !== getRevokedAccount()?.uid) {
      assertCanLeaveAccount();
    }
    const previousIdentity = identity;
    setIdentity(null);
    try {
      await sync.activateAccount(uid);
    } catch (error) {
      setIdentity(previousIdentity);
      throw error;
    }
  }

  async function applyIdentity(nextIdentity) {
    if (getRevokedAccount() || nextIdentity?.uid !== identity?.uid) {
      await switchAccount(nextIdentity?.uid ?? null);
    }
    setIdentity(nextIdentity);
    await storeIfChanged(identityPreference, nextIdentity);
    await storeIfChanged(revokedAccountPreference, null);
  }

  // The walker did not sign out, so their log stays open and whatever they add stays theirs.
  async function handleRevocation() {
    if (!identity) {
      return;
    }
    const { uid, email, phoneNumber } = identity;
    setIdentity(null);
    await sync.pauseAccount();
    const revokedAccount = { uid, address: email ?? phoneNumber, isAcknowledged: false };
    await setPreference(database, revokedAccountPreference, revokedAccount);
  }

  async function restoreAccount() {
    if (getRevokedAccount()) {
      await sync.pauseAccount();
      return;
    }
    const storedIdentity = auth ? getPreference(database, identityPreference) : null;
    await sync.activateAccount(storedIdentity?.uid ?? null);
    setIdentity(storedIdentity);
  }

  return {
    getUser: () => user,
    getDisplayName,
    assertCanLeaveAccount,
    subscribe: emitter.subscribe,
    /** Signs in as `nextIdentity`, or signs out if it is null. */
    applyIdentity: (nextIdentity) => enqueue(() => applyIdentity(nextIdentity)),

    async start() {
      await restoreAccount();
      database.subscribe(publishUser);
      auth?.subscribe((nextIdentity) =>
        enqueue(() => (nextIdentity ? applyIdentity(nextIdentity) : handleRevocation())).catch(
          onError,
        ),
      );
    },
  };
}
