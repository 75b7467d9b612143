import { runToCompletion } from '../../common/steps';
import { getHill } from './hillTable';
import { buildListItems, searchListHills, sortListHills } from './listItems';

const CAT_BELLS_ID = '2490';
const isBagged = (hillId) => hillId === CAT_BELLS_ID;
const sortWainwrights = (order) =>
  runToCompletion(sortListHills({ listId: 'wainwrights', order, position: getHill(CAT_BELLS_ID) }));
const sortedHills = sortWainwrights('height');

test.each([
  ['name', 'Allen Crags'],
  ['height', 'Scafell Pike'],
  ['distance', 'Cat Bells'],
])('order %s starts with %s', (order, expectedName) => {
  expect(sortWainwrights(order)[0].name).toBe(expectedName);
});

test.each([
  ['all', 214],
  ['done', 1],
  ['remaining', 213],
])('filter %s keeps %i hills', (filter, expectedCount) => {
  expect(buildListItems({ sortedHills, filter, isBagged })).toHaveLength(expectedCount);
});

test('the Wainwrights group into their seven books, each with its progress', () => {
  const headings = buildListItems({
    sortedHills,
    filter: 'remaining',
    isGrouped: true,
    isBagged,
  }).filter((item) => item.isHeading);
  expect(headings.map(({ baggedCount, hillCount }) => `${baggedCount}/${hillCount}`)).toEqual([
    '0/27',
    '0/35',
    '0/36',
    '1/29',
    '0/24',
    '0/30',
    '0/33',
  ]);
});

describe('searching a list', () => {
  const searchNames = (query) =>
    searchListHills({ listId: 'wainwrights', sortedHills, query }).map((hill) => hill.name);

  test.each([
    ['a name', 'catbells', ['Cat Bells']],
    ['a typo', 'helvelyn', ['Helvellyn']],
    ['a name that is close to another', 'barf', ['Barf']],
    ['a hill on another list', 'schiehallion', []],
  ])('for %s', (description, query, expectedNames) => {
    expect(searchNames(query)).toEqual(expectedNames);
  });

  test('for an area finds all of its hills', () => {
    expect(searchNames('far eastern')).toHaveLength(36);
  });
});
