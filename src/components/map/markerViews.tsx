import { View } from 'react-native';

import { createStyles, radii } from '../../styles';
import { Icon } from '../common';

export const CURSOR_DOT_SIZE = 16;

/** The selected position, on the map and on the profile. */
export function CursorDot() {
  const styles = useStyles();
  return <View style={[styles.disc, styles.cursor]} />;
}

interface TrackEndDotProps {
  icon: 'play' | 'flag-checkered';
  /** Adds the padding that clears a pin whose centre is at an edge of this view. */
  isBesidePin?: boolean;
}

export function TrackEndDot({ icon, isBesidePin }: TrackEndDotProps) {
  const styles = useStyles();
  return (
    <View style={isBesidePin && styles.pinClearance}>
      <View style={[styles.disc, styles.trackEnd]}>
        <Icon name={icon} size={12} color="onFill" />
      </View>
    </View>
  );
}

export function RiderDot() {
  const styles = useStyles();
  return (
    <View style={styles.haloBox}>
      <View style={[styles.halo, styles.riderFill]} />
      <View style={[styles.disc, styles.rider, styles.riderFill]}>
        <Icon name="bike" size={20} color="onPrimary" />
      </View>
    </View>
  );
}

export function LocationDot() {
  const styles = useStyles();
  return (
    <View style={styles.haloBox}>
      <View style={[styles.halo, styles.locationFill]} />
      <View style={[styles.disc, styles.location, styles.locationFill]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, hazardColors }) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.onFill,
  },
  haloBox: { padding: 9 },
  halo: { position: 'absolute', inset: 0, borderRadius: radii.pill, opacity: 0.25 },
  cursor: {
    width: CURSOR_DOT_SIZE,
    height: CURSOR_DOT_SIZE,
    borderWidth: 3,
    borderColor: colors.text,
    backgroundColor: colors.background,
  },
  trackEnd: { width: 20, height: 20, backgroundColor: colors.brandSurface },
  pinClearance: { padding: 13 },
  rider: { width: 34, height: 34 },
  riderFill: { backgroundColor: colors.primary },
  location: { width: 20, height: 20, borderWidth: 3 },
  locationFill: { backgroundColor: hazardColors.weather },
}));
