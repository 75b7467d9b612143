import { HILL_LISTS } from '../../hills/services/hillTable';
import { readLogFile } from '../../hills/services/logImport/logTable';
import { inferImportOptions, matchRows } from '../../hills/services/logImport/matchRows';
import { openPickedFile, printJson } from './io';

export default {
  lists() {
    printJson(HILL_LISTS.map(({ id, name, hillCount }) => ({ id, name, hillCount })));
  },

  async log([filePath]) {
    const table = await readLogFile(await openPickedFile(filePath));
    const rows = await matchRows(table, inferImportOptions(table));
    printJson({
      ascents: rows.filter((row) => row.hillId).map(({ hillId, date }) => ({ hillId, date })),
      unmatched: rows
        .filter((row) => row.error)
        .map((row) => ({ row: row.rowNumber, reason: row.error })),
    });
  },
};
