import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../styles';
import { Row, Text } from '../common';

/** A card's status line while work is running. */
export function ProgressCaption({ text }: { text: string }) {
  return (
    <Row gap="xs">
      <ActivityIndicator aria-hidden color={useTheme().colors.link} style={styles.spinner} />
      <Text variant="captionStrong" color="link" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  // iOS ignores a numeric `size`.
  spinner: { transform: [{ scale: 0.7 }] },
  text: { flexShrink: 1 },
});
