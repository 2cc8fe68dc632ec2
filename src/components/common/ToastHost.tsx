import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type Toast } from '../../stores/toast';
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

/** Shows toasts at the top, where no keyboard, sheet or footer covers them. */
export function ToastHost() {
  const toast = useToastStore(state => state.toast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      const needsAttention = toast.action || toast.tone === 'error';
      const timer = setTimeout(hideToast, needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  // Dark in both themes, to stand out from the screen.
  return <ThemeContext value={darkTheme}>{toast && <ToastCard {...toast} />}</ThemeContext>;
}

function ToastCard({ message, tone = 'success', action }: Toast) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Animated.View
      entering={FadeInUp.duration(FADE_DURATION_MS)}
      exiting={FadeOutUp.duration(FADE_DURATION_MS)}
      pointerEvents="box-none"
      style={[styles.toast, { top: insets.top + spacing.xs }]}
      testID="toast"
    >
      <View pointerEvents="none" style={styles.message}>
        <IconText role="alert" variant="body" color="text" {...TONE_ICONS[tone]}>
          {message}
        </IconText>
      </View>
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
  toast: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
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
