import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '../../styles';
import { Text } from '../common';

export interface LegendItem {
  label: string;
  color: string;
}

interface LegendProps extends ViewProps {
  items: readonly LegendItem[];
}

export function Legend({ items, style, ...props }: LegendProps) {
  return (
    <View style={[styles.legend, style]} {...props}>
      {items.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <Text variant="caption" color="textMuted">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 5 },
  swatch: { width: 9, height: 9, borderRadius: radii.pill },
});
