import { polygonArea } from 'd3-polygon';
import fc from 'fast-check';
import { toBoxRing } from '../../../map/services/boxes';
import { assemblePolygons, isArea } from './areas.mjs';

// Nodes 0 to 3 are a square of area 100, and 4 to 7 a square of area 4 inside it.
const COORDINATES = [
  [0, 0, 10, 10],
  [4, 4, 6, 6],
].flatMap((box) => toBoxRing(box).slice(1));
const listEdges = (role, firstId) =>
  [0, 1, 2, 3].map((index) => ({ role, nodeIds: [firstId + index, firstId + ((index + 1) % 4)] }));
const MEMBERS = [...listEdges('outer', 0), ...listEdges('inner', 4)];

const listRingAreas = (members) =>
  assemblePolygons(members, (nodeId) => COORDINATES[nodeId]).map((rings) =>
    rings.map((ring) => Math.abs(polygonArea(ring))),
  );

test('members assemble in any order and direction', () => {
  const orders = fc.shuffledSubarray(MEMBERS, { minLength: MEMBERS.length });
  fc.assert(
    fc.property(orders, fc.subarray(MEMBERS), (members, reversedMembers) => {
      const orientMember = (member) =>
        reversedMembers.includes(member)
          ? { ...member, nodeIds: member.nodeIds.toReversed() }
          : member;
      expect(listRingAreas(members.map(orientMember))).toEqual([[100, 4]]);
    }),
  );
});

test('a ring with a member missing is dropped', () => {
  expect(listRingAreas(MEMBERS.slice(1))).toEqual([]);
});

test.each([
  [{ natural: 'water' }, true],
  [{ natural: 'cliff' }, false],
  [{ highway: 'path' }, false],
  [{ barrier: 'wall' }, false],
])('a closed way tagged %j is an area: %s', (tags, expected) => {
  expect(isArea(tags, [1, 2, 3, 1])).toBe(expected);
});
