const SHEET_CODE_PATTERN = /^(0*)([1-9]\d*)([NESW]?)$/;
const SIDE_NAMES = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** DoBIH writes an Explorer sheet's "OL" as leading zeros, and the side of the sheet as a suffix. */
function formatExplorerSheet([, leadingZeros, number, side]) {
  const name = leadingZeros ? `OL${number}` : number;
  return side ? `${name} ${SIDE_NAMES[side]} side` : name;
}

/** 1:25,000 sheet numbers as printed on the cover, such as "OL4 south side". */
export const listMapSheets25k = (hill) =>
  hill.mapSheets25k
    .map((code) => SHEET_CODE_PATTERN.exec(code))
    .filter(Boolean)
    .map(formatExplorerSheet);

/** 1:50,000 sheet numbers as printed on the cover. */
export const listMapSheets50k = (hill) =>
  hill.mapSheets50k.flatMap((code) => code.split(',')).map((code) => code.replace(/^0+/, ''));
