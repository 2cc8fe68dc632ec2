import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Card, type CardProps } from './Card';
import { Divider } from './Divider';
import { Icon, type IconName } from './Icon';
import { LabelBlock } from './LabelBlock';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  title: string;
  description?: string;
  icon?: IconName;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  description,
  icon,
  value,
  accessory,
  isDestructive = false,
  ...props
}: ListRowProps) {
  const chevron = props.onPress && <Icon name="chevron-right" color="textMuted" />;
  const stateColor = props.disabled ? 'textMuted' : isDestructive && 'danger';
  const content = (
    <Row style={styles.row} testID={props.onPress ? undefined : props.testID}>
      {icon && <Icon name={icon} size={22} color={stateColor || 'link'} />}
      <View style={styles.label}>
        <Row>
          <Text color={stateColor || 'text'} style={styles.label}>
            {title}
          </Text>
          {value ? (
            <Text variant="secondary" color="textMuted" align="right" style={styles.value}>
              {value}
            </Text>
          ) : null}
        </Row>
        <LabelBlock description={description} />
      </View>
      {accessory === undefined ? chevron : accessory}
    </Row>
  );
  return props.onPress ? (
    <Touchable style={styles.target} {...props}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

/** A card of rows with a divider between each two. */
export function ListGroup({ children, style, ...props }: CardProps) {
  return (
    <Card hasPadding={false} style={[styles.group, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  // A disabled row is muted, not faded, so that the reason in its description stays legible.
  target: { opacity: 1 },
  row: { minHeight: 48, paddingVertical: 10 },
  label: { flex: 1 },
  value: { maxWidth: '60%' },
  group: { paddingHorizontal: spacing.lg },
});
