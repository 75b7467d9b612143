import { joinDetails } from '../../../common/format/text';
import { buildPositionReport } from '../../../walks/emergency/services/positionReport';
import { formatShareTime, formatTimeAndDay } from '../../../walks/liveShare/services/shareTime';
import { html } from '../../common/html';
import { getWatcherState } from '../watcherState';
import { renderMapFigure } from './mapFigure';
import { PAGE_SCRIPT } from './script';
import {
  renderExpiryWarning,
  renderFigures,
  renderLastPosition,
  renderNotes,
  renderOverdueAdvice,
  renderStatus,
  renderSummits,
} from './sections';
import { describeState } from './stateText';
import { PAGE_STYLE } from './style';

/** Every page has the same parts, so that the script can replace just those that change. */
function assemblePage({ title, status, parts }) {
  const renderPart = (name) => html`<div data-part="${name}">${parts[name]}</div>`;
  const body = html`<main>
    <p class="brand">Fellmark live share</p>
    <p id="connection" class="card warning" role="alert" hidden></p>
    <noscript><p class="card warning">Reload this page to update it.</p></noscript>
    <div aria-live="polite">${renderPart('status')}</div>
    ${['advice', 'expiry'].map(renderPart)}
    <div class="columns">
      ${renderPart('map')}
      <div class="details">${['position', 'figures', 'summits'].map(renderPart)}</div>
    </div>
    ${['notes', 'timing'].map(renderPart)}
    <p id="toast" role="status"></p>
  </main>`;
  return {
    title: joinDetails(title, 'Fellmark'),
    status,
    body,
    style: PAGE_STYLE,
    script: PAGE_SCRIPT,
  };
}

const NO_NEWS_ADVICE = html`<section class="card">
  <h2>If you have not heard from them</h2>
  <ol>
    <li>Call and text them, and anyone who is with them.</li>
    <li>
      If they are late and you cannot confirm that they are safe, <strong>call 999 or 112</strong>.
      Ask for Police (the Gardaí in the Republic of Ireland), then Mountain Rescue.
    </li>
  </ol>
</section>`;

// One page for a wrong, expired, switched-off or unstarted link, so that none reveals anything.
const ENDED_PAGE = assemblePage({
  title: 'Live share ended',
  status: 404,
  parts: {
    status: renderStatus({
      tone: 'neutral',
      label: 'Not live',
      heading: 'This live share has ended',
      message:
        'This does not tell you whether the walker is back. A link stops after 24 hours, an hour after the walk, or when it is switched off.',
    }),
    advice: NO_NEWS_ADVICE,
    notes: html`<section class="card">
      <h2>Only just been sent this link?</h2>
      <p>
        Check that you have all of it. A link made with no signal also shows this page until the
        walker’s phone gets through. Leave it open and it will update by itself.
      </p>
    </section>`,
  },
});

export const UNAVAILABLE_PAGE = assemblePage({
  title: 'Live share unavailable',
  status: 503,
  parts: {
    status: renderStatus({
      tone: 'warning',
      label: 'Unavailable',
      heading: 'Fellmark cannot show this walk just now',
      message: 'The fault is ours, and says nothing about the walker. This page keeps trying.',
    }),
    advice: NO_NEWS_ADVICE,
  },
});

/** Durations rather than timestamps, so that the watcher's own clock can be wrong. */
function renderTiming({ share, now }) {
  const dueInMs = share.dueBackAt && !share.finish ? share.dueBackAt - now : null;
  return html`<span
    id="timing"
    data-served-at="${formatTimeAndDay(now)}"
    data-due-in-ms="${dueInMs}"
  ></span>`;
}

const renderWalkParts = (view) => ({
  advice: renderOverdueAdvice(view),
  expiry: renderExpiryWarning(view),
  map: renderMapFigure(view),
  position: renderLastPosition(view),
  figures: renderFigures(view),
  summits: renderSummits(view),
  notes: renderNotes(view),
  timing: renderTiming(view),
});

/** The options of `sendPage` for a StoredShare, or for none. */
export function buildSharePage(share, now) {
  const state = getWatcherState(share, now);
  if (state === 'ended') {
    return ENDED_PAGE;
  }
  const view = {
    share,
    state,
    now,
    name: share.displayName,
    report: share.position && buildPositionReport(share.position),
    formatTime: (timestamp) => formatShareTime(timestamp, now),
  };
  const stateText = describeState(view);
  return assemblePage({
    title: joinDetails(stateText.label, view.name),
    status: 200,
    parts: {
      status: renderStatus(stateText),
      ...(state !== 'finishedEarlier' && renderWalkParts(view)),
    },
  });
}
