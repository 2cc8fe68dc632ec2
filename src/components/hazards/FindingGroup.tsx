import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Divider, Text } from '../common';

const COLLAPSED_ROW_COUNT = 5;

interface FindingGroupProps {
  title?: string;
  /** Each with a key. */
  rows: readonly ReactElement[];
  isCollapsible?: boolean;
  testID?: string;
}

/** Rows with dividers. A long group shows its first rows until the rider asks for the rest. */
export function FindingGroup({ title, rows, isCollapsible = true, testID }: FindingGroupProps) {
  const { t } = useTranslation('route');
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as tall as one row, so it never replaces only one.
  const isCollapsed = isCollapsible && !isExpanded && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <View testID={testID}>
      {title ? (
        <Text role="heading" variant="secondaryStrong" color="textMuted">
          {title} · {rows.length}
        </Text>
      ) : null}
      {(isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
      {isCollapsed && (
        <Button
          variant="link"
          icon="chevron-down"
          label={t('hazards.showMore', { count: rows.length - COLLAPSED_ROW_COUNT })}
          onPress={() => setIsExpanded(true)}
          style={styles.button}
          testID="show-more-findings"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
