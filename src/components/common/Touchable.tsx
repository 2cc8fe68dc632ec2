import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes } from '../../styles';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role, the minimum height, pressed and disabled looks. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        styles.target,
        props.disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 },
});
