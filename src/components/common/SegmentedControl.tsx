import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, radii, spacing } from '../../styles';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
  /** Each segment gets `${testID}-${value}`. */
  testID?: string;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  style,
  testID,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]} testID={testID}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.target}
            testID={testID && `${testID}-${option.value}`}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="secondaryStrong"
                color={isSelected ? 'background' : 'textMuted'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  target: { flexGrow: 1, flexShrink: 1, padding: spacing.xs },
  segment: {
    flexGrow: 1,
    minWidth: 56,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedSegment: { backgroundColor: colors.text },
}));
