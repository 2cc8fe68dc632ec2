import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { createStyles, fonts, useTheme } from '../../styles';
import { IsInSheetContext } from './Sheet';
import { MAX_FONT_SCALE } from './Text';

/** An unframed, themed input. Inside a sheet it lifts the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.track}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { color: colors.text, fontFamily: fonts.regular, fontSize: 15 },
}));
