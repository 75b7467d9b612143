import * as v from 'valibot';
import {
  createIntegerSchema,
  createOptionalTextSchema,
  createRangeSchema,
} from '../../common/schemas';
import { defineCollection, idSchema } from '../../common/storage/defineCollection';
import { MAX_QUANTITY, MAX_WEIGHT_G, WEIGHT_UNIT_IDS } from './amounts';
import { GEAR_CATEGORIES, OTHER_CATEGORY_ID } from './categories';

export const MAX_ITEM_COUNT = 2000;
export const MAX_LIST_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTHS = {
  name: 300,
  importedCategory: 300,
  description: 2000,
  url: 2000,
  price: 40,
};

const flagSchema = v.optional(v.boolean(), false);

/**
 * @typedef {object} GearItem
 * @property {string} id unique within its list
 * @property {string} name
 * @property {string} category an id in GEAR_CATEGORIES
 * @property {string} importedCategory the category's name in an imported file, if it differed
 * @property {number} weightG of one unit, in whole grams
 * @property {?{ amount: number, unit: string }} exactWeight as entered, unless in whole grams
 * @property {number} quantity
 * @property {boolean} isWorn
 * @property {boolean} isConsumable
 * @property {boolean} isPacked
 * @property {string} description
 * @property {string} url
 * @property {string} price as entered, in any currency
 */
const gearItemSchema = v.object({
  id: idSchema,
  name: createOptionalTextSchema(MAX_TEXT_LENGTHS.name),
  category: v.picklist(GEAR_CATEGORIES.map((category) => category.id)),
  importedCategory: createOptionalTextSchema(MAX_TEXT_LENGTHS.importedCategory),
  weightG: createIntegerSchema(0, MAX_WEIGHT_G),
  exactWeight: v.nullish(
    v.object({ amount: createRangeSchema(0, MAX_WEIGHT_G), unit: v.picklist(WEIGHT_UNIT_IDS) }),
    null,
  ),
  quantity: v.optional(createRangeSchema(0, MAX_QUANTITY), 1),
  isWorn: flagSchema,
  isConsumable: flagSchema,
  isPacked: flagSchema,
  description: createOptionalTextSchema(MAX_TEXT_LENGTHS.description),
  url: createOptionalTextSchema(MAX_TEXT_LENGTHS.url),
  price: createOptionalTextSchema(MAX_TEXT_LENGTHS.price),
});

export const createBlankItem = (fields) =>
  v.parse(gearItemSchema, { category: OTHER_CATEGORY_ID, weightG: 0, ...fields });

export const gearListNameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Give the list a name.'),
  v.maxLength(MAX_LIST_NAME_LENGTH),
);

/**
 * @typedef {object} GearList
 * @property {string} id
 * @property {string} name
 * @property {number} createdAt
 * @property {?string} walkId null for a reusable list
 * @property {GearItem[]} items
 */
export const gearLists = defineCollection({
  name: 'gearLists',
  label: 'Gear list',
  limitAction: 'saveGearList',
  fields: {
    name: gearListNameSchema,
    createdAt: v.number(),
    walkId: v.nullish(idSchema, null),
    items: v.optional(v.pipe(v.array(gearItemSchema), v.maxLength(MAX_ITEM_COUNT)), []),
  },
});

/** A live link, whose id is its token. Not backed up, so a restore cannot undo a revocation. */
export const gearShares = defineCollection({
  name: 'gearShares',
  label: 'Gear list link',
  isBackedUp: false,
  fields: { gearListId: idSchema },
});
