import { NavigationContext } from '@react-navigation/native';
import { Fragment, useContext } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { StateDrawing } from './StateDrawing';
import { Text } from './Text';
import { ToastAvoidanceView } from './ToastAvoidanceView';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: IconName;
  action?: ButtonProps;
  testID?: string;
}

/** Centres itself in the free height of its parent. */
export function EmptyState({ title, message, icon = 'bike', action, testID }: EmptyStateProps) {
  // The crash screen is outside the navigator, whose focus ToastAvoidanceView needs.
  const ActionContainer = useContext(NavigationContext) ? ToastAvoidanceView : Fragment;
  return (
    <View style={styles.state} testID={testID}>
      <StateDrawing icon={icon} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" align="center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <ActionContainer>
          <Button style={styles.action} {...action} />
        </ActionContainer>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.lg,
  },
  texts: { maxWidth: 300, gap: spacing.sm },
  action: { minWidth: 156, maxWidth: '100%', paddingHorizontal: spacing.xl },
});
