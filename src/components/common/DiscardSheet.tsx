import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import type { SheetProps } from './Sheet';

/** Asks before typed text is discarded. */
export function DiscardSheet(
  props: Pick<SheetProps, 'isOpen' | 'onClose'> & { onConfirm: () => void },
) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      title={t('discard.title')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      isDestructive
      {...props}
    />
  );
}
