import { StyleSheet, Switch, View } from 'react-native';

import { useTheme } from '../../styles';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'description' | 'icon' | 'testID'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, because a switch alone is below the minimum touch target. */
export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            thumbColor={colors.onFill}
            trackColor={{ false: colors.unchecked, true: colors.track }}
            ios_backgroundColor={colors.unchecked}
          />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  indicator: { pointerEvents: 'none' },
});
