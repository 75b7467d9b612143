import { getScaleBar } from '../../../map/services/scaleBar';
import { decodeLine } from '../../../walks/liveShare/services/sharedLine';
import { html } from '../../common/html';
import { createMapFrame, MAP_SIZE } from './mapFrame';
import { renderGrid } from './mapGrid';
import { renderHills } from './mapHills';

function renderLine(className, segments, frame) {
  const toPathData = (points) =>
    `M${points
      .map(frame.project)
      .map(({ x, y }) => `${x} ${y}`)
      .join(' ')}`;
  return html`<path class="line ${className}" d="${segments.map(toPathData).join('')}" />`;
}

function renderPosition(position, track, frame) {
  const { x, y } = frame.project(position);
  const trackEnd = track.at(-1)?.at(-1);
  return html`${trackEnd && renderLine('gap', [[trackEnd, position]], frame)}
    <circle class="halo" cx="${x}" cy="${y}" r="15" />
    <circle class="walker" cx="${x}" cy="${y}" r="7" />`;
}

function renderScaleBar(frame, units) {
  const { label, widthPx } = getScaleBar(frame, units.distance);
  return html`<g transform="translate(12 ${MAP_SIZE - 12})">
    <path class="scale" d="M0-4V0H${widthPx.toFixed(1)}V-4" />
    <text x="4" y="-5">${label}</text>
    <text x="${MAP_SIZE - 24}" text-anchor="end">North ↑</text>
  </g>`;
}

const renderKeyItem = (symbol, label) =>
  html`<li><svg aria-hidden="true" viewBox="0 0 28 18">${symbol}</svg>${label}</li>`;

const renderLineKey = (className, label) =>
  renderKeyItem(html`<path class="line ${className}" d="M6 9H22" />`, label);

/** The walk as inline SVG, or null if there is nothing to draw. */
export function renderMapFigure({ share }) {
  const { position, lines, units } = share;
  const [track, route] = lines ? [lines.track, lines.route].map(decodeLine) : [[], []];
  const points = [position, ...track.flat(), ...route.flat()].filter(Boolean);
  if (points.length === 0) {
    return null;
  }
  const frame = createMapFrame(points);
  const keyItems = [
    position &&
      renderKeyItem(html`<circle class="walker" cx="14" cy="9" r="6" />`, 'Last position'),
    track.length > 0 && renderLineKey('track', 'Track so far'),
    route.length > 0 && renderLineKey('route', `Planned route: ${lines.routeName}`),
  ];
  return html`<figure class="card map">
    <svg
      role="img"
      aria-label="Map of the walk and the hills around it"
      viewBox="0 0 ${MAP_SIZE} ${MAP_SIZE}"
    >
      ${renderGrid(frame)} ${renderLine('route', route, frame)} ${renderLine('track', track, frame)}
      ${renderHills(frame, share, points)} ${position && renderPosition(position, track, frame)}
      ${renderScaleBar(frame, units)}
    </svg>
    <figcaption>
      <ul>
        ${keyItems}
      </ul>
    </figcaption>
  </figure>`;
}
