import { getListPositions } from '../../hills/services/hillTable';
import { buildRoundMap } from './roundMap';

const SIZE = { width: 340, height: 240 };

test.each(['welsh-3000s', 'munros', 'marilyns'])('every hill of %s is inside the map', (listId) => {
  const positions = getListPositions(listId);
  const points = positions.map(buildRoundMap(positions, SIZE).project);
  expect(
    points.filter(({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height),
  ).toHaveLength(positions.length);
});
