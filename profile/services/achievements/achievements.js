import { comparePartialDates } from '../../../common/format/dates';
import { runToCompletion } from '../../../common/steps';
import { badges } from '../../../hills/services/collections';
import { getHillList } from '../../../hills/services/hillTable';
import {
  COMPLETION_THRESHOLD,
  getMilestoneId,
  getRequiredHillCount,
  isPremiumMilestone,
  MILESTONE_THRESHOLDS,
} from '../../../hills/services/milestones';
import { getHistory } from '../history';
import { getStreaks } from '../streaks';
import { BADGE_RULES } from './badgeRules';

/**
 * @typedef {object} Achievement
 * @property {object} rule a BadgeRule, or the like for a list's milestone
 * @property {?object} badge null until it is earned
 * @property {?number} value progress towards `rule.threshold`, while that is shown
 */

const SHARES_BY_PERCENTAGE = {
  25: 'A quarter',
  50: 'Half',
  75: 'Three quarters',
  100: 'Every one',
};
const rulesById = new Map(BADGE_RULES.map((rule) => [rule.id, rule]));

function createMilestoneRule(list, percentage) {
  const isCompletion = percentage === COMPLETION_THRESHOLD;
  return {
    id: getMilestoneId(list.id, percentage),
    kind: isCompletion ? 'completion' : 'milestone',
    name: `${list.name} ${isCompletion ? 'complete' : `${percentage}%`}`,
    description: `${SHARES_BY_PERCENTAGE[percentage]} of the ${list.name}.`,
    emblem: isCompletion ? 'trophy' : null,
    unit: 'hills',
    threshold: getRequiredHillCount(list.hillCount, percentage),
    listId: list.id,
    percentage,
    isPremium: isPremiumMilestone(percentage),
  };
}

/** The rule of a badge of any kind. Null for one that only a newer version of the app knows. */
function findBadgeRule(badge) {
  const list = getHillList(badge.listId);
  return list ? createMilestoneRule(list, badge.threshold) : (rulesById.get(badge.id) ?? null);
}

function measureProgress(rule, history, today) {
  return rule.streakUnit
    ? getStreaks(history, rule.streakUnit, today).current
    : runToCompletion(rule.measure(history, rule.threshold)).value;
}

/** @returns {Achievement[]} one for each of BADGE_RULES */
export function listAchievements(database, today) {
  const history = getHistory(database);
  return BADGE_RULES.map((rule) => {
    const badge = database.get(badges, rule.id);
    const showsProgress = !badge && rule.kind !== 'hidden';
    return { rule, badge, value: showsProgress ? measureProgress(rule, history, today) : null };
  });
}

/** @returns {Achievement[]} for the result of `progress.getListProgress` */
export function listMilestoneAchievements(database, { listId, baggedCount }) {
  return MILESTONE_THRESHOLDS.map((percentage) => {
    const rule = createMilestoneRule(getHillList(listId), percentage);
    return { rule, badge: database.get(badges, rule.id), value: baggedCount };
  });
}

/** @returns {Achievement[]} newest first */
export function toAchievements(badgeRecords) {
  return badgeRecords
    .map((badge) => ({ rule: findBadgeRule(badge), badge, value: null }))
    .filter((achievement) => achievement.rule)
    .sort(
      (a, b) =>
        comparePartialDates(b.badge.earnedOn, a.badge.earnedOn) ||
        b.badge.threshold - a.badge.threshold,
    );
}
