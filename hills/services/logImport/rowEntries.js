import { removeDuplicates } from '../../../common/arrays';
import { isDate } from './cells';
import { splitHillNames } from './names';

const MAX_CELL_LENGTH = 200;
const DITTO_PATTERN = /^(["”〃]|''|ditto|same|as above)$/i;
const DITTO_ROLES = ['date', 'climbed', 'month', 'day'];

/** Completes a year from the "Month" and "Day" columns. */
function joinDateParts(dateText, { month, day = '' }) {
  if (!month || !/^\d{4}$/.test(dateText)) {
    return dateText;
  }
  return /^\d/.test(day) ? `${dateText} ${month} ${day}` : `${dateText} ${month}`;
}

function splitDates(text) {
  const dates = text.split(/[,;&\n]| and /).map((date) => date.trim());
  return dates.length > 1 && dates.every(isDate) ? dates : [text];
}

/** A copy of each entry for each value that `splitCell` finds in its cell for `role`. */
const expandEntries = (entries, role, splitCell) =>
  entries.flatMap((cells) =>
    cells[role] ? splitCell(cells[role]).map((text) => ({ ...cells, [role]: text })) : cells,
  );

/**
 * Returns `readEntries(row)`, to be called for each row in order. It gives the row's cells by role,
 * once for each hill and date that the row names.
 */
export function createEntryReader(roles) {
  const columns = roles
    .map((role, index) => ({ role, index, previousText: '' }))
    .filter(({ role }) => role);

  function readCell(row, column) {
    const text = (row.cells[column.index] ?? '').trim();
    const isDitto = DITTO_ROLES.includes(column.role) && DITTO_PATTERN.test(text);
    if (!isDitto || column.previousText === '') {
      column.previousText = column.role === 'notes' ? text : text.slice(0, MAX_CELL_LENGTH);
    }
    return column.previousText;
  }

  return function readEntries(row) {
    const cells = {};
    const dates = [];
    for (const column of columns) {
      cells[column.role] = readCell(row, column);
      if (column.role === 'date' && cells.date !== '') {
        dates.push(...splitDates(cells.date));
      }
    }
    const datedEntries =
      dates.length > 0
        ? removeDuplicates(dates).map((date) => ({ ...cells, date: joinDateParts(date, cells) }))
        : expandEntries([cells], 'climbed', splitDates);
    return cells.number ? datedEntries : expandEntries(datedEntries, 'name', splitHillNames);
  };
}
