import { unzlibSync, zlibSync } from 'fflate';
import { decodeText, encodeText } from '../../../common/format/bytes';
import { getPreference, setPreference, unitsPreference } from '../../../common/storage/preferences';
import { getActiveListIds } from '../../../hills/services/nextHill';
import { phoneProgress, PHONE_PROGRESS_ID } from './collections';

/** On the phone. The same settings always give the same bytes. */
export function encodeSettings({ database, progress }) {
  const settings = {
    units: getPreference(database, unitsPreference),
    activeListIds: getActiveListIds({ database, progress }),
    baggedHillIds: progress.getBaggedHillIds().sort(),
  };
  return zlibSync(encodeText(JSON.stringify(settings)), { level: 1 });
}

/** On the watch. The checksum is stored last, so an interrupted save is repeated. */
export async function saveSettings(database, { bytes, checksum }) {
  const { units, ...progressFields } = JSON.parse(decodeText(unzlibSync(bytes)));
  await setPreference(database, unitsPreference, units);
  await database.put(phoneProgress, { ...progressFields, id: PHONE_PROGRESS_ID, checksum });
}
