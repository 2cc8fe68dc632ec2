import { createRandom } from '../../jest/longRoute';
import { buildCoordinate, encodeTrack } from '../../jest/routeBuilders';
import { listPasses, projectOntoTrack } from './passes';
import { decodeTrack, getCoordinateAt } from './track';

function buildTrack(...segments) {
  return decodeTrack(
    encodeTrack(segments.map(offsets => offsets.map(offset => buildCoordinate(...offset)))),
  );
}

const roundToTens = distancesM => distancesM.map(distanceM => Math.round(distanceM / 10) * 10);

test('projects between two distant points', () => {
  const track = buildTrack([[0], [2000]]);

  const { distanceM, offsetM } = projectOntoTrack(track, buildCoordinate(700, 40));

  expect(roundToTens([distanceM, offsetM])).toEqual([700, 40]);
});

test('does not project onto a gap', () => {
  const track = buildTrack([[0], [1000]], [[5000], [6000]]);

  const { offsetM } = projectOntoTrack(track, buildCoordinate(2500));

  expect(roundToTens([offsetM])).toEqual([1500]);
});

test('an out-and-back passes twice', () => {
  const track = buildTrack([[0], [3000], [0, 5]]);

  expect(roundToTens(listPasses(track, 5000))).toEqual([1000, 5000]);
});

test('the next leg of a hairpin is not a second pass', () => {
  const track = buildTrack([[0], [500], [500, 20], [0, 20]]);

  expect(listPasses(track, 100)).toEqual([100]);
});

test.each([1, 2, 3, 4, 5])('a position of a random track projects onto itself (seed %d)', seed => {
  const getRandom = createRandom(seed);
  const buildOffsets = () =>
    Array.from({ length: 50 }, () => [getRandom() * 4000, getRandom() * 4000]);
  const track = buildTrack(buildOffsets(), buildOffsets());

  const { offsetM } = projectOntoTrack(track, getCoordinateAt(track, getRandom() * track.lengthM));

  expect(offsetM).toBeLessThan(0.01);
});
