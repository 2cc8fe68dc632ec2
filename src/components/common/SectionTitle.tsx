import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { Row } from './Row';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  accessory?: ReactNode;
}

export function SectionTitle({ title, accessory }: SectionTitleProps) {
  return (
    <Row style={styles.row}>
      <Text role="heading" variant="heading" style={styles.title}>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  title: { flex: 1 },
});
