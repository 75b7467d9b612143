import { formatAge } from '../../../common/format/dates';
import { joinDetails } from '../../../common/format/text';
import { createUnitFormatters, UNKNOWN_VALUE } from '../../../common/format/units';
import { getHill } from '../../../hills/services/hillTable';
import { getEmergencyContact } from '../../../walks/emergency/services/emergencyContact';
import {
  buildPositionReport,
  formatPositionReport,
} from '../../../walks/emergency/services/positionReport';
import { getFinishedShareEnd } from '../../../walks/liveShare/services/collections';
import { EXPIRY_WARNING_MS } from '../../../walks/liveShare/services/limits';
import { decodeLine } from '../../../walks/liveShare/services/sharedLine';
import { formatTimeAndDay } from '../../../walks/liveShare/services/shareTime';
import { html } from '../../common/html';

/** The style sheet hides the age while the page is disconnected, when it would be too low. */
const renderTimeAndAge = (timestamp, { now, formatTime }) =>
  html`${formatTime(timestamp)}<span class="age"> · ${formatAge(now - timestamp)}</span>`;

const renderDetail = (label, value) =>
  value &&
  html`<div>
    <dt>${label}</dt>
    <dd>${value}</dd>
  </div>`;

export const renderStatus = ({ tone, label, heading, message }) =>
  html`<section class="card status ${tone}">
    <p class="label"><span class="stale-prefix">Out of date · </span>${label}</p>
    <h1>${heading}</h1>
    <p>${message}</p>
  </section>`;

function describeRoute({ route, routeName }) {
  const [[start]] = decodeLine(route);
  const { gridReference, coordinates } = buildPositionReport(start);
  return `Planned route: ${routeName}, starting at ${gridReference ?? coordinates}.`;
}

function buildRescueSummary({ name, share, report }) {
  const { position, dueBackAt, lines, batteryPercent, heardAt } = share;
  const battery = batteryPercent === null ? '' : `, with ${batteryPercent}% battery`;
  return [
    `Walker: ${name}.`,
    dueBackAt && `Due back at ${formatTimeAndDay(dueBackAt)}.`,
    report
      ? `Last position, at ${formatTimeAndDay(position.fixedAt)}: ${formatPositionReport(report)}`
      : 'No position was received.',
    lines?.route.length > 0 && describeRoute(lines),
    `Phone last heard from at ${formatTimeAndDay(heardAt)}${battery}.`,
  ]
    .filter(Boolean)
    .join('\n');
}

/** Sent hidden before the due-back time, so that a disconnected page can still show it then. */
export function renderOverdueAdvice(view) {
  const { state, share, report, formatTime } = view;
  if (!share.dueBackAt || share.finish) {
    return null;
  }
  const { callNumber, instruction } = getEmergencyContact(report);
  const isOverdue = state === 'overdue';
  const heading = isOverdue
    ? 'What to do now'
    : `They were due back at ${formatTime(share.dueBackAt)}, and this page cannot check on them`;
  return html`<section class="card advice ${isOverdue ? '' : 'standby'}">
    <h2>${heading}</h2>
    <ol>
      <li>Call and text them, and anyone who is with them.</li>
      <li>
        If you cannot confirm that they are safe, <strong>call ${callNumber}</strong>.
        ${instruction} Do not wait for morning.
      </li>
      <li>Read out the details below. Add their phone number, car and clothing if you can.</li>
      <li>Keep your phone free. Do not go looking for them yourself.</li>
    </ol>
    <pre id="rescue-summary">${buildRescueSummary(view)}</pre>
    <button type="button" id="copy">Copy these details</button>
    <small>Keep a copy: this page stops showing them at ${formatTime(share.expiresAt)}.</small>
  </section>`;
}

export function renderExpiryWarning({ share, now, formatTime }) {
  const isExpiring = !share.finish && share.expiresAt - now <= EXPIRY_WARNING_MS;
  return (
    isExpiring &&
    html`<p class="card warning">
      This link expires at ${formatTime(share.expiresAt)} unless they renew it, even if they are
      still out. Write down the last position before then.
    </p>`
  );
}

export function renderLastPosition(view) {
  const { share, report } = view;
  if (!report) {
    return html`<section class="card">
      <h2>Last position</h2>
      <p>Their phone has not sent a position yet.</p>
    </section>`;
  }
  const { gridReference, gridLabel, coordinates, accuracy, nearestHill, county } = report;
  return html`<section class="card">
    <h2>Last position</h2>
    <div>
      <p class="reference">${gridReference ?? coordinates}</p>
      <small>${joinDetails(gridLabel, accuracy)}</small>
    </div>
    <dl>
      ${renderDetail('Time of this position', renderTimeAndAge(share.position.fixedAt, view))}
      ${renderDetail(joinDetails('Nearest hill', county), nearestHill)}
      ${renderDetail('Latitude and longitude', gridReference && coordinates)}
    </dl>
  </section>`;
}

export function renderFigures(view) {
  const { units, distanceM, ascentM, position, batteryPercent, heardAt } = view.share;
  const { formatDistance, formatHeight } = createUnitFormatters(units);
  return html`<section class="card">
    <dl class="figures">
      ${renderDetail('Walked', position && formatDistance(distanceM))}
      ${renderDetail('Climbed', position && formatHeight(ascentM))}
      ${renderDetail('Height', position && formatHeight(position.eleM))}
      ${renderDetail('Battery', batteryPercent === null ? UNKNOWN_VALUE : `${batteryPercent}%`)}
    </dl>
    <small>Phone last heard from at ${renderTimeAndAge(heardAt, view)}</small>
  </section>`;
}

export function renderSummits({ share, formatTime }) {
  // A newer app may know hills that this server's table does not.
  const rows = share.summits
    .filter(({ hillId }) => getHill(hillId))
    .map(
      ({ hillId, reachedAt }) =>
        html`<li><span>${getHill(hillId).name}</span><small>${formatTime(reachedAt)}</small></li>`,
    );
  return (
    rows.length > 0 &&
    html`<section class="card">
      <h2>Summits reached</h2>
      <ul class="summits">
        ${rows}
      </ul>
    </section>`
  );
}

export function renderNotes({ share, report, formatTime }) {
  const { finish, expiresAt } = share;
  const { callNumber, instruction } = getEmergencyContact(report);
  const ending = finish
    ? `Sharing ends at ${formatTime(getFinishedShareEnd({ endedAt: finish.at, expiresAt }))}.`
    : `Sharing ends at ${formatTime(expiresAt)}, or an hour after the walk if that is sooner.`;
  return html`<footer>
    <p>
      Fellmark does not watch this page or alert anyone. If you think they are in danger, call
      ${callNumber}. ${instruction}
    </p>
    <p>This page updates by itself. Times are UK and Irish time. ${ending}</p>
    <p>Hills: The Database of British and Irish Hills, CC BY 4.0.</p>
  </footer>`;
}
