import { formatNumber } from '../../../common/format/text';

export const MAX_LINE_COUNT = 20;
export const MAX_NAME_COUNT = 40;
const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

export const joinWords = (...parts) => parts.filter(Boolean).join(' ');

/** Joins the parts that are present, with a capital letter and a full stop. */
export function formatSentence(...parts) {
  const text = joinWords(...parts).replace(/ ([,:])/g, '$1');
  return `${text[0].toUpperCase()}${text.slice(1)}${text.endsWith(':') ? '' : '.'}`;
}

export function formatOrdinal(position) {
  const isTeen = Math.floor(position / 10) % 10 === 1;
  return `${formatNumber(position)}${(!isTeen && ORDINAL_SUFFIXES[position % 10]) || 'th'}`;
}

export const numberLines = (lines) => lines.map((line, index) => `${index + 1}. ${line}`);

/** A line for each of the first items, and then a count of the rest. */
export function formatLines(items, formatItem, maxCount = MAX_LINE_COUNT) {
  const lines = items.slice(0, maxCount).map(formatItem);
  return items.length > maxCount
    ? [...lines, `And ${formatNumber(items.length - maxCount)} more.`]
    : lines;
}

export const formatHillWithArea = (hill, { formatHeight }) =>
  `${hill.name}, ${formatHeight(hill.heightM)}, ${hill.area}`;
