import { View } from 'react-native';

import type { Hazard } from '../../lib/api.gen';
import { createStyles, radii, useTheme } from '../../styles';
import { Text } from '../common';
import { HazardIcon } from './HazardIcon';

/** Room around the disc for the count and the selection halo. */
export const PIN_MARGIN = 7;

interface HazardPinProps {
  /** The hazards that share the pin, the most severe first. */
  hazards: readonly Hazard[];
  size: number;
  selectedHazardId?: string;
}

/** Decorative: the marker or chart around a pin names its hazards. */
export function HazardPin({ hazards, size, selectedHazardId }: HazardPinProps) {
  const styles = useStyles();
  const { hazardColors } = useTheme();
  const selectedHazard = hazards.find(({ id }) => id === selectedHazardId);
  const { type, cause } = selectedHazard ?? hazards[0]!;
  return (
    <View aria-hidden style={styles.pin}>
      {selectedHazard && <View style={[styles.halo, { backgroundColor: hazardColors[type] }]} />}
      <HazardIcon type={type} cause={cause} size={size} hasRing />
      {hazards.length > 1 && (
        <View style={styles.count}>
          <Text
            variant="captionStrong"
            color="background"
            allowFontScaling={false}
            style={styles.countText}
          >
            {hazards.length}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pin: { padding: PIN_MARGIN },
  halo: { position: 'absolute', inset: 1, borderRadius: radii.pill, opacity: 0.35 },
  count: {
    position: 'absolute',
    top: 1,
    right: 1,
    minWidth: 14,
    alignItems: 'center',
    paddingHorizontal: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  countText: { fontSize: 10, lineHeight: 14 },
}));
