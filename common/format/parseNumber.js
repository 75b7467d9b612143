const GROUPED_BY_COMMA_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const GROUPED_BY_POINT_PATTERN = /^[1-9]\d{0,2}(\.\d{3})+,\d+$/;

/** Reads "1345", "1,345.5", "1 345", "12,5" or "1.345,5". Anything else, or a negative, is null. */
export function parseDecimal(text) {
  let digits = text.replace(/[\s'’]/g, '');
  if (GROUPED_BY_COMMA_PATTERN.test(digits)) {
    digits = digits.replace(/,/g, '');
  } else if (GROUPED_BY_POINT_PATTERN.test(digits)) {
    digits = digits.replace(/\./g, '');
  }
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) : null;
}
