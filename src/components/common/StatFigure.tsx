import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { NO_BREAK_SPACE, type QuantityPart } from '../../i18n/quantities';
import { Text } from './Text';

interface StatFigureProps extends ViewProps {
  label: string;
  /** Parts from the formatter, a text without a unit, or null when the value is unknown. */
  value: readonly QuantityPart[] | string | null;
  align?: 'left' | 'center';
}

/** Shares a wrapping `Row` with its siblings, so that large text never splits a figure. */
export function StatFigure({ label, value, align, style, ...props }: StatFigureProps) {
  return (
    <View accessible style={[styles.figure, style]} {...props}>
      <Text variant="figure" align={align}>
        <FigureValue value={value} />
      </Text>
      <Text variant="caption" color="textMuted" align={align}>
        {label}
      </Text>
    </View>
  );
}

function FigureValue({ value }: Pick<StatFigureProps, 'value'>) {
  const { t } = useTranslation();
  if (value === null) {
    return (
      <Text variant="bodyStrong" color="textMuted">
        {t('figures.unknown')}
      </Text>
    );
  }
  if (typeof value === 'string') {
    return value;
  }
  return value.map((part, index) => (
    <Fragment key={part.unit}>
      {part.value}
      <Text variant="secondaryStrong" color="textMuted">
        {`${NO_BREAK_SPACE}${part.unit}`}
        {index < value.length - 1 && ' '}
      </Text>
    </Fragment>
  ));
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, alignSelf: 'flex-start' },
});
