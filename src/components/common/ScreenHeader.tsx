import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { BackButton, type BackButtonProps } from './BackButton';
import { Row } from './Row';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title?: string;
  titleVariant?: 'largeTitle' | 'title' | 'routeTitle';
  backKind?: BackButtonProps['kind'] | 'none';
  headerAccessory?: ReactNode;
}

export function ScreenHeader({
  title,
  titleVariant = 'title',
  backKind = 'back',
  headerAccessory,
}: ScreenHeaderProps) {
  return (
    <Row gap="xs" style={styles.header}>
      {backKind !== 'none' && <BackButton kind={backKind} style={styles.backButton} />}
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant={titleVariant} numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {title}
          </Text>
        ) : null}
      </View>
      {headerAccessory}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: spacing.screen },
  // Aligns the arrow, rather than its touch target, with the screen's margin.
  backButton: { marginLeft: -spacing.md },
  title: { flex: 1, paddingVertical: spacing.xs },
});
