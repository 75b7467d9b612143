import { POLL_INTERVAL_MS } from '../../../walks/liveShare/services/limits';

/** Runs in the watcher's browser. It fetches the page again and replaces the parts that changed. */
export const PAGE_SCRIPT = `
const POLL_INTERVAL_MS = ${POLL_INTERVAL_MS};
const REQUEST_TIMEOUT_MS = 20000;
const STALE_AFTER_MS = 30000;
// Browsers run a hidden tab's timers only once a minute.
const HIDDEN_STALE_AFTER_MS = 150000;
const TOAST_DURATION_MS = 4000;

let refreshedAt = Date.now();
let serverTitle = document.title;
let isFetching = false;
let hasFailed = false;

const listParts = (root) => Array.from(root.querySelectorAll('[data-part]'));

async function fetchPage() {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(location.href, { cache: 'no-store', signal: controller.signal });
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    // A server error or a Wi-Fi login page must not replace the last known position.
    if (response.status >= 500 || listParts(page).length === 0) {
      throw new Error('Not a live share page: status=' + response.status);
    }
    return page;
  } finally {
    clearTimeout(timer);
  }
}

function applyPage(page) {
  for (const fetched of listParts(page)) {
    const shown = listParts(document).find((part) => part.dataset.part === fetched.dataset.part);
    if (shown && !shown.isEqualNode(fetched)) {
      shown.replaceWith(fetched);
    }
  }
  serverTitle = page.title;
  refreshedAt = Date.now();
}

function showConnectionState() {
  const elapsedMs = Math.abs(Date.now() - refreshedAt);
  const isStale = hasFailed || elapsedMs > (document.hidden ? HIDDEN_STALE_AFTER_MS : STALE_AFTER_MS);
  const timing = document.getElementById('timing');
  const { servedAt, dueInMs } = timing ? timing.dataset : {};
  const message = [
    hasFailed ? 'This page cannot reach Fellmark.' : 'This page is catching up.',
    servedAt ? 'What you see is from ' + servedAt + '.' : '',
    hasFailed ? 'That says nothing about the walker. Check your own connection; the page keeps trying.' : '',
  ].join(' ');
  const banner = document.getElementById('connection');
  banner.hidden = !isStale;
  if (isStale && banner.textContent !== message) {
    banner.textContent = message;
  }
  document.body.classList.toggle('stale', isStale);
  document.body.classList.toggle('past-due', hasFailed && Boolean(dueInMs) && elapsedMs >= Number(dueInMs));
  document.title = (isStale ? 'Out of date · ' : '') + serverTitle;
}

async function refreshPage() {
  showConnectionState();
  if (isFetching) {
    return;
  }
  isFetching = true;
  try {
    applyPage(await fetchPage());
    hasFailed = false;
  } catch (error) {
    hasFailed = true;
  }
  isFetching = false;
  showConnectionState();
}

async function copyRescueSummary() {
  const summary = document.getElementById('rescue-summary');
  const toast = document.getElementById('toast');
  try {
    await navigator.clipboard.writeText(summary.textContent + '\\n' + location.href);
    toast.textContent = 'Copied, with the link to this page';
  } catch (error) {
    getSelection().selectAllChildren(summary);
    toast.textContent = 'Selected. Use your browser’s Copy.';
  }
  setTimeout(() => (toast.textContent = ''), TOAST_DURATION_MS);
}

setInterval(refreshPage, POLL_INTERVAL_MS);
document.addEventListener('visibilitychange', refreshPage);
addEventListener('online', refreshPage);
addEventListener('offline', refreshPage);
addEventListener('click', (event) => event.target.id === 'copy' && copyRescueSummary());
`;
