import { formatNumber } from '../../../common/format/text';
import { getPreference } from '../../../common/storage/preferences';
import { getHill } from '../../../hills/services/hillTable';
import { previewListGains } from '../../../hills/services/milestones';
import { getActiveListIds } from '../../../hills/services/nextHill';
import { spokenAlertsPreference } from '../../services/collections';

/** "Wainwrights: 43 of 214", counting the walk's summits so far, or null for no gain on an active list. */
export function describeLatestGain({ progress, activeListIds, summits }) {
  const hill = getHill(summits.at(-1).hillId);
  const hillIds = summits.map((summit) => summit.hillId);
  const gain = previewListGains(progress, hillIds).find(
    ({ list }) => activeListIds.includes(list.id) && hill.listIds.includes(list.id),
  );
  if (!gain || progress.isBagged(hill.id)) {
    return null;
  }
  return `${gain.list.name}: ${formatNumber(gain.baggedCount)} of ${formatNumber(gain.list.hillCount)}`;
}

/** A listener for the recorder's fixes that vibrates and speaks at each summit. */
export function createSummitAnnouncer({ database, progress, haptics, speech }) {
  return async ({ newSummits, state }) => {
    if (newSummits.length === 0) {
      return;
    }
    if (getPreference(database, spokenAlertsPreference)) {
      const activeListIds = getActiveListIds({ database, progress });
      const gain = describeLatestGain({ progress, activeListIds, summits: state.summits });
      speech.speak(
        `Summit reached: ${getHill(newSummits.at(-1).hillId).name}. ${gain ?? ''}`.trim(),
      );
    }
    await haptics.signalSuccess();
  };
}
