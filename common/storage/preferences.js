import * as v from 'valibot';
import { DEFAULT_UNITS } from '../format/units';
import { defineCollection } from './defineCollection';

// One record for each preference, so that edits on two phones merge.
export const accountPreferences = defineCollection({
  name: 'preferences',
  label: 'Setting',
  fields: { value: v.unknown() },
});
export const devicePreferences = defineCollection({
  name: 'devicePreferences',
  scope: 'device',
  fields: { value: v.unknown() },
});

export function definePreference({ id, schema, defaultValue, scope = 'account' }) {
  return {
    id,
    schema,
    defaultValue,
    collection: scope === 'device' ? devicePreferences : accountPreferences,
  };
}

export function getPreference(database, { id, schema, defaultValue, collection }) {
  const record = database.get(collection, id);
  return record && v.is(schema, record.value) ? record.value : defaultValue;
}

/** `update` is the new value, or a function from the current value to the new one. */
export function setPreference(database, preference, update) {
  return database.transact((transaction) => {
    const { id, schema, collection } = preference;
    const value =
      typeof update === 'function' ? update(getPreference(transaction, preference)) : update;
    transaction.put(collection, { id, value: v.parse(schema, value) });
  });
}

export const unitsPreference = definePreference({
  id: 'units',
  defaultValue: DEFAULT_UNITS,
  schema: v.object({
    distance: v.picklist(['km', 'mi']),
    height: v.picklist(['m', 'ft']),
    weight: v.picklist(['g', 'oz']),
    temperature: v.picklist(['C', 'F']),
    windSpeed: v.picklist(['mph', 'km/h']),
  }),
});

export const onboardedPreference = definePreference({
  id: 'isOnboarded',
  scope: 'device',
  schema: v.boolean(),
  defaultValue: false,
});
