import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { DiscardSheet } from './DiscardSheet';
import { Sheet, type SheetProps } from './Sheet';
import { TextField, type TextFieldProps } from './TextField';

interface TextFormProps {
  field: Omit<TextFieldProps, 'value'>;
  initialValue?: string;
  /** Defaults to "Save". */
  submitLabel?: string;
  /** Gets trimmed, non-empty text. The sheet stays open, so a failed save loses nothing. */
  onSubmit: (text: string) => void;
  isLoading?: boolean;
}

interface TextFieldSheetProps extends Omit<SheetProps, 'canDragToClose'>, TextFormProps {
  /** Adds a link that closes the sheet without a question. */
  skipLabel?: string;
}

/** Edits one text, and asks before discarding a change. */
export function TextFieldSheet({
  isOpen,
  onClose,
  title,
  description,
  testID,
  skipLabel,
  ...formProps
}: TextFieldSheetProps) {
  const [isDirty, setIsDirty] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function discardText() {
    setIsConfirmingDiscard(false);
    onClose();
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        canDragToClose={!isDirty}
        title={title}
        description={description}
        testID={testID}
      >
        <TextForm {...formProps} onDirtyChange={setIsDirty} />
        {skipLabel ? (
          <Button label={skipLabel} variant="link" onPress={() => onClose()} testID="sheet-skip" />
        ) : null}
      </Sheet>
      <DiscardSheet
        isOpen={isOpen && isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        onConfirm={discardText}
      />
    </>
  );
}

// The text is state of the sheet's content: passed through the portal, it would lag the cursor.
function TextForm({
  field,
  initialValue = '',
  submitLabel,
  onSubmit,
  isLoading = false,
  onDirtyChange,
}: TextFormProps & { onDirtyChange: (isDirty: boolean) => void }) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const trimmedText = text.trim();
  const isEmpty = trimmedText === '';
  const isDirty = !isEmpty && trimmedText !== initialValue.trim();

  useEffect(() => onDirtyChange(isDirty), [isDirty, onDirtyChange]);

  function changeText(newText: string) {
    setText(newText);
    field.onChangeText?.(newText);
  }

  function submitText() {
    if (!isEmpty && !isLoading) {
      onSubmit(trimmedText);
    }
  }

  return (
    <>
      <TextField
        autoFocus
        onSubmitEditing={field.multiline ? undefined : submitText}
        testID="sheet-input"
        {...field}
        value={text}
        onChangeText={changeText}
      />
      <Button
        label={submitLabel ?? t('actions.save')}
        disabled={isEmpty}
        isLoading={isLoading}
        onPress={submitText}
        testID="sheet-submit"
      />
    </>
  );
}
