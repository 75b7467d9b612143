import { getBearingDeg } from '../../../common/geo/distance';
import { formatGridReference, parseGridReference } from '../../../common/geo/gridReference';
import { html } from '../../common/html';
import { MAP_SIZE } from './mapFrame';

const SPACINGS_M = [1000, 2000, 5000, 10_000];
const MIN_SPACING_UNITS = 40;
const HALF_SIZE = MAP_SIZE / 2;
const LABEL_INSET = 15;

/** Each line's distance from the map's centre in SVG units, and its two-digit kilometre number. */
function listGridLines(centerM, spacingM, metresPerUnit) {
  const reachM = HALF_SIZE * metresPerUnit;
  const lines = [];
  const firstM = Math.ceil((centerM - reachM) / spacingM) * spacingM;
  for (let lineM = firstM; lineM <= centerM + reachM; lineM += spacingM) {
    const offset = Math.round((lineM - centerM) / metresPerUnit);
    const isNearCorner = Math.abs(offset) > HALF_SIZE - 2 * LABEL_INSET;
    const number = String((lineM / 1000 + 100) % 100).padStart(2, '0');
    lines.push({ offset, label: isNearCorner ? '' : number });
  }
  return lines;
}

/** The numbered national grid, turned to grid north. Null abroad, or on a very wide map. */
export function renderGrid({ center, metresPerUnit }) {
  const reference = formatGridReference(center, 10);
  const spacingM = SPACINGS_M.find((metres) => metres / metresPerUnit >= MIN_SPACING_UNITS);
  if (!reference || !spacingM) {
    return null;
  }
  const [square, easting, northing] = reference.split(' ');
  const [southPoint, northPoint] = ['000', '999'].map((metres) =>
    parseGridReference(square + easting + northing.slice(0, 2) + metres),
  );
  const rotationDeg = getBearingDeg(southPoint, northPoint).toFixed(2);
  const eastings = listGridLines(Number(easting), spacingM, metresPerUnit).map(
    ({ offset, label }) =>
      html`<path d="M${offset} ${-MAP_SIZE}V${MAP_SIZE}" />
        <text x="${offset + 2}" y="${LABEL_INSET - HALF_SIZE}">${label}</text>`,
  );
  const northings = listGridLines(Number(northing), spacingM, metresPerUnit).map(
    ({ offset, label }) =>
      html`<path d="M${-MAP_SIZE} ${-offset}H${MAP_SIZE}" />
        <text x="${LABEL_INSET / 2 - HALF_SIZE}" y="${-offset - 2}">${label}</text>`,
  );
  return html`<g
    class="grid"
    transform="translate(${HALF_SIZE} ${HALF_SIZE}) rotate(${rotationDeg})"
  >
    ${eastings}${northings}
  </g>`;
}
