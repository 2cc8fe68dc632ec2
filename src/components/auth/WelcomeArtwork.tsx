import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import welcomeMap from '../../assets/welcomeMap.json';
import { useTheme } from '../../styles';
import { terrainColors } from '../../styles/terrainColors';
import { HazardIcon } from '../hazards/HazardIcon';

const { width: MAP_WIDTH, height: MAP_HEIGHT } = welcomeMap;
const PIN_SIZE = 32;
const FADE_HEIGHT = 96;

/** Positions are in the map's coordinates. */
const TRACK_START = { x: 92, y: 236 };
const PINS = [
  { type: 'weather', cause: 'wind', x: 198, y: 228 },
  { type: 'dangerous_road', cause: 'speed_limit', x: 316, y: 224 },
  { type: 'roadworks', cause: 'works', x: 162, y: 332 },
  { type: 'tunnel', cause: 'tunnel', x: 60, y: 304 },
] as const;

/** An imaginary mountain loop. It takes the free height, and crops the map around the track. */
export function WelcomeArtwork() {
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.map}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${MAP_WIDTH} ${MAP_HEIGHT}`}>
          <G fill="none" strokeLinecap="round" strokeLinejoin="round">
            <Terrain />
            <Track />
          </G>
        </Svg>
        {PINS.map(({ x, y, ...hazard }) => (
          <View
            key={hazard.type}
            style={[
              styles.pin,
              { left: `${(x / MAP_WIDTH) * 100}%`, top: `${(y / MAP_HEIGHT) * 100}%` },
            ]}
          >
            <HazardIcon {...hazard} size={PIN_SIZE} hasRing />
          </View>
        ))}
      </View>
      <BottomFade />
    </View>
  );
}

function Terrain() {
  const palette = terrainColors[useTheme().isDark ? 'dark' : 'light'];
  return (
    <>
      <Rect width={MAP_WIDTH} height={MAP_HEIGHT} fill={palette.land} />
      <G fillRule="evenodd">
        <Path d={welcomeMap.woods} fill={palette.woods} />
        <Path d={welcomeMap.highlands} fill={palette.highlands} />
        {welcomeMap.shadows.map((path, index) => (
          <Path key={index} d={path} fill={palette.shadow} />
        ))}
        {welcomeMap.highlights.map((path, index) => (
          <Path key={index} d={path} fill={palette.highlight} />
        ))}
      </G>
      <Path d={welcomeMap.contours} stroke={palette.contour} strokeWidth={0.5} />
      <Path d={welcomeMap.indexContours} stroke={palette.contour} strokeWidth={1} />
      <Path d={welcomeMap.streams} stroke={palette.water} strokeWidth={1} />
      <Path d={welcomeMap.rivers} stroke={palette.water} strokeWidth={2} />
      <Path d={welcomeMap.buildings} fill={palette.building} />
      <Path d={welcomeMap.lanes} stroke={palette.road} strokeWidth={1.3} />
      <Path d={welcomeMap.roads} stroke={palette.contour} strokeWidth={4.5} />
      <Path d={welcomeMap.roads} stroke={palette.road} strokeWidth={3} />
    </>
  );
}

function Track() {
  const { colors, hazardColors } = useTheme();
  return (
    <>
      <Path d={welcomeMap.track} stroke={colors.background} strokeWidth={7.5} />
      <Path d={welcomeMap.track} stroke={colors.track} strokeWidth={4} />
      {PINS.map(({ type }) => (
        <Path
          key={type}
          d={welcomeMap.stretches[type]}
          stroke={hazardColors[type]}
          strokeWidth={4.5}
        />
      ))}
      <Circle
        cx={TRACK_START.x}
        cy={TRACK_START.y}
        r={6}
        fill={colors.text}
        stroke={colors.background}
        strokeWidth={2.5}
      />
    </>
  );
}

function BottomFade() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height={FADE_HEIGHT} style={styles.fade}>
      <Defs>
        <LinearGradient id="welcomeFade" x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
          <Stop offset={0.3} stopColor={colors.background} stopOpacity={0.2} />
          <Stop offset={0.7} stopColor={colors.background} stopOpacity={0.8} />
          <Stop offset={1} stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#welcomeFade)" />
    </Svg>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, minHeight: 160, justifyContent: 'center', overflow: 'hidden' },
  map: { position: 'absolute', width: '100%', aspectRatio: MAP_WIDTH / MAP_HEIGHT },
  pin: { position: 'absolute', marginLeft: -PIN_SIZE / 2, marginTop: -PIN_SIZE / 2 },
  fade: { position: 'absolute', bottom: -1 },
});
