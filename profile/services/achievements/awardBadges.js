import { comparePartialDates } from '../../../common/format/dates';
import { forEachInSteps, runInSlices } from '../../../common/steps';
import { badges } from '../../../hills/services/collections';
import { getHill } from '../../../hills/services/hillTable';
import { getHistoryInSteps } from '../history';
import { BADGE_RULES } from './badgeRules';

function putBadge(transaction, { rule, cause, allowsLaterDate }) {
  const existing = transaction.get(badges, rule.id);
  const dateOrder = existing ? comparePartialDates(cause.earnedOn, existing.earnedOn) : -1;
  if (dateOrder < 0 || (dateOrder > 0 && allowsLaterDate)) {
    const { id, kind, threshold } = rule;
    transaction.put(badges, {
      id,
      kind,
      threshold,
      ...cause,
      earnedAt: existing?.earnedAt ?? transaction.now,
    });
  }
}

function* findAwards(database) {
  const history = yield* getHistoryInSteps(database);
  // The first rule that reads hills would otherwise decode them all in one step.
  yield* forEachInSteps(history.ascents, (ascent) => getHill(ascent.hillId));
  const awards = [];
  for (const rule of BADGE_RULES) {
    const { cause } = yield* rule.measure(history, rule.threshold);
    if (cause) {
      awards.push({ rule, cause });
    }
    yield;
  }
  return awards;
}

/**
 * Awards each badge whose rule is met, and corrects the dates of the others. None is ever removed.
 * A half-synced log dates badges too late, so only a local edit should set `allowsLaterDate`.
 */
export async function awardBadges(database, { allowsLaterDate = false } = {}) {
  const { partitionId } = database;
  const awards = await runInSlices(findAwards(database));
  await database.transact((transaction) => {
    if (database.partitionId === partitionId) {
      awards.forEach((award) => putBadge(transaction, { ...award, allowsLaterDate }));
    }
  });
}
