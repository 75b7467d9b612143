import * as v from 'valibot';
import { defineCollection } from '../../../common/storage/defineCollection';
import { getBaseFields } from '../../../common/storage/transaction';
import { mergeFields } from './mergeFields';

const collection = defineCollection({
  name: 'plans',
  linkedFields: ['line', 'distanceM'],
  fields: {
    notes: v.pipe(v.string(), v.maxLength(30)),
    items: v.array(v.unknown()),
    line: v.string(),
    distanceM: v.number(),
  },
});

function mergeEdits({ base, local, remote, revision = 1 }) {
  const baseFields = getBaseFields(base, local);
  return mergeFields({
    collection,
    local: { ...base, ...local, baseFields, revision },
    remote: { ...base, ...remote },
  });
}

const mergeField = (name, { base, local, remote, revision }) =>
  mergeEdits({
    base: { [name]: base },
    local: { [name]: local },
    remote: { [name]: remote },
    revision,
  })[name];

test.each([
  ['both rewritten', 'Wet.', 'Icy.', 'Dry.', 'Dry.\n\nIcy.'],
  ['both extended', 'Wet.', 'Wet. Icy.', 'Wet. Dark.', 'Wet. Dark.\n\nIcy.'],
  ['shortened on one side', 'Wet. Icy.', 'Wet.', 'Wet. Icy.', 'Wet.'],
  ['too long together', '', 'a'.repeat(20), 'b'.repeat(20), 'a'.repeat(20)],
])('notes %s', (title, base, local, remote, expected) => {
  expect(mergeField('notes', { base, local, remote })).toBe(expected);
});

test.each([
  ['additions on both sides', ['a'], ['a', 'b'], ['a', 'c'], ['a', 'b', 'c']],
  ['removals on both sides', ['a', 'b', 'c'], ['b', 'c'], ['a', 'c'], ['c']],
  [
    'an item edited remotely and removed locally',
    [{ id: 'a' }],
    [],
    [{ id: 'a', weightG: 5 }],
    [{ id: 'a', weightG: 5 }],
  ],
  ['items with no id', [{ lat: 1 }], [{ lat: 2 }], [{ lat: 3 }], [{ lat: 2 }]],
])('a list with %s', (title, base, local, remote, expected) => {
  expect(mergeField('items', { base, local, remote })).toEqual(expected);
});

test('lists that were created separately lose no item', () => {
  const lists = { base: ['munros'], local: ['munros', 'corbetts'], remote: ['ethels'] };
  expect(mergeField('items', { ...lists, revision: 0 })).toEqual(['munros', 'corbetts', 'ethels']);
});

test('linked fields come from one side', () => {
  const merged = mergeEdits({
    base: { line: 'base', distanceM: 1 },
    local: { line: 'local' },
    remote: { line: 'remote', distanceM: 2 },
  });
  expect(merged).toMatchObject({ line: 'local', distanceM: 1 });
});
