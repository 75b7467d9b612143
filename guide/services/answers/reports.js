import { formatAge, toDeviceDay } from '../../../common/format/dates';
import { formatCount, joinNames } from '../../../common/format/text';
import { getDistanceM } from '../../../common/geo/distance';
import { CATEGORY_LABELS } from '../../../conditions/services/reports/collections';
import {
  listReports,
  selectHillReports,
  selectLineReports,
} from '../../../conditions/services/reports/reportQueries';
import { findNearestHills, getHill } from '../../../hills/services/hillTable';
import { getRoutePoints } from '../../../routes/services/routeLine';
import { describePeriod, locateDate } from '../periods';
import { replaceTerms } from '../query/buildQuery';
import { matchesClause, selectTokens } from '../query/conditions';
import { answerForecast } from './forecasts';
import { describeHills, filterHills } from './hillFilters';
import { findWalker } from './origin';
import {
  citeHill,
  createAnswer,
  createMissing,
  createNoPositionReply,
  joinReplies,
} from './replies';
import { createNoRouteReply, selectRoutes } from './routeSelection';
import { formatLines, formatSentence, joinWords } from './wording';

const NEAR_RADIUS_M = 10_000;
const ASKABLE_CATEGORIES = ['snow', 'flooding', 'bridgeOut', 'pathClosed'];

const getReportHill = (report) =>
  getHill(report.hillId) ?? findNearestHills(report, { maxCount: 1 })[0];
const getReportTitle = (report) =>
  `${CATEGORY_LABELS[report.category]} near ${getReportHill(report).name}`;
const joinRecordNames = (records) =>
  joinNames(
    records.map(({ name }) => name),
    3,
  );

/** @returns {Promise<?{ place: string, reports: object[] }>} null if it needs a position and has none */
async function selectByPlace(reports, query, sources) {
  const radiusM = query.bounds.distance?.max;
  const selectWithin = (point) =>
    reports.filter((report) => getDistanceM(point, report) <= (radiusM ?? NEAR_RADIUS_M));
  if (query.has('namedRoute', 'route')) {
    const routes = selectRoutes(query, sources);
    return {
      place: `along ${joinRecordNames(routes)}`,
      reports: routes.flatMap((route) => selectLineReports(reports, getRoutePoints(route))),
    };
  }
  if (query.hills.length > 0) {
    return {
      place: `near ${joinRecordNames(query.hills)}`,
      reports: query.hills.flatMap((hill) =>
        radiusM ? selectWithin(hill) : selectHillReports(reports, hill),
      ),
    };
  }
  if (query.has('area', 'list')) {
    return {
      place: `near ${describeHills(query)}`,
      reports: reports.filter((report) => filterHills(query, [getReportHill(report)]).length > 0),
    };
  }
  if (query.has('near', 'here', 'distanceBound')) {
    const walker = await findWalker(sources);
    return walker && { place: 'near you', reports: selectWithin(walker.point) };
  }
  return { place: '', reports };
}

const asksForOneReport = ({ tokens }) =>
  matchesClause(selectTokens(tokens, ['last']), /\b(one|report)\b/);

function describeReports({ place, reports: selected }, query, { now, today }) {
  const reports = [...new Map(selected.map((report) => [report.id, report])).values()];
  const categories = ASKABLE_CATEGORIES.filter((category) => query.has(category));
  // Bog has no category, so it is looked for in the notes.
  const isAboutBog = query.has('bog') && categories.length === 0;
  const period = query.has('reports') && query.period?.from <= today ? query.period : null;
  const matches = reports
    .filter((report) => categories.length === 0 || categories.includes(report.category))
    .filter((report) => !isAboutBog || /bog|mud|wet/i.test(report.note))
    .filter((report) => !period || locateDate(toDeviceDay(report.createdAt), period) === 'inside');
  const kind = isAboutBog
    ? 'bog'
    : categories.map((category) => `“${CATEGORY_LABELS[category]}”`).join(' or ');
  if (matches.length === 0) {
    const others =
      reports.length > 0 && `I do have ${formatCount(reports.length, 'other report')} there.`;
    return createMissing(
      [
        formatSentence(
          'I have no',
          kind,
          'report',
          place,
          describePeriod(period) || 'from the last 7 days',
        ),
        others,
      ],
      {
        citations: [...reports.map(citeReport), ...query.hills.map(citeHill)],
        notes: [
          'That does not mean all is well: I only know the reports that this phone has fetched.',
        ],
      },
    );
  }
  const formatReport = (report) =>
    `${getReportTitle(report)}, ${formatAge(now - report.createdAt)}${report.note ? `: “${report.note}”` : ''}`;
  return createAnswer(
    [
      formatSentence('I have', formatCount(matches.length, joinWords(kind, 'report')), place, ':'),
      ...formatLines(matches, formatReport, asksForOneReport(query) ? 1 : undefined),
    ],
    {
      citations: matches.map(citeReport),
      notes: ['Reports are other walkers’ words, and conditions may have changed since.'],
    },
  );
}

function citeReport(report) {
  return { type: 'report', id: report.id, label: getReportTitle(report) };
}

/** "Is there snow on Helvellyn" gets the saved forecast beside the reports. */
async function addForecast(reply, query, sources) {
  const snowTerms = query.has('snow') ? { snowfall: true, freezingLevel: true } : {};
  const forecast = await answerForecast(replaceTerms(query, snowTerms), sources);
  const isAhead = query.period?.from > sources.today;
  if (forecast.kind !== 'answer' && !isAhead) {
    return reply;
  }
  return joinReplies(isAhead ? [forecast, reply] : [reply, forecast]);
}

export async function answerReports(query, sources) {
  if (query.has('namedRoute', 'route') && selectRoutes(query, sources).length === 0) {
    return createNoRouteReply(query);
  }
  const selection = await selectByPlace(listReports(sources.database, sources.now), query, sources);
  if (!selection) {
    return createNoPositionReply();
  }
  const reply = describeReports(selection, query, sources);
  return query.hills.length > 0 && !query.has('reports')
    ? addForecast(reply, query, sources)
    : reply;
}
