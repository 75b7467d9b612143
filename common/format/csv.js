import Papa from 'papaparse';
import { UserFacingError } from '../errors';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 50;
// A spreadsheet runs a cell that starts like a formula. A leading apostrophe keeps it text.
const NEEDS_ESCAPE_PATTERN = /^'*[=+\-@\t\r]/;
const ESCAPED_PATTERN = /^'+[=+\-@\t\r]/;

// Papa Parse's own guess is thrown by a title above the header. Here, a delimiter scores by the
// largest group of rows that it splits into the same number of cells.
function scoreDelimiter(text, delimiter) {
  const { data } = Papa.parse(text, { delimiter, preview: DELIMITER_SAMPLE_ROW_COUNT });
  const rowCountsByWidth = new Map();
  data
    .filter((cells) => cells.length > 1)
    .forEach(({ length }) => rowCountsByWidth.set(length, (rowCountsByWidth.get(length) ?? 0) + 1));
  return Math.max(0, ...[...rowCountsByWidth].map(([width, rowCount]) => rowCount + width / 1000));
}

function detectDelimiter(text) {
  const scores = DELIMITERS.map((delimiter) => scoreDelimiter(text, delimiter));
  return DELIMITERS[scores.indexOf(Math.max(...scores))];
}

const unescapeCell = (cell) =>
  cell[0] === "'" && ESCAPED_PATTERN.test(cell) ? cell.slice(1) : cell;

/**
 * Reads text separated by tabs, commas, semicolons or bars, and leaves out empty rows.
 * @returns {{ rowNumber: number, cells: string[] }[]} numbered from 1, as a spreadsheet shows them
 */
export function parseCsv(text) {
  const unixText = text.replace(/\r\n?/g, '\n');
  const { data, errors } = Papa.parse(unixText, {
    delimiter: detectDelimiter(unixText),
    newline: '\n',
  });
  const quoteError = errors.find((error) => error.type === 'Quotes');
  if (quoteError) {
    throw new UserFacingError(
      `Row ${quoteError.row + 1} has a quotation mark that is not closed. Remove it and try again.`,
    );
  }
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(unescapeCell) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

/** CSV that `parseCsv` reads back unchanged. The byte-order mark makes Excel read it as UTF-8. */
export function serializeCsv(rows) {
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: NEEDS_ESCAPE_PATTERN })}\r\n`;
}
