import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, radii, spacing } from '../../styles';
import { SheetHandle, useBottomPadding, useToastAnchor } from '../common';

const MAX_HEIGHT = 550;
/** Leaves room for the map's controls. */
const MIN_MAP_HEIGHT = 170;
const ENTRY_OFFSET = 48;
const CLOSING_DRAG_DISTANCE = 56;

interface MapPanelProps extends PropsWithChildren {
  /** Stays above the children, which scroll. */
  header?: ReactNode;
  footer?: ReactNode;
  /** Reports how much of the map the panel covers. */
  onHeightChange: (height: number) => void;
  /** Adds a handle. A downward drag on it or on the header closes the panel. */
  onClose?: () => void;
  testID?: string;
}

/** A card over the bottom of a map, as tall as its content. The map stays usable. */
export function MapPanel({
  header,
  footer,
  onHeightChange,
  onClose,
  testID,
  children,
}: MapPanelProps) {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  const freeHeight = useWindowDimensions().height - useSafeAreaInsets().top - MIN_MAP_HEIGHT;
  const maxHeight = Math.min(freeHeight, MAX_HEIGHT);
  const offsetY = useSharedValue(ENTRY_OFFSET);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0)), [offsetY]);
  const anchorToasts = useToastAnchor();
  const [isOverflowing, setIsOverflowing] = useState(false);

  function handleLayout(event: LayoutChangeEvent) {
    const { height } = event.nativeEvent.layout;
    // A covered screen reports an empty layout.
    if (height > 0) {
      onHeightChange(height);
      anchorToasts(event);
      // Layout rounds heights to whole pixels.
      setIsOverflowing(height > maxHeight - 1);
    }
  }

  const dragGesture = Gesture.Pan()
    .withTestId('panel-drag')
    .enabled(onClose !== undefined)
    .activeOffsetY(spacing.md)
    .onUpdate(({ translationY }) => offsetY.set(Math.max(translationY, 0)))
    .onEnd(({ translationY }) => {
      if (onClose && translationY > CLOSING_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        offsetY.set(withTiming(0));
      }
    });

  return (
    <Animated.View
      style={[styles.panel, { maxHeight }, slideStyle]}
      onLayout={handleLayout}
      testID={testID}
    >
      <GestureDetector gesture={dragGesture}>
        <View
          collapsable={false}
          style={[styles.section, !onClose && (header ? styles.plainHeader : styles.emptyHeader)]}
        >
          {onClose && <SheetHandle />}
          {header}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        style={styles.scrollView}
        contentContainerStyle={[styles.section, styles.content, !footer && { paddingBottom }]}
      >
        {children}
      </ScrollView>
      {footer ? (
        <View style={[styles.section, { paddingBottom }]}>
          <View style={[styles.footerGap, isOverflowing && styles.divider]} />
          {footer}
        </View>
      ) : null}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  panel: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadow,
  },
  section: { paddingHorizontal: spacing.screen },
  plainHeader: { paddingTop: spacing.lg },
  emptyHeader: { paddingTop: spacing.xs },
  scrollView: { marginTop: spacing.sm },
  content: { gap: spacing.md, paddingVertical: spacing.xs },
  // Its height includes the divider, which therefore never changes the panel's height.
  footerGap: { height: spacing.sm, marginHorizontal: -spacing.screen },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
}));
