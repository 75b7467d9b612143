import { formatPartialDate, toDeviceDay } from '../../common/format/dates';
import { hasPremium } from './permissions';

export const STORES = {
  apple: { name: 'the App Store', manageUrl: 'https://apps.apple.com/account/subscriptions' },
  google: { name: 'Google Play', manageUrl: 'https://play.google.com/store/account/subscriptions' },
};

const formatDay = (timestamp) => formatPartialDate(toDeviceDay(timestamp));

/** The plan's name, and what happens to it next. */
export function describeSubscription(entitlement, now = Date.now()) {
  if (!hasPremium(entitlement, now)) {
    const hasEnded = entitlement?.expiresAt > 0;
    return {
      title: 'Free plan',
      subtitle: hasEnded
        ? `Premium ended on ${formatDay(entitlement.expiresAt)}`
        : 'See what Premium adds',
    };
  }
  const isTrial = entitlement.trialEndsAt > now;
  const renewalText = isTrial ? 'First payment on' : 'Renews on';
  return {
    title: isTrial ? 'Premium, free trial' : 'Premium',
    subtitle: `${entitlement.willRenew ? renewalText : 'Ends on'} ${formatDay(entitlement.expiresAt)}`,
  };
}

/** The price, button label and renewal terms that the stores require beside a purchase. */
export function describeOffer({ store, priceText, period, trialDays }) {
  const price = `${priceText} a ${period}`;
  const renewalTerms = `It renews every ${period} until you cancel in ${STORES[store].name}, at least 24 hours before the next payment.`;
  if (trialDays === 0) {
    return {
      headline: price,
      actionLabel: 'Subscribe',
      terms: `You pay ${priceText} today. ${renewalTerms}`,
    };
  }
  return {
    headline: `${trialDays} days free, then ${price}`,
    actionLabel: 'Start free trial',
    terms: `You pay nothing today, and ${priceText} when the trial ends. ${renewalTerms}`,
  };
}
