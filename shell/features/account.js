import OnboardingSignInButton from '../../account/components/OnboardingSignInButton';
import SessionRevokedPrompt from '../../account/components/SessionRevokedPrompt';
import LegalScreen from '../../account/LegalScreen';
import PasswordResetScreen from '../../account/PasswordResetScreen';
import PasswordSignInScreen from '../../account/PasswordSignInScreen';
import PhoneSignInScreen from '../../account/PhoneSignInScreen';
import { createAuthentication } from '../../account/services/authentication';
import { createBilling } from '../../account/services/billing';
import { entitlementCache } from '../../account/services/entitlementCache';
import { createSession } from '../../account/services/session';
import { watchEntitlement } from '../../account/services/watchEntitlement';
import SignInCodeScreen from '../../account/SignInCodeScreen';
import SignInScreen from '../../account/SignInScreen';
import UpgradeScreen from '../../account/UpgradeScreen';
import CreditsScreen from '../../profile/settings/CreditsScreen';
import DeleteAccountScreen from '../../profile/settings/DeleteAccountScreen';
import DisplayNameScreen from '../../profile/settings/DisplayNameScreen';
import PasskeysScreen from '../../profile/settings/PasskeysScreen';
import SettingsScreen from '../../profile/SettingsScreen';

export default {
  collections: [entitlementCache],

  createServices({ drivers, database, services, reportError }) {
    const { sync } = services;
    const session = createSession({
      auth: drivers.auth,
      database,
      sync,
      // These services are created after this feature's, so they are looked up on each call.
      isRecording: () => services.recorder.getState().status !== 'idle',
      assertNotSharing: () => services.liveShare.assertNotSharing(),
      onError: reportError,
    });
    return {
      session,
      authentication: createAuthentication({ drivers, session, sync }),
      billing: createBilling({ drivers, database, session }),
    };
  },

  async start({
    drivers: { cloud, network },
    database,
    services: { session, billing },
    reportError,
  }) {
    await session.start();
    if (cloud) {
      watchEntitlement({ cloud, network, database, session, billing, onError: reportError });
    }
  },

  slots: [
    { name: 'onboarding.actions', order: 10, component: OnboardingSignInButton },
    { name: 'app.overlays', order: 0, component: SessionRevokedPrompt },
  ],

  screens: [
    { name: 'SignIn', component: SignInScreen, title: 'Sign in', path: 'sign-in' },
    { name: 'SignInCode', component: SignInCodeScreen, title: 'Your code' },
    { name: 'PhoneSignIn', component: PhoneSignInScreen, title: 'Phone number' },
    { name: 'PasswordSignIn', component: PasswordSignInScreen, title: 'E-mail and password' },
    { name: 'PasswordReset', component: PasswordResetScreen, title: 'Reset password' },
    { name: 'Upgrade', component: UpgradeScreen, title: 'Premium', path: 'premium' },
    { name: 'Legal', component: LegalScreen, title: 'Legal', path: 'legal/:page' },
    { name: 'Settings', component: SettingsScreen, title: 'Settings', path: 'settings' },
    { name: 'DisplayName', component: DisplayNameScreen, title: 'Your name' },
    { name: 'Passkeys', component: PasskeysScreen, title: 'Passkeys' },
    { name: 'DeleteAccount', component: DeleteAccountScreen, title: 'Delete account' },
    { name: 'Credits', component: CreditsScreen, title: 'Credits', path: 'credits' },
  ],
};
