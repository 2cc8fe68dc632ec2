import { useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, View } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, setToastHeight, useToastStore, type Toast } from '../../stores/toast';
import { createStyles, darkTheme, radii, sizes, spacing, ThemeContext } from '../../styles';
import { Button } from './Button';
import { IconText } from './IconText';

const SHORT_DURATION_MS = 3_500;
const LONG_DURATION_MS = 7_000;
const FADE_DURATION_MS = 180;

const TONE_ICONS = {
  success: { icon: 'check-circle', iconColor: 'primary' },
  info: { icon: 'information', iconColor: 'textMuted' },
  error: { icon: 'alert-circle', iconColor: 'danger' },
} as const;

/** Shows toasts at the bottom, above the keyboard and whatever `useToastClearance` reserves. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const needsAttention = toast.action || toast.tone === 'error';
      const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  // The view stays mounted without a toast, because it ignores a keyboard that opened before it.
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.host, { paddingTop: insets.top }]}>
      {/* Dark in both themes, to stand out from the screen. */}
      <ThemeContext value={darkTheme}>{toast && <ToastCard {...toast} />}</ThemeContext>
      <ClearanceSpacer />
    </KeyboardAvoidingView>
  );
}

function ClearanceSpacer() {
  const insets = useSafeAreaInsets();
  const height = useToastStore(({ clearances }) =>
    Math.max(spacing.sm, insets.bottom, ...clearances.map(clearance => clearance.height)),
  );
  return <View style={[useStyles().spacer, { height }]} testID="toast-clearance" />;
}

function ToastCard({ message, tone = 'success', action }: Toast) {
  const styles = useStyles();
  return (
    <Animated.View
      entering={FadeInDown.duration(FADE_DURATION_MS)}
      exiting={FadeOut.duration(FADE_DURATION_MS)}
      onLayout={({ nativeEvent }) => setToastHeight(nativeEvent.layout.height)}
      style={styles.toast}
      testID="toast"
    >
      <Pressable accessible={false} onPress={hideToast} style={styles.message}>
        <IconText role="alert" variant="body" color="text" {...TONE_ICONS[tone]}>
          {message}
        </IconText>
      </Pressable>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          testID="toast-action"
        />
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  host: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  // Shrinks when the keyboard raises a sheet, so that the toast stays in the window.
  spacer: { flexShrink: 1, pointerEvents: 'none' },
  toast: {
    marginHorizontal: spacing.screen,
    marginBottom: spacing.sm,
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.border,
    boxShadow: shadow,
  },
  message: { flex: 1, paddingVertical: spacing.md },
}));
