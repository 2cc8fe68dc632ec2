import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackPress } from '../../hooks/useBackPress';
import { createStyles, radii, spacing } from '../../styles';
import { IconButton, Row, ScreenFooter, SheetHandle, Text } from '../common';
import { calculateDefaultPanelHeight } from './panelHeight';

const LOWERED_INDEX = 0;
const DEFAULT_INDEX = 1;
const EXPANDED_INDEX = 2;
const HEADER_HEIGHT = 56;
const HEADER_ENTRY = FadeIn.duration(180);
/** Sideways drags stay with the profile. */
const DRAG_OFFSETS_Y: [number, number] = [-8, 8];

export interface RoutePanelHandle {
  lowerPanel(): void;
}

interface RoutePanelProps extends PropsWithChildren {
  /** Slides under the header when the panel expands. */
  heading: ReactNode;
  /** Follows the heading, and shows at every height. */
  notes: ReactNode;
  /** The header's title and accessory. */
  title: string;
  headerAccessory: ReactNode;
  footer: ReactNode;
  /** A hidden panel keeps its height and scroll position. */
  isHidden: boolean;
  /** Reports how much of the map is covered; an expanded panel reports its default height. */
  onHeightChange: (height: number) => void;
  ref: Ref<RoutePanelHandle>;
}

/** A panel over the map with three heights: its heading, the default, and the whole screen. */
export function RoutePanel({
  heading,
  notes,
  title,
  headerAccessory,
  footer,
  isHidden,
  onHeightChange,
  ref,
  children,
}: RoutePanelProps) {
  const { t } = useTranslation('route');
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const [index, setIndex] = useState(DEFAULT_INDEX);
  const [headingHeight, measureHeading] = useMeasuredHeight(HEADER_HEIGHT);
  const [summaryHeight, measureSummary] = useMeasuredHeight(HEADER_HEIGHT);
  const [footerHeight, measureFooter] = useMeasuredHeight(0);
  const isExpanded = index === EXPANDED_INDEX;

  const defaultHeight = calculateDefaultPanelHeight(windowHeight, summaryHeight - headingHeight);
  // Snap points must ascend, also when large text makes the summary tall.
  const loweredHeight = Math.min(summaryHeight + footerHeight, defaultHeight - 1);
  const snapPoints = useMemo(
    () => [loweredHeight, defaultHeight, '100%'],
    [loweredHeight, defaultHeight],
  );
  const coveredHeight = index === LOWERED_INDEX ? loweredHeight : defaultHeight;
  useEffect(() => onHeightChange(coveredHeight), [onHeightChange, coveredHeight]);

  useEffect(() => {
    if (!isExpanded) {
      scrollRef.current?.scrollTo({ y: 0, animated: false });
    }
  }, [isExpanded]);

  useImperativeHandle(ref, () => ({
    lowerPanel: () => sheetRef.current?.snapToIndex(LOWERED_INDEX),
  }));
  const showMap = () => sheetRef.current?.snapToIndex(DEFAULT_INDEX);
  useBackPress(isExpanded && !isHidden, showMap);

  return (
    // Without `collapsable`, hiding the panel reparents its native views and cancels their gestures.
    <View
      aria-hidden={isHidden}
      collapsable={false}
      style={[styles.overlay, isHidden && styles.hidden]}
    >
      <BottomSheet
        ref={sheetRef}
        index={DEFAULT_INDEX}
        snapPoints={snapPoints}
        topInset={insets.top + HEADER_HEIGHT - headingHeight}
        enableDynamicSizing={false}
        animateOnMount={false}
        activeOffsetY={DRAG_OFFSETS_Y}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        backgroundComponent={null}
        handleComponent={null}
        style={styles.sheet}
        onAnimate={(_fromIndex, toIndex) => setIndex(toIndex)}
        onChange={setIndex}
      >
        <BottomSheetScrollView
          ref={scrollRef}
          showsVerticalScrollIndicator={false}
          testID="route-panel"
        >
          <View style={styles.summary} onLayout={measureSummary}>
            <View aria-hidden={isExpanded} style={styles.heading} onLayout={measureHeading}>
              <Pressable
                role="button"
                aria-label={t('panel.expand')}
                hitSlop={{ bottom: spacing.xl }}
                onPress={() => sheetRef.current?.snapToIndex(Math.min(index + 1, EXPANDED_INDEX))}
                style={styles.handle}
                testID="panel-handle"
              >
                <SheetHandle />
              </Pressable>
              {heading}
            </View>
            {notes}
          </View>
          <View style={[styles.content, { paddingBottom: footerHeight + spacing.xl }]}>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
      {isExpanded && (
        <Animated.View entering={HEADER_ENTRY} style={[styles.header, { paddingTop: insets.top }]}>
          <Row gap="xs" style={styles.headerRow}>
            <IconButton
              icon="chevron-down"
              label={t('panel.showMap')}
              onPress={showMap}
              testID="show-map"
            />
            <Text
              role="heading"
              variant="routeTitle"
              numberOfLines={2}
              maxFontSizeMultiplier={1.3}
              style={styles.title}
            >
              {title}
            </Text>
            {headerAccessory}
          </Row>
        </Animated.View>
      )}
      <View style={styles.footer} onLayout={measureFooter}>
        <ScreenFooter>{footer}</ScreenFooter>
      </View>
    </View>
  );
}

/** Ignores the empty layout that a covered screen reports. */
function useMeasuredHeight(initialHeight: number) {
  const [height, setHeight] = useState(initialHeight);
  function measureHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  }
  return [height, measureHeight] as const;
}

const useStyles = createStyles(({ colors, shadow }) => ({
  overlay: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  hidden: { transform: [{ translateY: '100%' }] },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadow,
  },
  summary: { paddingHorizontal: spacing.screen },
  // Its touch target lies over the title, and clear of the score.
  handle: { zIndex: 1, alignSelf: 'center', width: '50%', marginBottom: -spacing.sm },
  heading: { paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingTop: spacing.xs, paddingHorizontal: spacing.screen },
  header: { position: 'absolute', top: 0, right: 0, left: 0, backgroundColor: colors.background },
  headerRow: { height: HEADER_HEIGHT, paddingLeft: spacing.xs, paddingRight: spacing.screen },
  title: { flex: 1, fontSize: 18, lineHeight: 21 },
  footer: { position: 'absolute', right: 0, bottom: 0, left: 0 },
}));
