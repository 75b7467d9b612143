import { getServiceSettings, requireServiceSettings } from '../../common/settings';

const SETTING_NAMES = {
  siteUrl: 'STRAVA_URL',
  apiUrl: 'STRAVA_API_URL',
  clientId: 'STRAVA_CLIENT_ID',
  clientSecret: 'STRAVA_CLIENT_SECRET',
  webhookSecret: 'STRAVA_WEBHOOK_SECRET',
};

/** Null while the service is switched off. */
export const getSettings = () => getServiceSettings(SETTING_NAMES);

export const requireSettings = () =>
  requireServiceSettings(SETTING_NAMES, 'Connecting to Strava is not available yet.');

export const getActivityUrl = (activityId) =>
  `${requireSettings().siteUrl}/activities/${activityId}`;
