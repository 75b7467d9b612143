import AppText from '../../common/components/AppText';
import { createLinkClient } from '../../walks/activityLink/services/linkClient';
import { FIREBASE_SETTINGS, getDevUrl } from '../backend/appSettings';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { ACTIVITY_SERVICE_PORT, createCommandRunner } from '../servers/activityLink/control';
import { SAMPLE_HIKES, SAMPLE_HISTORY } from '../servers/activityLink/sampleHikes';
import { TEST_LOGINS } from '../testLogins';

const runCommand = createCommandRunner(getDevUrl(ACTIVITY_SERVICE_PORT));

async function findAthleteId({ drivers, services }) {
  const user = services.session.getUser();
  return user && (await drivers.cloud.getDocument(`activityLinks/${user.uid}`))?.athleteId;
}

/** Goes through the real functions, with the consent page answered by a command. */
async function connectNewAthlete({ drivers, database, services: { session, sync } }) {
  const athleteId = await runCommand('createAthlete', { name: session.getDisplayName() });
  const consent = {
    getReturnUrl: drivers.consent.getReturnUrl,
    authorize: ({ url }) => runCommand('submitConsent', { url, athleteId }),
  };
  await createLinkClient({ drivers: { ...drivers, consent }, database, session, sync }).connect();
  return athleteId;
}

async function finishHike(runtime) {
  const { authentication, session } = runtime.services;
  if (!session.getUser()) {
    await authentication.signInWithPassword(TEST_LOGINS[0]);
  }
  const athleteId = (await findAthleteId(runtime)) ?? (await connectNewAthlete(runtime));
  const { activities } = await runCommand('getAthlete', { athleteId });
  const hikeIds = Object.keys(SAMPLE_HIKES);
  const hikeId = hikeIds.at((activities.length - SAMPLE_HISTORY.length) % hikeIds.length);
  const { name } = await runCommand('createActivity', {
    athleteId,
    hikeId,
    description: 'Clear on top.',
    deviceName: 'Stand-in watch',
  });
  return `Finished “${name}”. It will appear under Walks.`;
}

const requireAthlete = (runtime, action) => async () => {
  const athleteId = await findAthleteId(runtime);
  return athleteId ? action(athleteId) : 'Finish a hike first.';
};

async function deleteLatestActivity(athleteId) {
  const [latest] = (await runCommand('getAthlete', { athleteId })).activities;
  if (!latest) {
    return 'No activities are left.';
  }
  await runCommand('deleteActivity', { activityId: latest.id });
  return `Deleted “${latest.name}”.`;
}

async function revokeAccess(athleteId) {
  await runCommand('revokeAccess', { athleteId });
  return 'Revoked.';
}

function PanelSection({ runtime }) {
  if (!FIREBASE_SETTINGS) {
    return null;
  }
  return (
    <PanelCard title="Strava stand-in">
      <PanelButton label="Finish a hike on Strava" action={() => finishHike(runtime)} />
      <AppText variant="caption" color="muted">
        Signs in and connects first, if need be.
      </AppText>
      <PanelButton
        label="Delete the latest activity"
        action={requireAthlete(runtime, deleteLatestActivity)}
      />
      <PanelButton
        label="Revoke Fellmark’s access"
        action={requireAthlete(runtime, revokeAccess)}
      />
    </PanelCard>
  );
}

export default { PanelSection };
