import { Children, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from './Row';

/** Shares the width between buttons, and stacks them when their labels do not fit side by side. */
export function ButtonRow({ children }: PropsWithChildren) {
  return (
    <Row gap="sm" canWrap>
      {Children.map(children, button => button && <View style={styles.cell}>{button}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexShrink: 1 },
});
