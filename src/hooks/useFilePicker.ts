import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { openFileImport } from '../navigation/openImport';
import { useServices } from '../services';
import { showToast } from '../stores/toast';

/** `pickFile` opens the system's picker and shows the chosen file on Import. */
export function useFilePicker() {
  const { t } = useTranslation('import');
  const { documentPicker } = useServices();
  const { mutate, isPending } = useMutation({
    mutationFn: () => documentPicker.pickFile(),
    meta: { handlesErrors: true },
    onSuccess: file => file && openFileImport(file),
    onError: () => showToast({ message: t('file.unreadable'), tone: 'error' }),
  });

  function pickFile() {
    // The system allows one picker at a time.
    if (!isPending) {
      mutate();
    }
  }

  /** `isPicking` lasts while a file from cloud storage is downloaded. */
  return { pickFile, isPicking: isPending };
}
