import { UserFacingError } from '../../common/errors';
import { parseDecimal } from '../../common/format/parseNumber';
import { formatNumber } from '../../common/format/text';
import { GRAMS_PER_OUNCE, GRAMS_PER_POUND } from '../../common/format/units';

export const MAX_WEIGHT_G = 200_000;
export const MAX_QUANTITY = 9999;

const OUNCES_PER_POUND = 16;
const WEIGHT_UNITS = {
  g: { grams: 1, name: 'gram', pattern: /^(g|gr|gms?|grams?|gramm(es?)?)$/ },
  kg: { grams: 1000, name: 'kilogram', pattern: /^(kgs?|kilos?|kilogram(me)?s?)$/ },
  oz: { grams: GRAMS_PER_OUNCE, name: 'ounce', pattern: /^(ozs?|ounces?)$/ },
  lb: { grams: GRAMS_PER_POUND, name: 'pound', pattern: /^(lbs?|pounds?)$/ },
};
export const WEIGHT_UNIT_IDS = Object.keys(WEIGHT_UNITS);

// These two match text that has been stripped of white space.
const WEIGHT_PATTERN = /^([\d.,'’]+)([a-z]+\.?)?$/;
const POUNDS_AND_OUNCES_PATTERN = /^(\d+)lbs?(\d+(?:[.,]\d+)?)oz$/;
const AMBIGUOUS_GRAMS_PATTERN = /^[1-9]\.\d{3}$/;

export function findWeightUnit(text) {
  const word = text.trim().toLowerCase().replace(/\.$/, '');
  return WEIGHT_UNIT_IDS.find((unit) => WEIGHT_UNITS[unit].pattern.test(word)) ?? null;
}

export const getWeightUnitName = (unit) => WEIGHT_UNITS[unit].name;

const toGrams = ({ amount, unit }) => amount * WEIGHT_UNITS[unit].grams;

/** The unrounded weight of one unit of the item. */
export const getExactGrams = (item) =>
  item.exactWeight ? toGrams(item.exactWeight) : item.weightG;

// Rounded so that String(amount) never uses an exponent.
const roundAmount = (amount) => amount && Number(amount.toFixed(6));

function parseAmount(digits, unit) {
  if (unit === 'g' && AMBIGUOUS_GRAMS_PATTERN.test(digits)) {
    const wholeGrams = digits.replace('.', '');
    throw new UserFacingError(
      `“${digits}” grams could mean two things. Write ${wholeGrams} g or ${Number(digits).toFixed(1)} g.`,
    );
  }
  // Only grams run to thousands, so in any other unit "1,250" has a decimal comma.
  return roundAmount(
    parseDecimal(unit === 'g' ? digits : digits.replace(/^(\d+),(\d+)$/, '$1.$2')),
  );
}

function splitWeight(text, defaultUnit) {
  const compactText = text.toLowerCase().replace(/\s/g, '') || '0';
  const [, pounds, ounces] = POUNDS_AND_OUNCES_PATTERN.exec(compactText) ?? [];
  if (pounds) {
    const amount = pounds * OUNCES_PER_POUND + parseAmount(ounces, 'oz');
    return { amount: roundAmount(amount), unit: 'oz' };
  }
  const [, digits = '', unitText] = WEIGHT_PATTERN.exec(compactText) ?? [];
  const unit = unitText ? findWeightUnit(unitText) : defaultUnit;
  return { amount: parseAmount(digits, unit), unit };
}

/**
 * Reads "850", "1.2 kg", "1,2kg", "14 oz" or "2 lb 3 oz" into an item's weight fields. Empty text
 * is 0. Throws a UserFacingError for anything else.
 */
export function parseWeight(text, defaultUnit) {
  const weight = splitWeight(text, defaultUnit);
  if (weight.amount === null || !weight.unit) {
    throw new UserFacingError('Write the weight like 850 g, 1.2 kg or 14 oz.');
  }
  const weightG = Math.round(toGrams(weight));
  if (toGrams(weight) > MAX_WEIGHT_G) {
    throw new UserFacingError(`One item can weigh up to ${MAX_WEIGHT_G / 1000} kg.`);
  }
  const isWholeGrams = weight.unit === 'g' && weight.amount === weightG;
  return { weightG, exactWeight: isWholeGrams ? null : weight };
}

/** Empty text is 1. */
export function parseQuantity(text) {
  const quantity = text.trim() ? roundAmount(parseDecimal(text)) : 1;
  if (quantity === null || quantity > MAX_QUANTITY) {
    throw new UserFacingError(
      `Write the quantity as a number from 0 to ${formatNumber(MAX_QUANTITY)}.`,
    );
  }
  return quantity;
}

/** The item's weight as it was entered, with `digits` that `parseWeight` reads back unchanged. */
export function getEnteredWeight(item) {
  const { amount, unit } = item.exactWeight ?? { amount: item.weightG, unit: 'g' };
  const isAmbiguous = unit === 'g' && AMBIGUOUS_GRAMS_PATTERN.test(String(amount));
  return { digits: isAmbiguous ? `${amount}0` : String(amount), unit };
}
