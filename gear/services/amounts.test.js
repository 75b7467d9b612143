import { parseQuantity, parseWeight } from './amounts';

describe('parseWeight', () => {
  test.each([
    ['850', 850],
    ['850g', 850],
    ['1.2 kg', 1200],
    ['1,2kg', 1200],
    ['1,250 KG', 1250],
    ['1,250', 1250],
    ['1 250 grams', 1250],
    ['14 oz', 397],
    ['14 oz.', 397],
    ['1.5 lbs', 680],
    ['2 lb 3 oz', 992],
    ['.5 kilos', 500],
    ['', 0],
    ['200 kg', 200_000],
  ])('reads %j as %i g', (text, expectedG) => {
    expect(parseWeight(text, 'g').weightG).toBe(expectedG);
  });

  test('reads a bare number in defaultUnit', () => {
    expect(parseWeight('14', 'oz')).toEqual({
      weightG: 397,
      exactWeight: { amount: 14, unit: 'oz' },
    });
  });

  test.each(['heavy', '-5', '12 stone', '1.2.3 kg', 'kg', 'NaN'])('refuses %j', (text) => {
    expect(() => parseWeight(text, 'g')).toThrow('Write the weight like');
  });

  test('refuses grams whose point could mark thousands', () => {
    expect(() => parseWeight('1.250', 'g')).toThrow('Write 1250 g or 1.3 g');
  });

  test('refuses a weight over the limit', () => {
    expect(() => parseWeight('200.001 kg', 'g')).toThrow('up to 200 kg');
  });
});

describe('parseQuantity', () => {
  test.each([
    ['', 1],
    ['0', 0],
    ['2,5', 2.5],
    ['9999', 9999],
  ])('reads %j as %d', (text, expected) => {
    expect(parseQuantity(text)).toBe(expected);
  });

  test.each(['two', '-1', '10000'])('refuses %j', (text) => {
    expect(() => parseQuantity(text)).toThrow('from 0 to 9,999');
  });
});
