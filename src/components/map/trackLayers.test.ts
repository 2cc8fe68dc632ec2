import { buildAnalysis, buildHazard } from '../../../jest/routeBuilders';
import { partitionByStyle } from '../../geometry/stretches';
import { weatherClassColors } from '../../styles/layerColors';
import { classifySpeedLimit, listLayerStretches } from './trackLayers';

function listWeatherSections(overrides) {
  const stretches = listLayerStretches(buildAnalysis(overrides), 'weather');
  return partitionByStyle(10_000, stretches, []).map(({ endDistanceM, color }) => [
    endDistanceM,
    color,
  ]);
}

test.each([
  [null, 'unknown'],
  [30, 'calm'],
  [50, 'urban'],
  [70, 'moderate'],
  [80, 'fast'],
])('a limit of %p km/h is %s', (maxSpeedKmh, expected) => {
  expect(classifySpeedLimit(maxSpeedKmh)).toBe(expected);
});

test('each weather sample colours the track halfway to its neighbours', () => {
  const samples = [
    { distanceM: 0, values: { precipMm: 0, windKmh: 10 } },
    { distanceM: 4000, values: { precipMm: 0.5, windKmh: 10 } },
    { distanceM: 8000, values: { precipMm: 0, windKmh: 30 } },
    { distanceM: 10_000 },
  ];

  expect(listWeatherSections({ weather: { details: { samples } } })).toEqual([
    [2000, weatherClassColors.dry],
    [6000, weatherClassColors.wet],
    [9000, weatherClassColors.breezy],
    [10_000, weatherClassColors.unknown],
  ]);
});

test('without samples the weather is unknown outside its hazards', () => {
  expect(listWeatherSections({ hazards: [buildHazard({ type: 'weather' })] })).toEqual([
    [2000, weatherClassColors.unknown],
    [2400, weatherClassColors.adverse],
    [10_000, weatherClassColors.unknown],
  ]);
});
