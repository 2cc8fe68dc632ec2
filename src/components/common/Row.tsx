import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing } from '../../styles';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  canWrap?: boolean;
  /** Between wrapped lines. Defaults to `gap`. */
  rowGap?: number;
}

/** Lays its children out horizontally, centred on the cross axis. */
export function Row({ gap = 'md', canWrap = false, rowGap, style, ...props }: RowProps) {
  const gaps = { columnGap: spacing[gap], rowGap: rowGap ?? spacing[gap] };
  return <View style={[styles.row, canWrap && styles.wrapping, gaps, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
