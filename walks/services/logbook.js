import { groupBy, sumBy } from '../../common/arrays';
import { normalizeText } from '../../common/format/text';
import { getHill } from '../../hills/services/hillTable';

const UNDATED_YEAR = '';
const MONTH_NAMES =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

/**
 * @typedef {object} LogbookEntry a walk, or an ascent that belongs to none
 * @property {string} id
 * @property {'walk'|'ascent'} kind
 * @property {object} record
 * @property {{ hillId: string }[]} summits
 */

const getEntryTime = ({ record }) => record.startedAt ?? record.reachedAt ?? 0;

/** @returns {LogbookEntry[]} newest first, undated last. No hill is decoded. */
export function buildLogbookEntries({ walks, ascents }) {
  const entriesByWalkId = new Map(
    walks.map((walk) => [
      walk.id,
      { id: `walk/${walk.id}`, kind: 'walk', record: walk, summits: [...walk.sharedSummits] },
    ]),
  );
  const entries = [...entriesByWalkId.values()].reverse();
  for (const ascent of ascents) {
    const walkEntry = entriesByWalkId.get(ascent.walkId);
    if (walkEntry) {
      walkEntry.summits.push(ascent);
    } else {
      entries.push({ id: ascent.id, kind: 'ascent', record: ascent, summits: [ascent] });
    }
  }
  // Sorting the distinct dates natively is several times faster than comparing every entry.
  const entriesByDate = groupBy(entries, (entry) => entry.record.date ?? UNDATED_YEAR);
  return [...entriesByDate.keys()]
    .sort()
    .reverse()
    .flatMap((date) => entriesByDate.get(date).sort((a, b) => getEntryTime(b) - getEntryTime(a)));
}

// Hills and records are immutable, so each one's text is normalised once.
const searchTextsByOwner = new WeakMap();

function getSearchText(owner, buildText) {
  let text = searchTextsByOwner.get(owner);
  if (text === undefined) {
    text = buildText(owner);
    searchTextsByOwner.set(owner, text);
  }
  return text;
}

const buildHillText = ({ name, alternativeNames, area }) =>
  normalizeText([name, ...alternativeNames, area].join(' '));

function buildRecordText({ name = '', notes, date }) {
  const dateText = date ? `${MONTH_NAMES[date.slice(5, 7) - 1] ?? ''} ${date}` : '';
  return name || notes ? `${dateText} ${normalizeText(`${name} ${notes}`)}` : dateText;
}

function buildEntryText({ record, summits }) {
  return summits.reduce(
    (text, { hillId }) => {
      const hill = getHill(hillId);
      return hill ? `${text} ${getSearchText(hill, buildHillText)}` : text;
    },
    getSearchText(record, buildRecordText),
  );
}

/** Entries whose name, notes, hills, areas, month or year hold every word of the query. */
export function searchLogbook(entries, query) {
  return normalizeText(query)
    .split(' ')
    .filter(Boolean)
    .reduce(
      (matches, word) =>
        matches.filter((entry) => getSearchText(entry, buildEntryText).includes(word)),
      entries,
    );
}

/** Each year's entries and totals, in the order of `entries`. */
export function groupByYear(entries) {
  const entriesByYear = groupBy(entries, ({ record }) => record.date?.slice(0, 4) ?? UNDATED_YEAR);
  return [...entriesByYear].map(([year, yearEntries]) => {
    const walkEntries = yearEntries.filter((entry) => entry.kind === 'walk');
    return {
      id: `year/${year}`,
      kind: 'year',
      label: year || 'No date',
      entries: yearEntries,
      walkCount: walkEntries.length,
      summitCount: sumBy(yearEntries, (entry) => entry.summits.length),
      distanceM: sumBy(walkEntries, ({ record }) => record.distanceM ?? 0),
    };
  });
}
