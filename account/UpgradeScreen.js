import { Linking } from 'react-native';
import AppText from '../common/components/AppText';
import Button from '../common/components/Button';
import LoadingState from '../common/components/LoadingState';
import Notice from '../common/components/Notice';
import Screen from '../common/components/Screen';
import { UserFacingError } from '../common/errors';
import useAsyncAction from '../common/hooks/useAsyncAction';
import useRuntime from '../common/hooks/useRuntime';
import LegalLinks from './components/LegalLinks';
import PremiumBenefits from './components/PremiumBenefits';
import useEntitlement from './hooks/useEntitlement';
import useOnlineQuery from './hooks/useOnlineQuery';
import useSession from './hooks/useSession';
import { describeOffer, describeSubscription, STORES } from './services/subscriptionText';

const SALES_HEADING = {
  title: 'Fellmark Premium',
  subtitle: 'Bagging, maps, conditions, parties, ghosts, safety and the watch are always free.',
};

const INACTIVE_MESSAGES = {
  purchase: 'Your payment is still with the store. Premium starts when it goes through.',
  restore: 'This phone’s store account has no active Fellmark subscription.',
};

function ActiveSubscription({ entitlement }) {
  const store = STORES[entitlement.store];
  const manage = useAsyncAction({ action: () => Linking.openURL(store.manageUrl) });
  return (
    <Screen>
      <PremiumBenefits {...describeSubscription(entitlement)} />
      <Notice
        tone="success"
        message="Premium is on, and works with no signal. If it ends, nothing you made is deleted."
      />
      {store && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={`Manage in ${store.name}`}
          onPress={manage.run}
        />
      )}
      <LegalLinks />
    </Screen>
  );
}

function SubscriptionOffer({ onSignIn }) {
  const { billing } = useRuntime().services;
  const { user } = useSession();
  const offerQuery = useOnlineQuery({ load: billing.getOffer });
  const offer = offerQuery.data && describeOffer(offerQuery.data);

  const subscribe = useAsyncAction({
    showsErrorInline: true,
    async action(methodName) {
      if (!user) {
        onSignIn();
      } else if (!(await billing[methodName]())) {
        throw new UserFacingError(INACTIVE_MESSAGES[methodName]);
      }
    },
  });

  const footer = offer && (
    <>
      <Notice tone="danger" message={subscribe.errorMessage} />
      <AppText variant="strong" align="center">
        {offer.headline}
      </AppText>
      <Button
        label={user ? offer.actionLabel : 'Sign in to subscribe'}
        isBusy={subscribe.isBusy}
        onPress={() => subscribe.run('purchase')}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <PremiumBenefits {...SALES_HEADING} />
      {offerQuery.isLoading && <LoadingState message="Asking the store for the price…" />}
      <Notice
        tone="warning"
        title="The price did not load"
        message={offerQuery.errorMessage}
        action={{ label: 'Try again', onPress: offerQuery.reload }}
      />
      {offer && (
        <>
          <AppText variant="caption" color="muted" align="center">
            {offer.terms}
          </AppText>
          <Button
            variant="secondary"
            label="Restore purchase"
            disabled={subscribe.isBusy}
            onPress={() => subscribe.run('restore')}
          />
        </>
      )}
      <LegalLinks />
    </Screen>
  );
}

export default function UpgradeScreen({ navigation }) {
  const { drivers } = useRuntime();
  const { canSignIn } = useSession();
  const { entitlement, isPremium } = useEntitlement();

  if (isPremium) {
    return <ActiveSubscription entitlement={entitlement} />;
  }
  if (drivers.billing && canSignIn) {
    return <SubscriptionOffer onSignIn={() => navigation.navigate('SignIn')} />;
  }
  return (
    <Screen>
      <PremiumBenefits {...SALES_HEADING} />
      <Notice
        icon="storefront-outline"
        title="Not on sale here"
        message="This version of Fellmark is not connected to an app store, so Premium cannot be bought or restored in it."
      />
      <LegalLinks />
    </Screen>
  );
}
