import { formatCount } from '../../common/format/text';
import { colors, radii } from '../../common/theme';
import { buildDonutSlices, DONUT } from '../../gear/services/donut';
import { describeItem, getItemName } from '../../gear/services/itemText';
import { getGearWeights, getItemTotalG, listWeightStats } from '../../gear/services/weights';
import { html } from '../common/html';

const REFRESH_INTERVAL_MS = 20_000;

const STYLE = `
main { max-width: 680px; margin: 0 auto; padding: 24px 16px 48px; }
h1 { margin: 4px 0 0; font-size: 28px; line-height: 1.2; }
h2 { margin: 28px 0 4px; padding-bottom: 8px; border-bottom: 1px solid ${colors.outline}; font-size: 18px; }
p, ul, dl, dd { margin: 0; padding: 0; }
small, dt { display: block; color: ${colors.muted}; font-size: 14px; }
dd { margin-bottom: 4px; font-size: 18px; font-weight: 700; }
.brand { color: ${colors.link}; font-weight: 700; }
.summary { display: flex; flex-wrap: wrap; align-items: center; gap: 16px 24px; margin-top: 16px; padding: 16px;
  border: 1px solid ${colors.border}; border-radius: ${radii.card}px; background: ${colors.card}; }
.summary ul { flex: 1 1 260px; font-size: 15px; }
.line { display: flex; align-items: baseline; gap: 10px; }
.line svg { flex: none; }
.label { flex: 1; }
.weight { white-space: nowrap; font-variant-numeric: tabular-nums; }
section li { padding: 8px 0; }
`;

const REFRESH_SCRIPT = `
async function refreshPage() {
  const response = document.hidden ? null : await fetch(location.href).catch(() => null);
  if (response && (response.ok || response.status === 404)) {
    const page = new DOMParser().parseFromString(await response.text(), 'text/html');
    const [shown, fetched] = [document, page].map((root) => root.querySelector('main'));
    if (fetched && !shown.isEqualNode(fetched)) {
      document.title = page.title;
      shown.replaceWith(fetched);
    }
  }
}
setInterval(refreshPage, ${REFRESH_INTERVAL_MS});
document.addEventListener('visibilitychange', refreshPage);
`;

function renderDonut(categories, total) {
  const { size, center, radius, strokeWidth } = DONUT;
  const slices = buildDonutSlices(categories).map(
    ({ color, dashArray, dashOffset }) =>
      html`<circle
        cx="${center}"
        cy="${center}"
        r="${radius}"
        stroke="${color}"
        stroke-dasharray="${dashArray.join(' ')}"
        stroke-dashoffset="${dashOffset}"
      />`,
  );
  return html`<svg
    role="img"
    aria-label="Total ${total}"
    width="140"
    height="140"
    viewBox="0 0 ${size} ${size}"
    text-anchor="middle"
  >
    <g fill="none" stroke-width="${strokeWidth}">${slices}</g>
    <text x="${center}" y="${center}" fill="${colors.text}" font-weight="700">${total}</text>
    <text x="${center}" y="${center + 16}" fill="${colors.muted}" font-size="12">Total</text>
  </svg>`;
}

const renderCategoryTotal = ({ category, color, weightG }, formatWeight) =>
  html`<svg aria-hidden="true" width="10" height="10">
      <circle cx="5" cy="5" r="5" fill="${color}" />
    </svg>
    <span class="label">${category.label}</span>
    <span class="weight">${formatWeight(weightG)}</span>`;

function renderItem(item, formatWeight) {
  const name = /^https?:\/\//i.test(item.url)
    ? html`<a href="${item.url}" rel="nofollow noopener ugc">${getItemName(item)}</a>`
    : html`<span>${getItemName(item)}</span>`;
  return html`<li class="line">
    <span class="label">${name}<small>${describeItem(item)}</small></span>
    <span class="weight">${formatWeight(getItemTotalG(item))}</span>
  </li>`;
}

const renderSection = (group, formatWeight) =>
  html`<section>
    <h2 class="line">${renderCategoryTotal(group, formatWeight)}</h2>
    <ul>
      ${group.items.map((item) => renderItem(item, formatWeight))}
    </ul>
  </section>`;

/** The options of `sendPage` for a list. */
export function buildGearListPage({ name, items }, { formatWeight }) {
  const weights = getGearWeights(items);
  const stats = listWeightStats(weights, formatWeight).map(
    ({ label, value }) =>
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  const legend = weights.categories.map(
    (group) => html`<li class="line">${renderCategoryTotal(group, formatWeight)}</li>`,
  );
  const body = html`<main>
    <p class="brand">Fellmark gear list</p>
    <h1>${name}</h1>
    <small>${formatCount(items.length, 'item')}</small>
    <div class="summary">
      ${renderDonut(weights.categories, formatWeight(weights.totalG))}
      <dl>${stats}</dl>
      <ul>
        ${legend}
      </ul>
    </div>
    ${weights.categories.map((group) => renderSection(group, formatWeight))}
  </main>`;
  return { title: `${name} · Fellmark`, body, style: STYLE, script: REFRESH_SCRIPT };
}

export const NOT_SHARED_PAGE = {
  status: 404,
  title: 'Fellmark',
  style: STYLE,
  body: html`<main>
    <p class="brand">Fellmark</p>
    <h1>This gear list is not shared</h1>
    <small>Its owner may have stopped sharing it, or the link may be incomplete.</small>
  </main>`,
};
