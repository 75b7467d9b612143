import { createAnniversarySeason, createMonthSeason, createWeekdaySeason } from '../periods';
import {
  getMonthsPeriod,
  MONTHS,
  readAnnual,
  SEASON_START_MONTHS,
  WEEKDAYS,
} from './calendarRules';
import { compileRules } from './words';

const SEASONS = Object.keys(SEASON_START_MONTHS).join('|');

const capitaliseWord = (word) => word[0].toUpperCase() + word.slice(1);

function readEveryWeekday(name) {
  const weekday = (WEEKDAYS.split('|').indexOf(name) + 1) % 7;
  return createWeekdaySeason(`on ${capitaliseWord(name)}s`, [weekday]);
}

function readEveryMonth(name) {
  const label = `in any ${capitaliseWord(name)}`;
  return createMonthSeason(label, [MONTHS.split('|').indexOf(name) + 1]);
}

function readSeason(name, today) {
  const firstMonth = SEASON_START_MONTHS[name];
  const months = [0, 1, 2].map((offset) => ((firstMonth + offset - 1) % 12) + 1);
  return {
    ...createMonthSeason(`in ${name} months`, months),
    latestReading: readAnnual((year) => getMonthsPeriod(year, firstMonth, 3), { today }),
  };
}

/** A season with no year, which may mean every one or the latest. */
export const SEASON_RULES = compileRules([
  [
    `(?:on an?|any|every) (${WEEKDAYS})|(${WEEKDAYS})s(?! (?:weather|forecast|walk|hike|wind|sunset|sunrise)\\b)`,
    (groups) => readEveryWeekday(groups.find(Boolean)),
  ],
  [
    '(?:at|on|or|versus|were) weekends|on a weekend',
    () => createWeekdaySeason('at weekends', [6, 0]),
  ],
  [
    'midweek|mid week|on (?:weekdays|a weekday)',
    () => createWeekdaySeason('on weekdays', [1, 2, 3, 4, 5]),
  ],
  [
    `(${MONTHS}) (?:of |in |across )?(?:any|all|every) years?|(?:any|every) (${MONTHS})|all the (${MONTHS})s`,
    (groups) => readEveryMonth(groups.find(Boolean)),
  ],
  [
    '(?:on )?this (?:day|date) in (?:history|(?:any |a )?(?:previous|past|other|earlier) years?)|on this (?:day|date)$',
    (groups, today) => createAnniversarySeason(today),
  ],
  [
    `(?:in|during) (${SEASONS})(?! (?:of |in )?(?:\\d|this|last))|(winter)(?= (?:munro|ascent|walk|hill|day))|(${SEASONS}) (?:months|time)`,
    (groups, today) => readSeason(groups.find(Boolean), today),
  ],
]);
