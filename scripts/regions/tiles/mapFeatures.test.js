import { describeWithRealData } from '../../../test/support/realData';
import { getRegionDefinition } from '../definitions.mjs';
import { loadSource } from '../source/loadSource.mjs';
import { classifyPoint, classifyWay } from './featureRules';
import { createMapFeatures } from './mapFeatures';

test.each([
  [{ highway: 'footway' }, 'path'],
  [{ highway: 'track' }, 'track'],
  [{ highway: 'unclassified' }, 'lane'],
  [{ highway: 'path', sac_scale: 'demanding_mountain_hiking' }, 'path'],
  [{ highway: 'path', sac_scale: 'alpine_hiking' }, 'scramble'],
  [{ highway: 'track', access: 'private' }, 'private'],
  [{ highway: 'track', access: 'private', foot: 'designated' }, 'track'],
  [{ waterway: 'stream', tunnel: 'yes' }, undefined],
  [{ highway: 'proposed' }, undefined],
])('a way tagged %j is drawn as %s', (tags, expectedKind) => {
  expect(classifyWay(tags)?.kind).toBe(expectedKind);
});

test('a private car park is not drawn', () => {
  expect(classifyPoint({ amenity: 'parking', access: 'private' })).toBeNull();
});

describeWithRealData('the Isle of Man', () => {
  test('is drawn with its ground types, walls and private ways', async () => {
    const region = getRegionDefinition('isle-of-man');
    const features = createMapFeatures({
      source: await loadSource({ region }),
      labels: [],
      bbox: region.bbox,
    });
    expect([...new Set(features.map(({ properties }) => properties.kind))]).toEqual(
      expect.arrayContaining([
        'heath',
        'scree',
        'bog',
        'forestry',
        'rock',
        'cliff',
        'wall',
        'private',
      ]),
    );
  });
});
