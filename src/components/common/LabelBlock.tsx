import { StyleSheet, View } from 'react-native';

import type { ThemeColor } from '../../styles';
import { Text, type TextVariant } from './Text';

interface LabelBlockProps {
  title?: string;
  description?: string;
  titleVariant?: TextVariant;
  titleColor?: ThemeColor;
}

/** A title over a muted description. Fills the free width of a row. */
export function LabelBlock({
  title,
  description,
  titleVariant = 'bodyStrong',
  titleColor,
}: LabelBlockProps) {
  return (
    <View style={styles.block}>
      {title ? (
        <Text variant={titleVariant} color={titleColor}>
          {title}
        </Text>
      ) : null}
      {description ? (
        <Text variant="secondary" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flexGrow: 1, flexShrink: 1 },
});
