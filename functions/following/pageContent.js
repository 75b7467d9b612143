import { createUnitFormatters, formatDuration } from '../../common/format/units';
import { getBoundingBox, getRuler } from '../../common/geo/distance';
import { colors, radii } from '../../common/theme';
import { simplifyLine } from '../../routes/services/geometry';
import { getRoutePoints } from '../../routes/services/routeLine';
import { getAppLink } from '../../routes/sharing/services/links';
import { html } from '../common/html';

const DRAWING_SIZE = 260;

const STYLE = `
main { display: grid; gap: 16px; max-width: 480px; margin: 0 auto; padding: 24px 16px 48px; }
h1, p, dl, dd { margin: 0; }
h1 { font-size: 28px; line-height: 1.2; }
p, dt { color: ${colors.muted}; font-size: 14px; }
dl { display: flex; justify-content: space-between; gap: 12px; }
dd { font-size: 18px; font-weight: 700; }
svg { width: 100%; max-height: 320px; border-radius: ${radii.card}px; background: ${colors.card}; }
polyline { fill: none; stroke: ${colors.link}; stroke-width: 3; stroke-linejoin: round; }
circle { fill: ${colors.bagged}; stroke: ${colors.text}; stroke-width: 2; }
a { padding: 14px; border-radius: ${radii.button}px; background: ${colors.primary}; color: ${colors.text};
  font-weight: 600; text-align: center; text-decoration: none; }
`;

function renderLine(points) {
  const [west, south, east, north] = getBoundingBox(points);
  const { kx, ky } = getRuler(south);
  const metresPerUnit = Math.max((east - west) * kx, (north - south) * ky) / DRAWING_SIZE;
  const coordinates = simplifyLine(points, metresPerUnit / 2).map(({ lat, lon }) =>
    [(lon - (west + east) / 2) * kx, ((south + north) / 2 - lat) * ky].map((metres) =>
      (metres / metresPerUnit).toFixed(1),
    ),
  );
  const [startX, startY] = coordinates[0];
  return html`<svg role="img" aria-label="The route’s line and start" viewBox="-150 -150 300 300">
    <polyline points="${coordinates.join(' ')}" />
    <circle cx="${startX}" cy="${startY}" r="6" />
  </svg>`;
}

/** The options of `sendPage` for a published route. */
export function buildRoutePage(route) {
  const { formatDistance, formatHeight } = createUnitFormatters();
  const figures = [
    ['Distance', formatDistance(route.distanceM)],
    ['Ascent', formatHeight(route.ascentM)],
    [route.ascentM === null ? 'Time, if level' : 'Time', formatDuration(route.estMinutes * 60)],
  ].map(
    ([label, value]) =>
      html`<div>
        <dt>${label}</dt>
        <dd>${value}</dd>
      </div>`,
  );
  const body = html`<main>
    <header>
      <h1>${route.name}</h1>
      <p>A Fellmark route by ${route.authorName}</p>
    </header>
    ${renderLine(getRoutePoints(route))}
    <dl>${figures}</dl>
    <a href="${getAppLink(route.id)}">Open in Fellmark</a>
    <p>
      With the Fellmark app on your phone, you can follow this route and race its times for free.
    </p>
  </main>`;
  return { title: `${route.name} · Fellmark`, body, style: STYLE };
}

export const NOT_PUBLISHED_PAGE = {
  title: 'Fellmark',
  status: 404,
  style: STYLE,
  body: html`<main>
    <h1>This route is not published</h1>
    <p>Its author may have withdrawn it, or the link may be incomplete.</p>
  </main>`,
};
