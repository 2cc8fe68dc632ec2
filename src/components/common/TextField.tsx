import { useState } from 'react';
import { View, type TextInputProps } from 'react-native';

import { createStyles, radii, sizes, spacing } from '../../styles';
import { FieldMessage } from './FieldMessage';
import { Row } from './Row';
import { Text } from './Text';
import { TextInput } from './TextInput';

/** The share of `maxLength` from which a single-line field shows its character count. */
const COUNTER_THRESHOLD = 0.8;

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  error?: string;
  hint?: string;
}

export function TextField({ label, error, hint, style, ...props }: TextFieldProps) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const { value, maxLength, multiline } = props;
  const hasCounter =
    maxLength !== undefined && (multiline || value.length >= maxLength * COUNTER_THRESHOLD);
  return (
    <View style={styles.field}>
      <Row>
        <Text variant="secondaryStrong" style={styles.label}>
          {label}
        </Text>
        {hasCounter && (
          <Text variant="caption" color="textMuted">
            {value.length}/{maxLength}
          </Text>
        )}
      </Row>
      <TextInput
        aria-label={label}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          style,
        ]}
        {...props}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.sm },
  label: { flex: 1 },
  input: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  multiline: { minHeight: 112, maxHeight: 176, textAlignVertical: 'top' },
  focused: { borderColor: colors.track, boxShadow: `0 0 0 1px ${colors.track}` },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
}));
