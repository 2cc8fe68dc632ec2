import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { typography, useThemeColor, type ThemeColor } from '../../styles';

export const MAX_FONT_SCALE = 2;

export type TextVariant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ThemeColor;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const textColor = useThemeColor(color);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles[variant], { color: textColor, textAlign: align }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create(typography);
