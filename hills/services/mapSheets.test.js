import { listMapSheets25k, listMapSheets50k } from './mapSheets';

test.each([
  [['445'], ['445']],
  [['435N'], ['435 north side']],
  [['004S'], ['OL4 south side']],
  [['0031W'], ['OL31 west side']],
  [['050'], ['OL50']],
  [['IoM', '0'], []],
])('1:25,000 codes %j are sheets %j', (mapSheets25k, expected) => {
  expect(listMapSheets25k({ mapSheets25k })).toEqual(expected);
});

test.each([
  [['02'], ['2']],
  [['30,31'], ['30', '31']],
])('1:50,000 codes %j are sheets %j', (mapSheets50k, expected) => {
  expect(listMapSheets50k({ mapSheets50k })).toEqual(expected);
});
