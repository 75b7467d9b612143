import { maybeCompleteAuthSession } from 'expo-web-browser';
import { browserLocalPersistence, connectAuthEmulator, initializeAuth } from 'firebase/auth';
import { displayNamePreference } from '../../account/services/session';
import AppText from '../../common/components/AppText';
import { setPreference } from '../../common/storage/preferences';
import createAuthDriver, { initializePhoneAuth } from '../../drivers/auth';
import consent from '../../drivers/consent';
import { getFirebaseApp } from '../../drivers/firebaseApp';
import passkeys from '../../drivers/passkeys';
import { AUTH_EMULATOR_URL, FIREBASE_SETTINGS } from '../backend/appSettings';
import { createLocalBilling } from '../drivers/localBilling';
import { IS_BROWSER } from '../host';
import InboxCard from '../panel/InboxCard';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import StoreCard from '../panel/StoreCard';
import { TEST_LOGINS } from '../testLogins';

// In a browser a consent page is a popup that ends by loading the app, which then reports back.
maybeCompleteAuthSession();

function createEmulatedAuth({ files }) {
  const app = getFirebaseApp(FIREBASE_SETTINGS);
  const auth = IS_BROWSER
    ? initializeAuth(app, { persistence: browserLocalPersistence })
    : initializePhoneAuth(app, files);
  connectAuthEmulator(auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  return createAuthDriver(auth);
}

async function switchToTestLogin({ services, database }, login) {
  await services.authentication.signOut();
  await services.authentication.signInWithPassword(login);
  await setPreference(database, displayNamePreference, login.displayName);
}

function PanelSection({ runtime }) {
  if (!FIREBASE_SETTINGS) {
    return null;
  }
  return (
    <>
      <PanelCard title="Test logins">
        {TEST_LOGINS.map((login) => (
          <PanelButton
            key={login.email}
            label={`Sign in as ${login.displayName}`}
            action={() => switchToTestLogin(runtime, login)}
          />
        ))}
        <AppText selectable variant="caption" color="muted">
          {TEST_LOGINS.map(({ email, password }) => `${email} / ${password}`).join('\n')}
        </AppText>
      </PanelCard>
      <InboxCard />
      <StoreCard runtime={runtime} />
    </>
  );
}

export default {
  PanelSection,
  config: { supportEmail: 'support@fellmark.example' },

  createDrivers: (drivers) => ({
    consent,
    passkeys,
    auth: FIREBASE_SETTINGS && createEmulatedAuth(drivers),
    billing: FIREBASE_SETTINGS && createLocalBilling(drivers),
  }),

  createTestApi: ({ database, drivers, services }) => ({
    async signInFresh({ displayName = 'Walker A' } = {}) {
      const id = drivers.random.createUuid();
      const credentials = { email: `walker.${id.slice(0, 13)}@example.com`, password: id };
      await services.authentication.register(credentials);
      await setPreference(database, displayNamePreference, displayName);
      return { uid: services.session.getUser().uid, ...credentials };
    },
    signInWithPassword: services.authentication.signInWithPassword,
    signOut: services.authentication.signOut,
    // What the SDK does when Firebase refuses its refresh token.
    revokeSession: () => drivers.auth.signOut(),
    getUser: services.session.getUser,
    buyPremium: services.billing.purchase,
    endPremium: () => drivers.billing.triggerEvent('refund'),
  }),
};
