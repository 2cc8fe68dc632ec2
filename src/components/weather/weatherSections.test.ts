import { buildWeatherSample } from '../../../jest/weatherBuilders';
import {
  coarsenWindSections,
  findSampleAt,
  listSampleSections,
  selectKeySamples,
} from './weatherSections';

function buildSamples(count, overridesByIndex = {}) {
  return Array.from({ length: count }, (_value, index) =>
    buildWeatherSample({ distanceM: index * 1000, ...overridesByIndex[index] }),
  );
}

function buildWindSection(startDistanceM, endDistanceM, relation) {
  return { startDistanceM, endDistanceM, relation };
}

test('a section reaches halfway to each neighbour', () => {
  const actual = listSampleSections(buildSamples(3)).map(section => [
    section.startDistanceM,
    section.endDistanceM,
  ]);

  expect(actual).toEqual([
    [0, 500],
    [500, 1500],
    [1500, 2000],
  ]);
});

test('consecutive samples without a forecast share one section', () => {
  const samples = buildSamples(4, { 1: { values: undefined }, 2: { values: undefined } });

  expect(listSampleSections(samples)).toMatchObject([
    { startDistanceM: 0, endDistanceM: 500 },
    { startDistanceM: 500, endDistanceM: 2500 },
    { startDistanceM: 2500, endDistanceM: 3000 },
  ]);
});

test.each([
  [499, 0],
  [501, 1000],
  [9000, 2000],
])('the position %d m belongs to the sample at %d m', (distanceM, expected) => {
  expect(findSampleAt(buildSamples(3), distanceM).distanceM).toBe(expected);
});

test('finds no sample in an empty list', () => {
  expect(findSampleAt([], 100)).toBeUndefined();
});

test('key samples keep the ends, a hazard, a missing forecast and a summit', () => {
  const samples = buildSamples(14, { 5: { values: undefined }, 12: { kind: 'summit' } });

  const actual = selectKeySamples(samples, [{ startDistanceM: 500, endDistanceM: 1500 }], 5);

  expect(actual.map(({ distanceM }) => distanceM)).toEqual([0, 1000, 5000, 12_000, 13_000]);
});

test('selects 12 distinct key samples from any count up to 200', () => {
  const sampleCounts = Array.from({ length: 189 }, (_value, index) => index + 12);

  const keyCounts = sampleCounts.map(
    count => new Set(selectKeySamples(buildSamples(count), [], 12)).size,
  );

  expect(new Set(keyCounts)).toEqual(new Set([12]));
});

test('coarse wind sections absorb a hairpin', () => {
  const sections = [
    buildWindSection(0, 1200, 'head'),
    buildWindSection(1200, 1400, 'tail'),
    buildWindSection(1400, 2000, 'head'),
    buildWindSection(2000, 4000, 'tail'),
  ];

  expect(coarsenWindSections(sections, 4000, 4)).toEqual([
    buildWindSection(0, 2000, 'head'),
    buildWindSection(2000, 4000, 'tail'),
  ]);
});

test('coarse wind sections leave out a stretch without a forecast', () => {
  const actual = coarsenWindSections([buildWindSection(0, 1100, 'tail')], 4000, 4);

  expect(actual).toEqual([buildWindSection(0, 1000, 'tail')]);
});
