import { parseGridReference } from '../../../common/geo/gridReference';
import { createCircle } from '../vocabulary/areas';
import { applyRules, compileRules } from './words';

const GRID_POINT_RADIUS_M = 5000;

const createFilter = (label, contains) => [
  { type: 'area', value: { label, contains, isFilter: true } },
];

function createGridPoint([square, digits]) {
  const point = parseGridReference(square + digits);
  const name = `${square.toUpperCase()} ${digits}`;
  return (
    point && [
      { type: 'area', value: createCircle({ ...point, name }, GRID_POINT_RADIUS_M) },
      { type: 'gridPoint' },
    ]
  );
}

function createPrefixFilter([prefix]) {
  const pattern = new RegExp(`^${prefix}`, 'i');
  return createFilter(`starting with “${prefix}”`, (hill) => pattern.test(hill.name));
}

function createWordFilter([word]) {
  const pattern = new RegExp(`\\b${word}\\b`, 'i');
  return createFilter(`with “${word}” in the name`, (hill) => pattern.test(hill.name));
}

function createSectionFilter([number, letter = '']) {
  const code = number.padStart(2, '0') + letter.toUpperCase();
  return createFilter(`in section ${code}`, (hill) => hill.sectionCode.startsWith(code));
}

const createSheetFilter = ([sheet]) =>
  createFilter(
    `on Landranger ${sheet}`,
    (hill) => hill.mapSheets50k.includes(sheet) && !hill.countries.includes('Ireland'),
  );

const RULES = compileRules([
  [
    '(?:os )?(?:landranger(?: sheet| map)?|sheet|os map) (\\d{1,2}|1\\d\\d|20[0-4])',
    createSheetFilter,
  ],
  ['(?:section|region) (\\d\\d?)(?: ([a-f])(?= |$))?', createSectionFilter],
  ['([a-z]{1,2}) (\\d{3} ?\\d{3}|\\d{4} ?\\d{4}|\\d{5} ?\\d{5})', createGridPoint],
  [
    '(?:whose |with )?(?:names? )?(?:begin|begins|beginning|start|starts|starting) with (?:the (?:letter|word) |an? (?=[a-z]$))?([a-z]|ben|beinn|sgurr|stob|meall|carn|slieve|moel|great|high)',
    createPrefixFilter,
  ],
  [
    '(?:with |have |has |containing )?(?:the word )?([a-z]+) in (?:the|their|its) names?',
    createWordFilter,
  ],
]);

/** Grid references and tests of a hill's name at the start of `typedText`. Each `value` is its tokens. */
export const matchHillFilters = (typedText) => applyRules(RULES, typedText);
