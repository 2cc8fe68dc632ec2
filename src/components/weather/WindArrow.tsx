import { View } from 'react-native';

import type { WeatherSample } from '../../lib/api.gen';
import type { ThemeColor } from '../../styles';
import { windRelationColors } from '../../styles/weatherColors';
import { Icon } from '../common';

const HALF_TURN_DEG = 180;

interface WindArrowProps {
  windFromDeg: number;
  /** The bearing that is up on the screen; north by default. */
  upDeg?: number;
  size?: number;
  color?: ThemeColor;
}

/** Points where the wind blows to. */
export function WindArrow({ windFromDeg, upDeg = 0, size = 14, color }: WindArrowProps) {
  const rotate = `${windFromDeg + HALF_TURN_DEG - upDeg}deg`;
  return (
    <View style={{ transform: [{ rotate }] }} testID="wind-arrow">
      <Icon name="navigation" size={size} color={color} />
    </View>
  );
}

/** The wind as the rider meets it: a headwind points down. Renders nothing without a direction. */
export function RelativeWindArrow({ sample }: { sample: WeatherSample }) {
  const { values, headingDeg, windRelation } = sample;
  if (!values || values.windFromDeg === null) {
    return null;
  }
  return (
    <WindArrow
      windFromDeg={values.windFromDeg}
      upDeg={headingDeg}
      color={windRelation && windRelationColors[windRelation]}
    />
  );
}
