import { render, screen } from '@testing-library/react-native';

import { buildWeatherSample, buildWeatherValues } from '../../../jest/weatherBuilders';
import { RelativeWindArrow } from './WindArrow';

test.each([
  [0, '180deg'],
  [180, '0deg'],
])('a north wind at the heading %d rotates the arrow by %s', (headingDeg, expected) => {
  render(<RelativeWindArrow sample={buildWeatherSample({ headingDeg })} />);

  expect(screen.getByTestId('wind-arrow')).toHaveStyle({ transform: [{ rotate: expected }] });
});

test('draws no arrow for an unknown direction', () => {
  const values = buildWeatherValues({ windFromDeg: null });

  render(<RelativeWindArrow sample={buildWeatherSample({ values })} />);

  expect(screen.queryByTestId('wind-arrow')).toBeNull();
});
