import { html } from '../../../functions/common/html';
import { createPageResponse } from '../../backend/serveRoutes';
import { createEmptyResponse, createFault } from './responses';
import { store } from './store';

const TITLE = 'Stand-in for Strava';
const LABELS_BY_SCOPE = {
  'activity:read': 'View your activities',
  'activity:read_all': 'View your private activities',
  'activity:write': 'Edit your activities',
};

export function showConsentPage({ query }) {
  const scopes = query.scope.split(',');
  if (!scopes.every((scope) => scope in LABELS_BY_SCOPE)) {
    return createFault(400, { resource: 'Authorize', field: 'scope' });
  }
  const options = Object.values(store.athletes).map(
    ({ id, name }) => html`<option value="${id}">${name}</option>`,
  );
  const checkboxes = scopes.map(
    (scope) =>
      html`<p>
        <label
          ><input type="checkbox" name="${scope}" checked style="display: inline; width: auto" />
          ${LABELS_BY_SCOPE[scope]}</label
        >
      </p>`,
  );
  const form = html`<form method="post">
    <label for="athlete">Athlete</label>
    <select id="athlete" name="athleteId">
      ${options}
    </select>
    ${checkboxes}
    <button name="decision" value="allow">Authorise</button>
    <button name="decision" value="deny">Cancel</button>
  </form>`;
  return createPageResponse(TITLE, form);
}

export function showActivityPage({ params }) {
  const activity = store.activities[params.id];
  if (!activity) {
    return createEmptyResponse(404);
  }
  const paragraphs = (activity.description ?? '').split('\n').map((line) => html`<p>${line}</p>`);
  return createPageResponse(
    TITLE,
    html`<h2>${activity.name}</h2>
      ${paragraphs}`,
  );
}
