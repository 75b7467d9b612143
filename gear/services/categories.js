import { normalizeText } from '../../common/format/text';

export const OTHER_CATEGORY_ID = 'other';

/** `pattern` recognises the category in the name that an imported file gives it. */
export const GEAR_CATEGORIES = [
  { id: 'shelter', label: 'Shelter', pattern: /\b(shelter|tent|tarp|biv)/ },
  { id: 'sleep', label: 'Sleep', pattern: /\b(sleep|bedding)/ },
  { id: 'clothing', label: 'Clothing', pattern: /\b(cloth|footwear|layer|waterproof|apparel)/ },
  { id: 'food', label: 'Food', pattern: /\b(food|cook|kitchen|meal|snack|stove)/ },
  { id: 'water', label: 'Water', pattern: /\b(water\b|hydration|drink)/ },
  { id: 'navigation', label: 'Navigation', pattern: /\b(nav|map|compass)/ },
  { id: 'safety', label: 'Safety', pattern: /\b(safety|first aid|emergency|medical|survival)/ },
  { id: OTHER_CATEGORY_ID, label: 'Other', pattern: /^other$/ },
];

const categoriesById = new Map(GEAR_CATEGORIES.map((category) => [category.id, category]));

export const getCategory = (categoryId) => categoriesById.get(categoryId);

/** An item's category fields for an imported name. A name that fits none, or several, is other. */
export function parseCategory(text) {
  const words = normalizeText(text);
  const matches = GEAR_CATEGORIES.filter(({ pattern }) => pattern.test(words));
  const { id, label } = matches.length === 1 ? matches[0] : getCategory(OTHER_CATEGORY_ID);
  return { category: id, importedCategory: text === label ? '' : text };
}

/** The heading of an item. Within other, each imported category keeps a heading of its own. */
export function getHeading({ category, importedCategory }) {
  return category === OTHER_CATEGORY_ID && importedCategory
    ? { id: `${category}.${importedCategory}`, label: importedCategory }
    : getCategory(category);
}

/** The category fields that file an item under `heading`. */
function getHeadingFields(heading) {
  return categoriesById.has(heading.id)
    ? { category: heading.id, importedCategory: '' }
    : { category: OTHER_CATEGORY_ID, importedCategory: heading.label };
}

/** Returns the same item if it is already there, so that its imported category is kept. */
export const moveToHeading = (item, heading) =>
  getHeading(item).id === heading.id ? item : { ...item, ...getHeadingFields(heading) };
