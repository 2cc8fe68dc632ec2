import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends PropsWithChildren<SheetProps> {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isLoading`. Close it on success. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isLoading = false,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {message ? <Text color="textMuted">{message}</Text> : null}
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isLoading}
          onPress={() => onConfirm()}
          testID="sheet-confirm"
        />
        <Button
          label={cancelLabel ?? t('actions.cancel')}
          variant="secondary"
          onPress={() => sheetProps.onClose()}
          testID="sheet-cancel"
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm, marginTop: spacing.sm },
});
