import { DAY_MS } from '../../common/format/dates';
import { firestore } from '../common/admin';
import { assertAccountExists } from '../common/deletedAccounts';
import { createRefusal } from '../common/refusal';
import { runWithLease } from './leases';
import { findAthleteLink, getLinkReference, getTokensReference, toLink } from './links';
import { exchangeCode, parseGrantedScope, revokeAccess } from './strava/oauth';

const createConflict = (userMessage) => createRefusal('failed-precondition', userMessage);

/** Resolves to false, storing nothing, if the account has a link that must be removed first. */
function saveLink(uid, { tokens, ...fields }) {
  return firestore.runTransaction(async (transaction) => {
    const reference = getLinkReference(uid);
    const stored = toLink(await transaction.get(reference));
    await assertAccountExists(uid);
    if (stored && (stored.isDisconnecting || stored.athleteId !== fields.athleteId)) {
      return false;
    }
    const initialFields = !stored && {
      linkedAt: Date.now(),
      nextCatchUpAt: Date.now() + DAY_MS,
      scan: null,
      isDisconnecting: false,
    };
    transaction.set(reference, { ...initialFields, ...fields }, { merge: true });
    transaction.set(getTokensReference(uid), tokens);
    return true;
  });
}

async function applyGrant(uid, grant) {
  const athleteLink = await findAthleteLink(grant.athleteId);
  if (athleteLink && athleteLink.uid !== uid) {
    // The exchange may have invalidated the tokens of the existing link.
    await getTokensReference(athleteLink.uid).set(grant.tokens);
    throw createConflict(
      'That Strava account is connected to another Fellmark account. Disconnect it there, or revoke Fellmark in Strava’s settings, then try again.',
    );
  }
  if (!(await saveLink(uid, grant))) {
    await revokeAccess(grant.tokens.refreshToken);
    throw createConflict('Disconnect your earlier Strava connection, then try again.');
  }
}

/** Creates the link, or renews its tokens and permissions if the athlete is the same. */
export async function connectAthlete(uid, { code, scope }) {
  const { canRead, ...permissions } = parseGrantedScope(scope);
  if (!canRead) {
    throw createConflict(
      'Fellmark cannot find your summits unless it may view your activities. Connect again and leave that ticked.',
    );
  }
  const grant = await exchangeCode(code);
  if (!grant) {
    throw createRefusal('permission-denied', 'Strava did not confirm that. Please connect again.');
  }
  await runWithLease(grant.athleteId, () => applyGrant(uid, { ...grant, ...permissions }));
}
