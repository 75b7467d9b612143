import { serializeCsv } from '../../common/format/csv';
import { getHill } from './hillTable';
import { compareAscents } from './progress';

const HEADERS = ['DoBIH number', 'Name', 'Metres', 'Grid ref', 'Climbed', 'Notes'];

export function serializeAscents(ascentRecords) {
  const rows = [...ascentRecords].sort(compareAscents).map(({ hillId, date, notes }) => {
    const hill = getHill(hillId);
    // An empty "Climbed" cell would read back as not climbed.
    return [hillId, hill?.name, hill?.heightM, hill?.gridRef, date ?? 'yes', notes];
  });
  return serializeCsv([HEADERS, ...rows]);
}
