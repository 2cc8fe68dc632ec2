import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, radii, spacing } from '../../styles';
import { LabelBlock, Row, Text, Touchable } from '../common';

const ICON_SIZE = 36;

interface FindingRowProps {
  icon: ReactNode;
  title: string;
  description: string;
  advice?: string;
  accessory?: ReactNode;
  isSelected?: boolean;
  onPress?: () => void;
  testID?: string;
}

/** The layout that hazards, notices and changes share. */
export function FindingRow({
  icon,
  title,
  description,
  advice,
  accessory,
  isSelected = false,
  onPress,
  testID,
}: FindingRowProps) {
  const styles = useStyles();
  const containerProps = {
    style: [styles.row, isSelected && styles.selected],
    testID,
    children: (
      <>
        <Row>
          {icon}
          <LabelBlock title={title} description={description} />
          {accessory}
        </Row>
        {advice ? (
          <Text variant="secondary" style={styles.advice}>
            {advice}
          </Text>
        ) : null}
      </>
    ),
  };
  return onPress ? (
    <Touchable aria-selected={isSelected} onPress={onPress} {...containerProps} />
  ) : (
    <View accessible {...containerProps} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    gap: spacing.xs,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 10,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: colors.selectedSurface },
  advice: { marginLeft: ICON_SIZE + spacing.md },
}));
