import { isDate } from './cells';
import { isHillName } from './columns';

const SAMPLE_ROW_COUNT = 20;
const MAX_DATE_WORD_COUNT = 4;
const LIST_MARKER_PATTERN = /^\s*(?:[-*•–]|\d{1,4}[.)])\s+/;

function removeListMarker({ rowNumber, cells: [firstCell, ...otherCells] }) {
  return { rowNumber, cells: [firstCell.replace(LIST_MARKER_PATTERN, ''), ...otherCells] };
}

/** Turns "Ben Nevis - 3 May 2019" into a name cell and a date cell. */
function splitTrailingDate(row) {
  const words = row.cells.length === 1 ? row.cells[0].trim().split(/\s+/) : [];
  for (
    let start = Math.max(1, words.length - MAX_DATE_WORD_COUNT);
    start < words.length;
    start += 1
  ) {
    const dateText = words.slice(start).join(' ').replace(/[()]/g, '');
    if (isDate(dateText)) {
      return { ...row, cells: [words.slice(0, start).join(' '), dateText] };
    }
  }
  return row;
}

const splitIntoSingleCellRows = ({ rowNumber, cells }) =>
  cells.filter((cell) => cell.trim()).map((cell) => ({ rowNumber, cells: [cell] }));

/** True for lines such as "Helvellyn, Skiddaw, Scafell". */
function areNameLists(rows) {
  const laterCells = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .flatMap((row) => splitIntoSingleCellRows(row).slice(1));
  return laterCells.filter(({ cells }) => isHillName(cells[0])).length > laterCells.length * 0.6;
}

/** Gives typed or pasted lines with no header the shape of a table, one hill to a row. */
export function tabulateFreeText(rows) {
  const hillRows = areNameLists(rows) ? rows.flatMap(splitIntoSingleCellRows) : rows;
  return hillRows.map(removeListMarker).map(splitTrailingDate);
}
