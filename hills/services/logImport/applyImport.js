import { groupBy, removeDuplicates } from '../../../common/arrays';
import { filterInSteps, forEachInSteps } from '../../../common/steps';
import { ascents, logImports } from '../collections';

const getDatePrecision = (row) => row.date?.length ?? 0;
const getImportedIdPrefix = ({ hillId, date }) => `import.${hillId}.${date ?? 'undated'}.`;

function findLoggedIndex(loggedAscents, row) {
  const tests = [
    (ascent) => ascent.date === row.date,
    // Imported from this row before, and edited since.
    (ascent) => ascent.id.startsWith(getImportedIdPrefix(row)),
    (ascent) => ascent.date?.startsWith(row.date ?? ''),
  ];
  return tests.map((test) => loggedAscents.findIndex(test)).find((index) => index >= 0) ?? -1;
}

/** Splits rows into new ones and those already logged. A logged ascent accounts for one row. */
export function* planImport(progress, matchedRows) {
  const newRows = [];
  const duplicatedAscents = [];
  const rowGroups = [...groupBy(matchedRows, (row) => row.hillId).values()];
  yield* forEachInSteps(rowGroups, (rows) => {
    const loggedAscents = [...progress.getHillAscents(rows[0].hillId)];
    for (const row of rows.sort((a, b) => getDatePrecision(b) - getDatePrecision(a))) {
      const loggedIndex = findLoggedIndex(loggedAscents, row);
      if (loggedIndex < 0) {
        newRows.push(row);
      } else {
        duplicatedAscents.push(...loggedAscents.splice(loggedIndex, 1));
      }
    }
  });
  return { newRows, duplicatedAscents };
}

// Computed from the row, so that the same file imported on two phones syncs to one log.
function createImportedId(transaction, row) {
  let occurrence = 1;
  while (transaction.get(ascents, getImportedIdPrefix(row) + occurrence)) {
    occurrence += 1;
  }
  return getImportedIdPrefix(row) + occurrence;
}

/** Resolves to the number of ascents added. */
export function applyImport({ database, progress, importId, name, matchedRows }) {
  return database.transactInSlices(function* (transaction) {
    const { newRows, duplicatedAscents } = yield* planImport(progress, matchedRows);
    if (newRows.length === 0) {
      return 0;
    }
    yield* forEachInSteps(newRows, (row) =>
      transaction.put(ascents, {
        ...row,
        id: createImportedId(transaction, row),
        source: 'import',
        sequence: row.index,
        importIds: [importId],
      }),
    );
    // An ascent that two imports hold stays until both are undone.
    yield* forEachInSteps(duplicatedAscents, ({ id, importIds }) => {
      if (importIds.length > 0) {
        transaction.update(ascents, id, { importIds: removeDuplicates([...importIds, importId]) });
      }
    });
    transaction.put(logImports, {
      id: importId,
      name: name.slice(0, 200),
      importedAt: transaction.now,
      ascentCount: newRows.length,
    });
    return newRows.length;
  });
}

export function undoImport(database, importId) {
  return database.transactInSlices(function* (transaction) {
    const importedAscents = yield* filterInSteps(database.list(ascents), ({ importIds }) =>
      importIds.includes(importId),
    );
    yield* forEachInSteps(importedAscents, (ascent) => {
      const importIds = ascent.importIds.filter((id) => id !== importId);
      if (importIds.length > 0) {
        transaction.update(ascents, ascent.id, { importIds });
      } else {
        transaction.remove(ascents, ascent.id);
      }
    });
    transaction.remove(logImports, importId);
  });
}
