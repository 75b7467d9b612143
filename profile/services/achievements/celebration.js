import { formatCount, joinNames } from '../../../common/format/text';
import { toAchievements } from './achievements';

const KINDS_BY_IMPORTANCE = [
  'completion',
  'milestone',
  'hidden',
  'elevation',
  'distance',
  'streak',
];
const HEADINGS_BY_KIND = { completion: 'List complete', hidden: 'Hidden badge found' };
const MAX_NAMED_BADGE_COUNT = 2;

/**
 * The words for one celebration of all `badgeRecords`, and the rule of the one to draw. Milestones
 * on lists outside `activeListIds` come last. Null if there is nothing to celebrate.
 */
export function describeCelebration(badgeRecords, activeListIds) {
  const getOrder = ({ kind, listId }) =>
    kind === 'milestone' && !activeListIds.includes(listId)
      ? KINDS_BY_IMPORTANCE.length
      : KINDS_BY_IMPORTANCE.indexOf(kind);
  const rules = toAchievements(badgeRecords)
    .map((achievement) => achievement.rule)
    .sort((a, b) => getOrder(a) - getOrder(b));
  if (rules.length === 0) {
    return null;
  }
  const [rule, ...otherRules] = rules;
  if (otherRules.length === 0) {
    const detail =
      rule.kind === 'completion' ? 'Your completion card is on the Profile tab.' : rule.description;
    return { rule, heading: HEADINGS_BY_KIND[rule.kind] ?? 'New badge', detail };
  }
  const otherNames = joinNames(
    otherRules.map(({ name }) => name),
    MAX_NAMED_BADGE_COUNT,
  );
  return { rule, heading: formatCount(rules.length, 'new badge'), detail: `With ${otherNames}.` };
}
