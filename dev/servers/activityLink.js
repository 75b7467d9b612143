// Strava's OAuth, API and webhook, with test athletes.
import { MINUTE_MS } from '../../common/format/dates';
import { resumeDueJobs } from '../../functions/activityLink/jobs';
import { startDueCatchUps } from '../../functions/activityLink/scanState';
import { serveRoutes } from '../backend/serveRoutes';
import { API_ROUTES } from './activityLink/api';
import { seedTestAthletes } from './activityLink/athletes';
import { createCommands } from './activityLink/commands';
import { ACTIVITY_SERVICE_PORT, CLIENT, WEBHOOK_SECRET } from './activityLink/control';
import { createEventSender } from './activityLink/events';
import { answerConsent, issueTokens, revokeGrant } from './activityLink/oauth';
import { showActivityPage, showConsentPage } from './activityLink/pages';
import { persistStore } from './activityLink/store';

export default {
  port: ACTIVITY_SERVICE_PORT,

  getSettings: ({ url }) => ({
    STRAVA_URL: url,
    STRAVA_API_URL: `${url}/api/v3`,
    STRAVA_CLIENT_ID: CLIENT.id,
    STRAVA_CLIENT_SECRET: CLIENT.secret,
    STRAVA_WEBHOOK_SECRET: WEBHOOK_SECRET,
  }),

  start(context) {
    if (context.mode === 'dev') {
      persistStore(`build/backend/${context.projectId}/activity-service.json`);
    }
    seedTestAthletes();
    const commands = createCommands(
      createEventSender(`${context.functionsUrl}/activityCallback/webhook/${WEBHOOK_SECRET}`),
    );
    const runCommand = async ({ params, body }) =>
      Response.json((await commands[params.name](body)) ?? null);
    const routes = [
      ['GET', '/oauth{/mobile}/authorize', showConsentPage],
      ['POST', '/oauth{/mobile}/authorize', answerConsent],
      ['POST', '/oauth/token', issueTokens],
      ['POST', '/oauth/revoke', revokeGrant],
      ['GET', '/activities/:id', showActivityPage],
      ['POST', '/control/:name', runCommand],
      ...API_ROUTES,
    ];
    return serveRoutes(routes, context);
  },

  /** The emulators do not run scheduled functions, so this does the work of `activitySchedule`. */
  onEmulatorsReady({ mode }) {
    if (mode === 'dev') {
      setInterval(() => resumeDueJobs().then(startDueCatchUps).catch(console.warn), MINUTE_MS);
    }
  },
};
