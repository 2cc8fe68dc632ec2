import { useTranslation } from 'react-i18next';

import { useDeleteRoute } from '../../hooks/useRouteMutations';
import type { RouteSummary } from '../../lib/api.gen';
import { showToast } from '../../stores/toast';
import { ConfirmSheet, type SheetProps } from '../common';

interface DeleteRouteSheetProps extends SheetProps {
  route: RouteSummary;
  onDeleted?: () => void;
}

export function DeleteRouteSheet({ route, onDeleted, ...sheetProps }: DeleteRouteSheetProps) {
  const { t } = useTranslation('library');
  const deleteRoute = useDeleteRoute();

  function confirmDeletion() {
    deleteRoute.mutate(route.id, {
      onSuccess() {
        sheetProps.onClose();
        showToast({ message: t('deleteRoute.done') });
        onDeleted?.();
      },
    });
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('deleteRoute.title')}
      description={route.name}
      message={t(route.publicCopy ? 'deleteRoute.publishedMessage' : 'deleteRoute.message')}
      confirmLabel={t('deleteRoute.action')}
      onConfirm={confirmDeletion}
      isLoading={deleteRoute.isPending}
      isDestructive
      testID="delete-route-sheet"
    />
  );
}
