import { useTranslation } from 'react-i18next';

import { useUnpublishRoute } from '../../hooks/usePublications';
import { ConfirmSheet, type SheetProps } from '../common';

interface UnpublishSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** That of the own route or of its public copy. */
  routeId: string;
  onUnpublished: () => void;
}

export function UnpublishSheet({ routeId, onUnpublished, ...sheetProps }: UnpublishSheetProps) {
  const { t } = useTranslation('community');
  const { mutate, isPending } = useUnpublishRoute();
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('publish.unpublishTitle')}
      message={t('publish.unpublishMessage')}
      confirmLabel={t('publish.unpublish')}
      isDestructive
      isLoading={isPending}
      onConfirm={() => mutate(routeId, { onSuccess: () => onUnpublished() })}
    />
  );
}
