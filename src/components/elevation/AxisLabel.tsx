import { Text as SvgText, type TextProps } from 'react-native-svg';

import { fonts, useTheme } from '../../styles';

export const LABEL_FONT_SIZE = 11;

export function AxisLabel(props: TextProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      fill={colors.textMuted}
      fontFamily={fonts.regular}
      fontSize={LABEL_FONT_SIZE}
      {...props}
    />
  );
}
