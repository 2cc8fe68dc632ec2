import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../lib/auth';
import { createStyles, radii, spacing } from '../../styles';
import { Card, FieldMessage, Row, Text, TextInput } from '../common';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  error?: string;
}

/** One transparent input covers the cells, so that autofill and paste fill all of them. */
export function CodeField({ code, onChange, error }: CodeFieldProps) {
  const { t } = useTranslation('auth');
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <View>
        <Row aria-hidden gap="sm">
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => {
            const isActive = isFocused && index === code.length;
            return (
              <Card
                key={index}
                hasPadding={false}
                isSelected={isActive}
                style={[styles.cell, Boolean(error) && !isActive && styles.invalidCell]}
              >
                <Text variant="figure" style={styles.digit}>
                  {code[index]}
                </Text>
              </Card>
            );
          })}
        </Row>
        <TextInput
          aria-label={t('code.label')}
          value={code}
          onChangeText={text => onChange(extractSignInCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          autoFocus
          caretHidden
          inputMode="numeric"
          style={styles.input}
          testID="code-input"
        />
      </View>
      <FieldMessage error={error} hint={t('code.hint')} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: { gap: spacing.md },
  cell: {
    flex: 1,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
  },
  invalidCell: { borderColor: colors.danger },
  digit: { fontSize: 24, lineHeight: 32 },
  // iOS delivers no touches to a view with an opacity of 0.01 or less.
  input: { position: 'absolute', inset: 0, opacity: 0.02, color: colors.surface },
}));
