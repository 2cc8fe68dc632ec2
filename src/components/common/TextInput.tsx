import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useContext, useEffect, useRef } from 'react';
import { TextInput as NativeTextInput, type TextInputProps } from 'react-native';

import { createStyles, fonts, useTheme } from '../../styles';
import { SheetContext } from './Sheet';
import { MAX_FONT_SCALE } from './Text';

/** An unframed, themed input. Inside a sheet it lifts the sheet above the keyboard. */
export function TextInput({ autoFocus, style, ...props }: TextInputProps) {
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const sheet = useContext(SheetContext);
  const inputRef = useRef<Pick<NativeTextInput, 'focus'>>(null);
  const Input = sheet ? BottomSheetTextInput : NativeTextInput;

  // In a sheet the focus waits for the slide, which would otherwise compete with the keyboard's.
  useEffect(() => {
    if (autoFocus && sheet?.hasOpened) {
      inputRef.current?.focus();
    }
  }, [autoFocus, sheet?.hasOpened]);

  return (
    <Input
      ref={(input?: Pick<NativeTextInput, 'focus'> | null) => {
        inputRef.current = input ?? null;
      }}
      autoFocus={autoFocus && !sheet}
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
