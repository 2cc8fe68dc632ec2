import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../styles';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  canWrap?: boolean;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'md', canWrap = false, style, ...props }: RowProps) {
  return (
    <View
      style={[styles.row, canWrap && styles.wrapping, { gap: spacing[gap] }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
