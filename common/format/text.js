/** "1,345" or "12.5". Intl.NumberFormat is a native call on Hermes, too slow for long lists. */
export function formatNumber(value, decimalCount = 0) {
  const rounded = Number(value.toFixed(decimalCount));
  const [whole, fraction] = rounded.toFixed(decimalCount).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return fraction ? `${grouped}.${fraction}` : grouped;
}

export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "A, B and C". Past `maxCount` names: "A, B and 4 more". */
export function joinNames(names, maxCount = Infinity) {
  const parts =
    names.length > maxCount
      ? [...names.slice(0, maxCount), `${formatNumber(names.length - maxCount)} more`]
      : names;
  return parts.length > 1
    ? `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)}`
    : (parts[0] ?? '');
}

/** Joins the parts that are present: "978 m · Southern Fells". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

/** Lower-case ASCII words with no accents or apostrophes, separated by single spaces. */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`]/g, '')
    .toLowerCase()
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Cuts `text` to `maxLength` UTF-16 code units without splitting a surrogate pair. */
export const truncateText = (text, maxLength) =>
  text.slice(0, maxLength).replace(/[\ud800-\udbff]$/, '');

/** "54.45421, -3.21165", which is precise to about a metre. */
export const formatCoordinates = ({ lat, lon }) => `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
