import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing, typography, type ThemeColor } from '../../styles';
import { Icon, type IconName } from './Icon';
import { MAX_FONT_SCALE, Text, type TextProps } from './Text';

interface IconTextProps extends Omit<TextProps, 'style'> {
  icon: IconName;
  /** Defaults to the text's colour. */
  iconColor?: ThemeColor;
}

/** A short note with an icon beside its first line. */
export function IconText({
  icon,
  iconColor,
  variant = 'secondary',
  color = 'textMuted',
  ...props
}: IconTextProps) {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.row}>
      <Icon
        name={icon}
        size={typography[variant].lineHeight * fontScale}
        color={iconColor ?? color}
      />
      <Text variant={variant} color={color} style={styles.text} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexShrink: 1, flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
