import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { DerivedValue } from 'react-native-reanimated';

export interface Coordinate {
  lat: number;
  lon: number;
}

export interface MapBounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapPolyline {
  id: string;
  /** Keep the array's identity between renders: a new array is converted and sent again. */
  coordinates: readonly Coordinate[];
  color: string;
  width: number;
  /** Colour of an outline around the line. */
  casingColor?: string;
  isDashed?: boolean;
  /** Non-negative integer; higher is drawn on top. Defaults to 0. */
  zIndex?: number;
  /** A press on this line calls `onPress` instead of the map's. */
  onPress?: () => void;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Drawn as a bitmap on a phone: fixed size, no animation, any shadow inside its own box. */
  content: ReactElement;
  /** Must change whenever `content` looks different, colour scheme aside. */
  contentKey: string;
  /** The point of `content` that sits on `coordinate`, in fractions. Defaults to the centre. */
  anchor?: { x: number; y: number };
  /** Non-negative integer; higher is drawn on top. Defaults to 0. */
  zIndex?: number;
  accessibilityLabel?: string;
  testID?: string;
  /** Without it, a press on the marker is a press on the map. */
  onPress?: () => void;
}

export interface MapMovingMarker extends Pick<MapMarker, 'content' | 'contentKey' | 'testID'> {
  /** A shared or derived value; null hides the marker. Changing it causes no React render. */
  position: DerivedValue<Coordinate | null> | DerivedValue<Coordinate>;
  /** When set, the camera stays centred on the marker at this zoom. */
  followZoom?: number;
}

/** Zoom is on Google's scale: the world is 256 × 2^zoom points wide. */
export type MapCamera = (
  { bounds: MapBounds; padding: number } | { center: Coordinate; zoom: number }
) & {
  /** Change it to return to an otherwise equal camera after the user has moved the map. */
  revision?: number;
};

/** The area inside the insets. */
export interface MapViewport {
  bounds: MapBounds;
  center: Coordinate;
  zoom: number;
}

export type MapBase = 'standard' | 'satellite' | 'blank';

export interface MapViewProps {
  /** Compared by value. The map animates to it when it changes; the user may then move away. */
  camera: MapCamera;
  polylines?: readonly MapPolyline[];
  markers?: readonly MapMarker[];
  movingMarker?: MapMovingMarker;
  /**
   * Edges that floating cards cover. The camera and the provider's logo stay inside them. A change
   * applies `camera` again unless the user has moved the map.
   */
  insets?: Partial<MapInsets>;
  /** Defaults to `standard`. */
  base?: MapBase;
  isDark?: boolean;
  /** Defaults to true. When false, touches go to the views behind the map. */
  isInteractive?: boolean;
  onPress?: (coordinate: Coordinate) => void;
  /** Called for the initial camera and after each movement, except while following a marker. */
  onCameraSettle?: (viewport: MapViewport, details: { isGesture: boolean }) => void;
  accessibilityLabel?: string;
  /** The map has no size of its own. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** How much wider a casing is than its line, in points. */
export const CASING_EXTRA_WIDTH = 3;

export const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

/** Above every other marker. */
export const MOVING_MARKER_Z_INDEX = 100_000;
