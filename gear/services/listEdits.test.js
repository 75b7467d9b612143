import { openHillLog } from '../../test/support/hillLog';
import { createBlankItem, gearLists } from './collections';
import { copyGearList, createGearList, togglePacked, updateItems } from './listEdits';

const items = ['map', 'compass'].map((id) => createBlankItem({ id }));

test('overlapping edits both take effect', async () => {
  const { database } = await openHillLog();
  await createGearList(database, { id: 'list', name: 'Day pack', items });
  await Promise.all(
    items.map(({ id }) => updateItems(database, 'list', (current) => togglePacked(current, id))),
  );
  expect(database.get(gearLists, 'list').items).toMatchObject([
    { isPacked: true },
    { isPacked: true },
  ]);
});

test('a copy for a walk starts unpacked', () => {
  const original = { name: 'Day pack', items: togglePacked(items, 'map') };
  expect(copyGearList(original, 'walk')).toEqual({ name: 'Day pack', items, walkId: 'walk' });
});

test('a list too large to sync is refused', async () => {
  const { database } = await openHillLog();
  const longItems = Array.from({ length: 500 }, (_, index) =>
    createBlankItem({ id: `item-${index}`, description: 'x'.repeat(2000) }),
  );
  await expect(
    createGearList(database, { id: 'list', name: 'Long', items: longItems }),
  ).rejects.toThrow('too much text');
});
