import { getReadOnlyIds, isActionAllowed } from './permissions';

const entitlement = { premium: true, expiresAt: 1000 };

describe('isActionAllowed', () => {
  test.each([
    ['saveRoute', 2, true],
    ['saveRoute', 3, false],
    ['saveGearList', 1, true],
    ['saveGearList', 2, false],
    ['importTracks', 0, false],
  ])('on the free plan, %s with %i existing is %s', (action, existingCount, expected) => {
    expect(isActionAllowed({ action, existingCount, entitlement: null })).toBe(expected);
  });

  test.each([
    [999, true],
    [1000, false],
  ])('with Premium until 1000, an action at %i is %s', (now, expected) => {
    expect(isActionAllowed({ action: 'saveRoute', existingCount: 50, entitlement, now })).toBe(
      expected,
    );
  });

  test('an unknown action is an error', () => {
    expect(() => isActionAllowed({ action: 'saveRoutes', entitlement })).toThrow(
      'action=saveRoutes',
    );
  });
});

describe('getReadOnlyIds', () => {
  const records = [
    { id: 'd', createdAt: 30 },
    { id: 'c', createdAt: 20 },
    { id: 'b', createdAt: 20 },
    { id: 'a', createdAt: 10 },
  ];

  test.each([
    ['saveRoute', ['d']],
    ['saveGearList', ['c', 'd']],
  ])('after expiry, %s leaves the newest read-only', (action, expectedIds) => {
    expect(getReadOnlyIds({ action, records, entitlement, now: 1000 })).toEqual(
      new Set(expectedIds),
    );
  });

  test('an older record that the server refused does not lock an accepted one', () => {
    const withRefused = [{ id: 'restored', createdAt: 1, syncError: 'limit' }, ...records.slice(2)];
    expect(getReadOnlyIds({ action: 'saveGearList', records: withRefused })).toEqual(
      new Set(['restored']),
    );
  });

  test('with Premium nothing is read-only', () => {
    expect(getReadOnlyIds({ action: 'saveRoute', records, entitlement, now: 0 }).size).toBe(0);
  });
});
