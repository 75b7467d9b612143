import { chargeRequest } from './quota';
import { createEmptyResponse, createFault } from './responses';
import { findAthlete, listAthleteActivities, store } from './store';

const DEFAULT_PAGE_SIZE = 30;
const MAX_PAGE_SIZE = 200;
const SCOPES_BY_PERMISSION = {
  read: ['activity:read', 'activity:read_all'],
  write: ['activity:write'],
};

export const isVisible = (activity, { id, grant }) =>
  activity?.athleteId === id && (!activity.isPrivate || grant.scopes.includes('activity:read_all'));

function toSummaryPayload(activity) {
  return {
    resource_state: 2,
    id: activity.id,
    athlete: { id: activity.athleteId, resource_state: 1 },
    name: activity.name,
    sport_type: activity.sport,
    start_date: new Date(activity.startedAt).toISOString().replace(/\.\d+/, ''),
    elapsed_time: activity.durationS,
    distance: activity.distanceM,
    total_elevation_gain: 0,
    start_latlng: activity.streams?.latlng.find(Boolean) ?? [],
    manual: !activity.streams,
    trainer: false,
    private: activity.isPrivate,
  };
}

const toDetailedPayload = (activity) => ({
  ...toSummaryPayload(activity),
  resource_state: 3,
  description: activity.description,
  device_name: activity.deviceName,
});

function listActivities({ athlete, query }) {
  const { after = -Infinity, before = Infinity, page = 1 } = query;
  const pageSize = Math.min(query.per_page ?? DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE);
  const activities = listAthleteActivities(athlete.id)
    .filter((activity) => isVisible(activity, athlete))
    .filter(({ startedAt }) => startedAt > after * 1000 && startedAt < before * 1000);
  return Response.json(
    activities.slice((page - 1) * pageSize, page * pageSize).map(toSummaryPayload),
  );
}

function getStreams({ activity, query }) {
  if (!activity.streams) {
    return createEmptyResponse(404);
  }
  const entries = Object.entries(activity.streams)
    .filter(([type]) => query.keys.split(',').includes(type))
    .map(([type, data]) => [
      type,
      { data, series_type: 'distance', original_size: data.length, resolution: 'high' },
    ]);
  return Response.json(
    query.key_by_type === 'true'
      ? Object.fromEntries(entries)
      : entries.map(([type, stream]) => ({ type, ...stream })),
  );
}

function updateActivity({ activity, body }) {
  activity.description = body.description;
  return Response.json(toDetailedPayload(activity));
}

function handleAuthenticated(request, { permission, handle }) {
  const { athlete, params } = request;
  const isGranted = (scope) => athlete.grant.scopes.includes(scope);
  if (permission && !SCOPES_BY_PERMISSION[permission].some(isGranted)) {
    const field = `activity:${permission}_permission`;
    return createFault(401, { resource: 'AccessToken', field, code: 'missing' });
  }
  const activity = store.activities[params.id];
  return params.id && !isVisible(activity, athlete)
    ? createEmptyResponse(404)
    : handle({ ...request, activity });
}

function handleRequest(request, endpoint) {
  const athlete = findAthlete(
    ({ accessToken, expiresAt }) =>
      request.headers.authorization === `Bearer ${accessToken}` && expiresAt > Date.now(),
  );
  if (!athlete) {
    return createFault(401, { resource: 'Athlete', field: 'access_token' });
  }
  athlete.requests.push(`${endpoint.method} ${endpoint.path}`);
  if (athlete.fault === 'outage') {
    return createEmptyResponse(503);
  }
  const { isExceeded, headers } = chargeRequest(athlete);
  const response = isExceeded
    ? createFault(429, { resource: 'Application', field: 'rate limit', code: 'exceeded' })
    : handleAuthenticated({ ...request, athlete }, endpoint);
  Object.entries(headers).forEach(([name, value]) => response.headers.set(name, value));
  return response;
}

const getAthlete = ({ athlete }) => Response.json({ id: athlete.id });
const getActivity = ({ activity }) => Response.json(toDetailedPayload(activity));

const ENDPOINTS = [
  { method: 'GET', path: '/athlete', handle: getAthlete },
  { method: 'GET', path: '/athlete/activities', permission: 'read', handle: listActivities },
  { method: 'GET', path: '/activities/:id', permission: 'read', handle: getActivity },
  { method: 'GET', path: '/activities/:id/streams', permission: 'read', handle: getStreams },
  { method: 'PUT', path: '/activities/:id', permission: 'write', handle: updateActivity },
];

export const API_ROUTES = ENDPOINTS.map((endpoint) => [
  endpoint.method,
  `/api/v3${endpoint.path}`,
  (request) => handleRequest(request, endpoint),
]);
