import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { StyleProp, TextStyle } from 'react-native';

import { useThemeColor, type ThemeColor } from '../../styles';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  style?: StyleProp<TextStyle>;
}

/** Decorative: the control or text around an icon carries its meaning. */
export function Icon({ size = 24, color = 'text', ...props }: IconProps) {
  return <MaterialDesignIcons aria-hidden size={size} color={useThemeColor(color)} {...props} />;
}
