import Papa from 'papaparse';

const DELIMITERS = ['\t', ';', ',', '|'];
const DELIMITER_SAMPLE_ROW_COUNT = 50;
// A spreadsheet runs a cell that starts like a formula, and a quoted cell that starts with a
// separator can look like a ditto mark. A leading apostrophe keeps either as text.
const NEEDS_ESCAPE_PATTERN = /^'*[=+\-@\t\r\n,]/;
const ESCAPED_PATTERN = /^'+[=+\-@\t\r\n,]/;

/**
 * Typed and pasted tables do not escape quotation marks. A cell that starts with one, but is not a
 * valid quoted cell, is quoted here so that it reads as it was typed.
 */
function escapeStrayQuotes(text, delimiter) {
  const separator = `[${delimiter}\\n]`;
  // A lone mark in each of two rows is a pair of ditto marks, and not one long cell.
  const dittoPair = `(?=${separator})[^"\\n]*\\n[^"]*[${delimiter}]"`;
  const quotedCell = `(?!${dittoPair})([^"]*(?:""[^"]*)*)" *(?=${separator}|$)`;
  const strayCell = `([^${delimiter}\\n]*)`;
  return text.replace(
    new RegExp(`(^|${separator}) *"(?:${quotedCell}|${strayCell})`, 'g'),
    (match, prefix, quotedText, strayText) =>
      `${prefix}"${quotedText ?? `"${strayText}`.replaceAll('"', '""')}"`,
  );
}

// Papa Parse's detection fails on a title above the header. Here, a delimiter is scored by the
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
  const bestScore = Math.max(...scores);
  // A stray quotation mark at the very start hides every delimiter after it.
  return bestScore === 0 && /^"[^"]/.test(text)
    ? detectDelimiter(text.slice(1))
    : DELIMITERS[scores.indexOf(bestScore)];
}

const unescapeCell = (cell) =>
  cell[0] === "'" && ESCAPED_PATTERN.test(cell) ? cell.slice(1) : cell;

/**
 * Reads text separated by tabs, commas, semicolons or bars, and leaves out empty rows.
 * @returns {{ rowNumber: number, cells: string[] }[]} numbered from 1, as a spreadsheet shows them
 */
export function parseCsv(text) {
  const unixText = text.replace(/\r\n?/g, '\n');
  const delimiter = detectDelimiter(unixText);
  const { data } = Papa.parse(escapeStrayQuotes(unixText, delimiter), { delimiter, newline: '\n' });
  return data
    .map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(unescapeCell) }))
    .filter(({ cells }) => cells.some((cell) => cell.trim() !== ''));
}

/** CSV that `parseCsv` reads back unchanged. The byte-order mark makes Excel read it as UTF-8. */
export function serializeCsv(rows) {
  return `\ufeff${Papa.unparse(rows, { escapeFormulae: NEEDS_ESCAPE_PATTERN })}\r\n`;
}
