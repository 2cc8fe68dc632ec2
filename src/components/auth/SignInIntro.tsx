import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Text } from '../common';

export function SignInIntro({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="largeTitle">
        {title}
      </Text>
      <Text color="textMuted">{children}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.sm, marginBottom: spacing.md },
});
