import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';

import { Text, Touchable, useToastAnchor } from '../components/common';
import { createStyles, spacing, useTheme } from '../styles';

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const paddingBottom = Math.max(insets.bottom, spacing.sm);
  const anchorToasts = useToastAnchor();

  function handleLayout(event: LayoutChangeEvent) {
    reportHeight?.(event.nativeEvent.layout.height);
    anchorToasts(event);
  }

  return (
    <View role="tablist" onLayout={handleLayout} style={[styles.bar, { paddingBottom }]}>
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? colors.link : colors.textMuted;

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={options?.title}
            aria-selected={isSelected}
            onPress={selectTab}
            style={styles.tab}
            testID={options?.tabBarButtonTestID}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              {options?.tabBarIcon?.({ focused: isSelected, color, size: 24 })}
            </View>
            <Text
              variant="captionStrong"
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {options?.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.selectedIndicator },
}));
