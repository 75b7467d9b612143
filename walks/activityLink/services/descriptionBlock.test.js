import fc from 'fast-check';
import { getListHillIds, HILL_COUNT, getHillByRank } from '../../../hills/services/hillTable';
import { applyDescriptionBlock, buildDescriptionBlock } from './descriptionBlock';

const HILL_IDS = ['2515', '2518'];

const buildBlock = (options) =>
  buildDescriptionBlock({ hillIds: HILL_IDS, baggedHillIds: [], followedListIds: [], ...options });

describe('buildDescriptionBlock', () => {
  test('names the summits and counts each bagged hill once', () => {
    const otherIds = getListHillIds('wainwrights').filter((id) => !HILL_IDS.includes(id));
    const baggedHillIds = [...otherIds.slice(0, 41), ...otherIds.slice(0, 5), ...HILL_IDS];
    expect(buildBlock({ baggedHillIds })).toBe(
      '▲ Helvellyn, Catstye Cam · Wainwrights 43/214 (20%) · Fellmark',
    );
  });

  test('shows only the followed lists that the walk touched', () => {
    expect(buildBlock({ followedListIds: ['munros', 'birketts'] })).toBe(
      '▲ Helvellyn, Catstye Cam · Birketts 2/541 (0%) · Fellmark',
    );
  });

  test('shortens a long round', () => {
    const hillIds = getListHillIds('wainwrights').slice(0, 42);
    expect(buildBlock({ hillIds })).toContain(' and 34 more · Wainwrights 42/214 (19%)');
  });

  test('is empty with no summits', () => expect(buildBlock({ hillIds: [] })).toBe(''));
});

describe('applyDescriptionBlock', () => {
  const textArbitrary = fc
    .array(fc.constantFrom('Windy', ' ', '\n', '\r\n', '▲ ', '·', '$&', '🥾', '43/214'))
    .map((parts) => parts.join(''));
  const blockArbitrary = fc
    .array(fc.nat(HILL_COUNT - 1), { minLength: 1, maxLength: 12 })
    .map((ranks) => buildBlock({ hillIds: ranks.map((rank) => getHillByRank(rank).id) }));

  test('keeps the walker’s text in front of a new block', () => {
    expect(applyDescriptionBlock('Windy.', buildBlock())).toBe(`Windy.\n\n${buildBlock()}`);
  });

  test('replaces its own block and nothing around it', () => {
    fc.assert(
      fc.property(
        textArbitrary,
        textArbitrary,
        blockArbitrary,
        blockArbitrary,
        (before, after, oldBlock, newBlock) => {
          expect(applyDescriptionBlock(before + oldBlock + after, newBlock)).toBe(
            before + newBlock + after,
          );
        },
      ),
    );
  });

  test('changes nothing with an empty block', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(applyDescriptionBlock(text, '')).toBe(text);
      }),
    );
  });
});
