import isEqual from 'fast-deep-equal';
import * as v from 'valibot';
import { omitMetadata } from '../../../common/storage/transaction';

const getItemKey = (item) => item?.id ?? item;
const indexItems = (items) => new Map(items.map((item) => [getItemKey(item), item]));

const isKeyedList = (value) =>
  Array.isArray(value) &&
  value.every((item) => typeof getItemKey(item) === 'string') &&
  indexItems(value).size === value.length;

/** Applies both sides' additions, edits and removals. An edited item outlives its removal. */
function mergeLists({ base, local, remote }) {
  const [baseItems, localItems, remoteItems] = [base, local, remote].map(indexItems);
  const keys = new Set([...localItems.keys(), ...remoteItems.keys()]);
  return [...keys].flatMap((key) => {
    const isUnchangedLocally = isEqual(localItems.get(key), baseItems.get(key));
    const item = isUnchangedLocally
      ? remoteItems.get(key)
      : (localItems.get(key) ?? remoteItems.get(key));
    const isRemovedLocally = !localItems.has(key) && isEqual(item, baseItems.get(key));
    return item === undefined || isRemovedLocally ? [] : [item];
  });
}

function mergeTexts({ base, local, remote }) {
  if (local.includes(remote)) {
    return local;
  }
  if (remote.includes(local)) {
    return remote;
  }
  const haveBothAppended = Boolean(base) && local.startsWith(base) && remote.startsWith(base);
  return `${remote}\n\n${haveBothAppended ? local.slice(base.length).trimStart() : local}`;
}

/** Combines two values of a field, or returns undefined if only one of them can be kept. */
function combineValues(name, values) {
  const { base, local, remote } = values;
  if (isKeyedList(local) && isKeyedList(remote)) {
    return mergeLists({ ...values, base: isKeyedList(base) ? base : [] });
  }
  const isText = name === 'notes' && typeof local === 'string' && typeof remote === 'string';
  return isText ? mergeTexts(values) : undefined;
}

/**
 * Merges two live copies of a record, field by field. A field that has no unsent edit takes the
 * remote value. Notes and lists keep both sides' edits; any other field takes the local edit.
 */
export function mergeFields({ collection, local, remote }) {
  const { baseFields = {} } = local;
  const { linkedFields = [], schema } = collection;
  // At revision 0 the two copies were created separately, so they share no earlier value.
  const hasCommonBase = local.revision > 0;
  const isEdited = (name) => name in baseFields && !isEqual(local[name], baseFields[name]);

  function mergeField(name) {
    if (linkedFields.includes(name)) {
      return linkedFields.some(isEdited) ? local[name] : remote[name];
    }
    if (hasCommonBase && !isEdited(name)) {
      return remote[name];
    }
    const base = hasCommonBase ? baseFields[name] : undefined;
    if (isEqual(remote[name], base)) {
      return local[name];
    }
    return combineField(name, base);
  }

  function combineField(name, base) {
    const combined = combineValues(name, { base, local: local[name], remote: remote[name] });
    if (combined !== undefined && v.is(schema.entries[name], combined)) {
      return combined;
    }
    return isEdited(name) ? local[name] : remote[name];
  }

  const names = Object.keys(omitMetadata(schema.entries));
  return {
    ...omitMetadata(remote),
    ...Object.fromEntries(names.map((name) => [name, mergeField(name)])),
  };
}
