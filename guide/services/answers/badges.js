import { formatCount } from '../../../common/format/text';
import { badges } from '../../../hills/services/collections';
import { toAchievements } from '../../../profile/services/achievements/achievements';
import { describeDate, describePeriod, locateDate } from '../periods';
import { ACHIEVEMENTS_CITATION, createAnswer } from './replies';
import { formatLines, formatSentence } from './wording';

const MAX_SHOWN_COUNT = 8;

const formatAchievement = ({ rule, badge }) => `${rule.name}, ${describeDate(badge.earnedOn)}`;

function describeAchievements(achievements, query) {
  const when = describePeriod(query.period);
  if (achievements.length === 0) {
    return formatSentence('You have not earned one', when || 'yet');
  }
  if (query.has('first')) {
    return formatSentence(
      'Your first badge',
      when,
      `was ${formatAchievement(achievements.at(-1))}`,
    );
  }
  return [
    query.has('last') &&
      formatSentence('Your latest badge', when, `is ${formatAchievement(achievements[0])}`),
    `${formatSentence(`You have earned ${formatCount(achievements.length, 'badge')}`, when)} Newest first:`,
    ...formatLines(achievements, formatAchievement, MAX_SHOWN_COUNT),
  ];
}

export function answerBadges(query, { database }) {
  const isOfAskedKind = (badge) =>
    query.has('list')
      ? query.listIds.includes(badge.listId)
      : !query.has('milestone') || badge.listId;
  const isInPeriod = (badge) =>
    !query.period || locateDate(badge.earnedOn, query.period) === 'inside';
  const achievements = toAchievements(
    database.list(badges).filter(isOfAskedKind).filter(isInPeriod),
  );
  return createAnswer(describeAchievements(achievements, query), {
    citations: [ACHIEVEMENTS_CITATION],
  });
}
