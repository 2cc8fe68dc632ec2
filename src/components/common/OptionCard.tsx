import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles';
import { Card, type CardProps } from './Card';
import { Icon, type IconName } from './Icon';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';

interface OptionCardProps extends Omit<CardProps, 'children'> {
  title: string;
  description?: string;
  isSelected: boolean;
  onPress: () => void;
  /** With an icon the card is a tile that shares a row with its siblings. */
  icon?: IconName;
  /** Shown at the end, such as a price. The radio mark then moves to the start. */
  accessory?: ReactNode;
}

export function OptionCard({
  title,
  description,
  icon,
  accessory,
  style,
  ...props
}: OptionCardProps) {
  const { isSelected } = props;
  const iconColor = isSelected ? 'link' : 'textMuted';
  const label = <LabelBlock title={title} description={description} />;
  const radioMark = (
    <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={iconColor} />
  );
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, icon && styles.tile, style]}
      {...props}
    >
      {icon ? (
        <>
          <Icon name={icon} size={30} color={iconColor} />
          {label}
        </>
      ) : (
        <Row>
          {accessory ? radioMark : null}
          {label}
          {accessory || radioMark}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 14 },
  tile: { flex: 1, alignSelf: 'stretch', gap: spacing.sm },
});
