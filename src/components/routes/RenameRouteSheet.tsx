import { useTranslation } from 'react-i18next';

import { useRenameRoute } from '../../hooks/useRouteMutations';
import type { RouteSummary } from '../../lib/api.gen';
import { showToast } from '../../stores/toast';
import { MAX_ROUTE_NAME_LENGTH } from '../../utils/importCandidate';
import type { SheetProps } from '../common';
import { NameSheet } from './NameSheet';

export function RenameRouteSheet({ route, ...sheetProps }: SheetProps & { route: RouteSummary }) {
  const { t } = useTranslation('library');
  const renameRoute = useRenameRoute(route.id);
  return (
    <NameSheet
      {...sheetProps}
      title={t('renameRoute.title')}
      initialValue={route.name}
      maxLength={MAX_ROUTE_NAME_LENGTH}
      mutation={renameRoute}
      onSaved={() => showToast({ message: t('renameRoute.done') })}
      testID="rename-route-sheet"
    />
  );
}
