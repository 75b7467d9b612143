import { isDate, isTickSymbol } from './cells';
import { isHillName } from './names';

const SAMPLE_ROW_COUNT = 20;
const MAX_DATE_WORD_COUNT = 4;
const MAX_LINE_LENGTH = 200;
const HEIGHT_PATTERN = /\(?\b(\d[\d.,]{1,6} ?(?:m|ft))\b\)?/;
const LIST_MARKER_PATTERN = /^\s*(?:[-*•–]|\d{1,4}[.)])\s+/;

function removeListMarker({ rowNumber, cells: [firstCell, ...otherCells] }) {
  return { rowNumber, cells: [firstCell.replace(LIST_MARKER_PATTERN, ''), ...otherCells] };
}

/** Separates the longest date at either end of the words from the rest. */
function splitOffDate(words) {
  for (let count = Math.min(MAX_DATE_WORD_COUNT, words.length - 1); count > 0; count -= 1) {
    const splits = [
      [words.slice(0, -count), words.slice(-count)],
      [words.slice(count), words.slice(0, count)],
    ];
    for (const [nameWords, dateWords] of splits) {
      const date = dateWords.join(' ').replace(/[()]|:$/g, '');
      // Five digits are a date only in a spreadsheet. Here they are a DoBIH number.
      if (isDate(date) && !/^\d{5}$/.test(date)) {
        return { name: nameWords.join(' '), date };
      }
    }
  }
  return { name: words.join(' '), date: '' };
}

/** Turns "Ben Nevis (1345 m) - 3 May 2019" into cells for the name, date or tick, and height. */
function splitLine(row) {
  const [line] = row.cells;
  if (row.cells.length > 1 || line.length > MAX_LINE_LENGTH) {
    return row;
  }
  const height = HEIGHT_PATTERN.exec(line)?.[1];
  const words = line.replace(HEIGHT_PATTERN, '').trim().split(/\s+/);
  const { name, date } = splitOffDate(words.filter((word) => !isTickSymbol(word)));
  const cells = [name, date || (words.find(isTickSymbol) ?? ''), height];
  return { ...row, cells: cells.slice(0, cells.findLastIndex(Boolean) + 1) };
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
  return hillRows.map(removeListMarker).map(splitLine);
}
