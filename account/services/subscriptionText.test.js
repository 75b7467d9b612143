import { describeOffer, describeSubscription } from './subscriptionText';

const NOW = Date.parse('2025-06-01T12:00Z');
const expiresAt = Date.parse('2025-06-15T12:00Z');
const renewing = { premium: true, expiresAt, trialEndsAt: null, willRenew: true };

test.each([
  ['Free plan', 'See what Premium adds', null],
  ['Premium', 'Renews on 15 Jun 2025', renewing],
  ['Premium', 'Ends on 15 Jun 2025', { ...renewing, willRenew: false }],
  ['Premium, free trial', 'First payment on 15 Jun 2025', { ...renewing, trialEndsAt: expiresAt }],
  ['Free plan', 'Premium ended on 1 Jun 2025', { ...renewing, expiresAt: NOW }],
])('a subscription reads "%s: %s"', (title, subtitle, entitlement) => {
  expect(describeSubscription(entitlement, NOW)).toEqual({ title, subtitle });
});

test('an offer with no trial left promises none', () => {
  const offer = describeOffer({
    store: 'google',
    priceText: '€2.99',
    period: 'month',
    trialDays: 0,
  });
  expect(offer).toMatchObject({ headline: '€2.99 a month', actionLabel: 'Subscribe' });
});
