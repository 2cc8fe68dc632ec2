import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../styles';
import { useToastAnchor } from './useToastClearance';

/** The padding that keeps content at the bottom of the window clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom + spacing.xs, spacing.lg);
}

export function ScreenFooter({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const anchorToasts = useToastAnchor();
  return (
    <View onLayout={anchorToasts} style={[styles.footer, { paddingBottom }]} testID="screen-footer">
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
