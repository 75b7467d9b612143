import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import {
  formatBritishTime,
  formatClockTime,
  MINUTE_MS,
  toDeviceDay,
} from '../../../common/format/dates';
import { formatDuration } from '../../../common/format/units';
import { getDaylight } from '../../../conditions/services/daylight';
import { getDefaultStartAt, getSchedule } from '../../../routes/services/schedule';
import { countDays, describeDate, listDays, toPeriod } from '../periods';
import { findOrigin } from './origin';
import { citeHill, createAnswer, createNoPositionReply } from './replies';
import { TIMING_NOTE } from './routeFacts';
import { citeRoute, requireRoute } from './routeSelection';
import { joinWords } from './wording';

const USUAL_START_TIME = { hours: 9, minutes: 0 };

export const getTimeOnDay = (day, { hours, minutes }) =>
  set(parseISO(day), { hours, minutes }).getTime();

function describeDaylight(day, origin, query, { now, today }) {
  const { sunriseAt, sunsetAt, duskAt } = getDaylight(origin.point, parseISO(day).getTime());
  const place = origin.name === 'you' ? 'where you are' : `at ${origin.name}`;
  const isCountdown = day === today && query.has('remaining', 'until', 'beforeDark', 'now');
  const countdown =
    now < sunsetAt
      ? `Sunset is in ${formatDuration((sunsetAt - now) / 1000)}.`
      : 'The sun has set.';
  return [
    isCountdown && countdown,
    `The sun rises at ${formatBritishTime(sunriseAt)} and sets at ${formatBritishTime(sunsetAt)} ${place} ${describeDate(day)}.`,
    joinWords(
      `That is ${formatDuration((sunsetAt - sunriseAt) / 1000)} of daylight.`,
      // Morning and evening twilight are equally long.
      duskAt &&
        query.has('sunrise') &&
        `First light is at ${formatBritishTime(sunriseAt - (duskAt - sunsetAt))}.`,
      duskAt && `It is dark by ${formatBritishTime(duskAt)}.`,
    ),
  ];
}

export async function answerDaylight(query, sources) {
  const period = query.period ?? toPeriod(sources.today);
  const origin = await findOrigin(query, sources);
  if (!origin) {
    return { ...createNoPositionReply(), period };
  }
  const days = [period, ...query.periods.slice(1)].flatMap((part) =>
    countDays(part) > 2 ? [part.from, part.to] : listDays(part),
  );
  const origins = [
    origin,
    ...query.hills.slice(1).map((hill) => ({ point: hill, name: hill.name })),
  ];
  return createAnswer(
    origins.flatMap((place) => days.flatMap((day) => describeDaylight(day, place, query, sources))),
    {
      period,
      citations: query.hills.map(citeHill),
      notes: ['Cloud and the hills around you can take the light sooner.'],
    },
  );
}

function getStartAt(query, { now, today }) {
  const day = query.period?.from > today ? query.period.from : today;
  if (query.time) {
    return getTimeOnDay(
      day,
      query.has('clock') || query.time.hours >= 12 ? query.time : USUAL_START_TIME,
    );
  }
  if (query.has('now')) {
    return now;
  }
  return query.period ? Math.max(now, getTimeOnDay(day, USUAL_START_TIME)) : getDefaultStartAt(now);
}

export const answerRouteSchedule = requireRoute((route, query, sources) => {
  const isDeadline =
    (!query.has('start') || query.has('when', 'back')) &&
    query.tokens.some(({ type, text }) => type === 'clock' && text.startsWith('by '));
  const askedAt = getStartAt(query, sources);
  const startAt = isDeadline
    ? Math.max(sources.now, askedAt - route.estMinutes * MINUTE_MS)
    : askedAt;
  const { finishAt, sunsetAt, sunriseAt, marginText } = getSchedule({
    point: route.waypoints[0],
    startAt,
    minutes: route.estMinutes,
  });
  const latestStartAt = sunsetAt - route.estMinutes * MINUTE_MS;
  const day = toDeviceDay(startAt);
  return createAnswer(
    [
      `Starting ${route.name} at ${formatClockTime(startAt)} ${describeDate(day)}, you would finish at about ${formatClockTime(finishAt)}, ${marginText}.`,
      `It takes about ${formatDuration(route.estMinutes * 60)} in one go. The sun rises at ${formatClockTime(sunriseAt)} and sets at ${formatClockTime(sunsetAt)}.`,
      latestStartAt < sunriseAt
        ? 'It is longer than the daylight.'
        : `To finish by sunset with nothing to spare, start by ${formatClockTime(latestStartAt)}.`,
    ],
    {
      citations: [citeRoute(route)],
      period: toPeriod(day),
      notes: [`${TIMING_NOTE} Carry a head torch.`],
    },
  );
});
