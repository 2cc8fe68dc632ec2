import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../lib/errors';
import { TextFieldSheet, type SheetProps } from '../common';

interface NameSheetProps<Saved> extends SheetProps {
  mutation: UseMutationResult<Saved, Error, string>;
  onSaved: (saved: Saved) => void;
  maxLength: number;
  initialValue?: string;
  placeholder?: string;
  submitLabel?: string;
  skipLabel?: string;
}

/** Saves a name through `mutation` and closes. A failure is shown beside the field. */
export function NameSheet<Saved>({
  mutation,
  onSaved,
  onClose,
  maxLength,
  placeholder,
  ...sheetProps
}: NameSheetProps<Saved>) {
  const { t } = useTranslation('library');

  function clearError() {
    if (mutation.isError) {
      mutation.reset();
    }
  }

  function closeSheet() {
    clearError();
    onClose();
  }

  function saveName(name: string) {
    mutation.mutate(name, {
      onSuccess(saved) {
        onClose();
        onSaved(saved);
      },
    });
  }

  return (
    <TextFieldSheet
      {...sheetProps}
      field={{
        label: t('nameLabel'),
        maxLength,
        placeholder,
        enterKeyHint: 'done',
        error: mutation.isError ? getErrorMessage(mutation.error) : undefined,
        onChangeText: clearError,
      }}
      isLoading={mutation.isPending}
      onSubmit={saveName}
      onClose={closeSheet}
    />
  );
}
