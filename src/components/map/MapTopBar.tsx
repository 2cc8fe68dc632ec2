import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles';

interface MapTopBarProps extends PropsWithChildren {
  leading: ReactNode;
  trailing?: ReactNode;
}

/** Floats controls under the status bar. Touches between them reach the map. */
export function MapTopBar({ leading, trailing, children }: MapTopBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.bar, { top: insets.top + spacing.sm }]}>
      {leading}
      <View style={styles.content}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    right: spacing.screen,
    left: spacing.screen,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  content: { flex: 1, pointerEvents: 'box-none' },
});
