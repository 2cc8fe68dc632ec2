import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  View,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../../styles';
import { ScreenFooter, useBottomPadding } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const TAB_HEADER: ScreenHeaderProps = { titleVariant: 'largeTitle', backKind: 'none' };

interface ScreenProps extends PropsWithChildren<ScreenHeaderProps> {
  /**
   * `scroll` pads and scrolls the children. `fixed` gives them the area under the header, for a
   * list. `fullBleed` has no header and starts behind the status bar, for a map.
   */
  layout?: 'scroll' | 'fixed' | 'fullBleed';
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  contentStyle?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Screen({
  layout = 'scroll',
  footer,
  refreshControl,
  contentStyle,
  testID,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasHeader = !isTab || headerProps.title !== undefined;
  const paddingBottom = isTab || footer ? spacing.lg : bottomPadding;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // A full-bleed screen has fields only in sheets, and a map behind one must keep its size.
      enabled={layout !== 'fullBleed'}
      // The keyboard covers the home indicator, so the padding for it is not needed then.
      keyboardVerticalOffset={isTab ? 0 : spacing.md - bottomPadding}
      style={styles.screen}
      testID={testID}
    >
      {layout !== 'fullBleed' && (
        <View style={{ paddingTop: insets.top }}>
          {hasHeader && <ScreenHeader {...(isTab && TAB_HEADER)} {...headerProps} />}
        </View>
      )}
      {layout === 'scroll' ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[styles.scrollContent, { paddingBottom }, contentStyle]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fixedContent, contentStyle]}>{children}</View>
      )}
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.screen,
  },
  fixedContent: { flex: 1 },
}));
