import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  memo,
  useEffect,
  useEffectEvent,
  useId,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, radii, spacing, useTheme } from '../../styles';
import { useBottomPadding } from './ScreenFooter';
import { useIsTopmostSheet } from './SheetHost';
import { Text } from './Text';
import { useSheetToastClearance } from './useToastClearance';

const SLIDE_ANIMATION = { duration: 250, easing: Easing.out(Easing.cubic) };
const HANDLE_HEIGHT = 24;
const LIGHT_BACKDROP_OPACITY = 0.4;
/** Any less dims a dark map to the sheet's own colour. */
const DARK_BACKDROP_OPACITY = 0.65;

/** Null outside a sheet. */
export const SheetContext = createContext<{ hasOpened: boolean } | null>(null);

export interface SheetProps {
  isOpen: boolean;
  /** Called for the backdrop, a downward drag and Android's back button. */
  onClose: () => void;
  title?: string;
  /** Pass `routeTitle` for a name that a rider wrote. */
  titleVariant?: 'title' | 'routeTitle';
  description?: string;
  /** Pass false when `onClose` may leave the sheet open. */
  canDragToClose?: boolean;
  testID?: string;
}

/**
 * A modal sheet as tall as its content. The children render in `SheetHost`, outside the screen's
 * contexts, and mount afresh at each opening. It is hidden while another screen covers its own.
 */
export function Sheet({ isOpen, ...props }: PropsWithChildren<SheetProps>) {
  const isVisible = useIsFocused() && isOpen;
  const [isMounted, setIsMounted] = useState(false);
  const portalKey = useId();

  useEffect(() => {
    if (isVisible) {
      setIsMounted(true);
    } else if (isMounted) {
      const timer = setTimeout(() => setIsMounted(false), SLIDE_ANIMATION.duration);
      return () => clearTimeout(timer);
    }
  }, [isVisible, isMounted]);

  // A keyboard left open by the screen would cover the sheet, and the reverse.
  useEffect(() => {
    if (isVisible) {
      Keyboard.dismiss();
      return () => Keyboard.dismiss();
    }
  }, [isVisible]);

  return isMounted ? (
    <Portal>
      <SheetOverlay key={portalKey} isOpen={isVisible} {...props} />
    </Portal>
  ) : null;
}

function SheetOverlay({
  onClose,
  canDragToClose = true,
  ...contentProps
}: PropsWithChildren<SheetProps>) {
  const { isOpen } = contentProps;
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [sheetState, setSheetState] = useState({ hasOpened: false });
  const openOpacity = useTheme().isDark ? DARK_BACKDROP_OPACITY : LIGHT_BACKDROP_OPACITY;
  const backdropOpacity = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: backdropOpacity.get() }));
  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  const isTopmost = useIsTopmostSheet(isOpen);
  const [contentHeight, setContentHeight] = useState(0);
  useSheetToastClearance(isOpen ? HANDLE_HEIGHT + contentHeight : 0);

  useEffect(() => {
    backdropOpacity.set(withTiming(isOpen ? openOpacity : 0, SLIDE_ANIMATION));
  }, [isOpen, openOpacity, backdropOpacity]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return;
    }
    sheetRef.current?.snapToIndex(0);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOpen]);

  return (
    <View
      aria-hidden={!isTopmost}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closingOverlay]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('actions.close')}
          onPress={onClose}
          style={styles.backdrop}
          testID="sheet-backdrop"
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animationConfigs={SLIDE_ANIMATION}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enablePanDownToClose={canDragToClose}
        keyboardBlurBehavior="restore"
        topInset={insets.top + spacing.xl}
        onChange={() => setSheetState({ hasOpened: true })}
        onClose={() => isOpen && onClose()}
      >
        <SheetContext value={sheetState}>
          <RetainedSheetContent {...contentProps} onHeightChange={setContentHeight} />
        </SheetContext>
      </BottomSheet>
    </View>
  );
}

interface SheetContentProps extends PropsWithChildren<Omit<SheetProps, 'onClose'>> {
  onHeightChange: (height: number) => void;
}

function SheetContent({
  title,
  titleVariant = 'title',
  description,
  testID,
  onHeightChange,
  children,
}: SheetContentProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View
        role="dialog"
        aria-label={title}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={[styles.content, { paddingBottom }]}
        testID={testID}
      >
        {title ? (
          <View style={styles.heading}>
            <Text role="heading" variant={titleVariant}>
              {title}
            </Text>
            {description ? (
              <Text variant="secondary" color="textMuted">
                {description}
              </Text>
            ) : null}
          </View>
        ) : null}
        {children}
      </View>
    </BottomSheetScrollView>
  );
}

/** Keeps its last content while closing, when the caller has usually cleared its state. */
const RetainedSheetContent = memo(SheetContent, (_previousProps, nextProps) => !nextProps.isOpen);

// The library's own background and handle are announced in English.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

export function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: { position: 'absolute', inset: 0, overflow: 'hidden' },
  closingOverlay: { pointerEvents: 'box-only' },
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
  },
  handle: { height: HANDLE_HEIGHT, alignItems: 'center', paddingTop: spacing.sm },
  handleIndicator: {
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  heading: { gap: 2 },
}));
