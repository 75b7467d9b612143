import { BLOB_RETENTION_DAYS } from '../sync/services/blobDocuments';

const TERMS = [
  {
    title: 'On the hill',
    text: 'Fellmark helps you plan and record walks. It does not replace a map, a compass or your own judgement. Paths, ground, timings, forecasts and reports can be wrong or out of date, and a line on the map is not a right of way. Nobody monitors live share or parties: in an emergency call 999 or 112.',
  },
  {
    title: 'Your account',
    text: 'You can use Fellmark without an account. If you make one, keep your ways of signing in to yourself. Your log remains yours, and you can export it or delete the account at any time in Settings.',
  },
  {
    title: 'What you share',
    text: 'When you post a report or share an effort, a route or a gear list, you allow us to show it to other people. Share only what is true and yours to share. Abusive, indecent, unlawful or misleading content is not tolerated: we remove it and may close the account that posted it.',
  },
  {
    title: 'Premium',
    text: 'Premium is a subscription sold by the App Store or Google Play, which handle payment, cancellation and refunds. It renews until you cancel it there, and a free trial becomes a paid subscription unless you cancel first. One subscription serves one Fellmark account. When it ends, nothing that you made is deleted.',
  },
  {
    title: 'Our responsibility',
    text: 'We take reasonable care to keep Fellmark working and your data safe, but cannot promise that it is always available. Nothing here limits your rights as a consumer.',
  },
];

const PRIVACY = [
  {
    title: 'What stays on your phone',
    text: 'Your questions to the guide and its answers never leave your phone, and are not used to train anything. Without an account, your log, tracks and photos stay there too. If a live share’s finish is waiting for signal, location stays on for up to six hours so that Fellmark can send it, and those positions are neither stored nor sent.',
  },
  {
    title: 'What your account holds',
    text: 'Your e-mail address or phone number, display name, settings, ascents, walks with their tracks and photos, routes, gear lists and subscription status. They are stored with Google Firebase so that they follow you to another phone. We do not sell them or use them for advertising, and we never see your card details.',
  },
  {
    title: 'What other people see',
    text: 'Only what you choose to share. A condition report shows its photo, note and position, and your display name, for 7 days. A public effort shows your display name and split times, not your track. Party members see your name and position. Anyone with a live share link sees your position until it ends, and anyone with a route or gear link sees that route or list.',
  },
  {
    title: 'Other services',
    text: 'Sign-in codes pass through our mail or text message provider. Forecasts are fetched for hills, including those on your saved routes, and reports for squares about 30 km wide. If you link an activity service, we read your finished activities there and add your list progress to them until you disconnect it.',
  },
  {
    title: 'Crash reports',
    text: 'When Fellmark fails it sends us the error and the app’s version. A report holds no positions and nothing that you asked the guide.',
  },
  {
    title: 'Deleting a walk or a photo',
    text: `We keep a deleted track or photo for ${BLOB_RETENTION_DAYS} days, in case you have edited its walk on another phone, and erase it within a day after that.`,
  },
  {
    title: 'Deleting your account',
    text: 'In the app, open Profile, then Settings, then Delete account. That erases the account and all of its cloud data at once. If you no longer have the app, write to us from the account’s address and we will do it for you.',
  },
  {
    title: 'Your rights',
    text: 'Settings lets you export everything you have logged. You can complain to the Information Commissioner’s Office in the UK or the Data Protection Commission in Ireland.',
  },
];

export const LEGAL_PAGES = [
  { id: 'terms', title: 'Terms of use', sections: TERMS },
  { id: 'privacy', title: 'Privacy', sections: PRIVACY },
];

/** The page as the app and the website show it, or null for an unknown `pageId`. */
export function getLegalPage(pageId, supportEmail) {
  const page = LEGAL_PAGES.find(({ id }) => id === pageId);
  const contactSections = supportEmail
    ? [{ title: 'Contact', text: `Write to ${supportEmail}.` }]
    : [];
  return page ? { ...page, sections: [...page.sections, ...contactSections] } : null;
}
