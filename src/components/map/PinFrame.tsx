import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { createStyles, radii } from '../../styles';
import { Text } from '../common';

/** Room around the disc for the count and the selection halo. */
export const PIN_MARGIN = 7;

interface PinFrameProps extends PropsWithChildren {
  /** The number of items that share the pin; shown when above 1. */
  count: number;
  /** Marks the pin as selected. */
  haloColor?: string;
}

/** Decorative: the marker or chart around a pin names its items. */
export function PinFrame({ count, haloColor, children }: PinFrameProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.pin}>
      {haloColor ? <View style={[styles.halo, { backgroundColor: haloColor }]} /> : null}
      {children}
      {count > 1 && (
        <View style={styles.count}>
          <Text
            variant="captionStrong"
            color="background"
            allowFontScaling={false}
            style={styles.countText}
          >
            {count}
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
