import { useTranslation } from 'react-i18next';

import { useOfflineRowProps } from '../../hooks/useIsOnline';
import { useRouteMenuActions, type RouteSheetName } from '../../hooks/useRouteMenuActions';
import type { RouteSummary } from '../../lib/api.gen';
import { ActionSheet, type SheetAction } from '../common';
import { DeleteRouteSheet } from '../routes/DeleteRouteSheet';
import { MoveRouteSheet } from '../routes/MoveRouteSheet';
import { RenameRouteSheet } from '../routes/RenameRouteSheet';

export interface RouteCardMenuState {
  route: RouteSummary;
  openSheet: 'actions' | RouteSheetName | null;
}

interface RouteCardMenuProps extends RouteCardMenuState {
  onChange: (state: RouteCardMenuState) => void;
  onAnalyse: (route: RouteSummary) => void;
}

/** A card's menu and the sheets that it leads to. */
export function RouteCardMenu({ route, openSheet, onChange, onAnalyse }: RouteCardMenuProps) {
  const { t } = useTranslation('route');
  const { rename, move, history, remove } = useRouteMenuActions(route, name =>
    onChange({ route, openSheet: name }),
  );
  const reanalyse: SheetAction = {
    icon: 'refresh',
    title: t('actions.reanalyse'),
    onPress: () => onAnalyse(route),
    testID: 'route-action-reanalyse',
    ...useOfflineRowProps(),
  };
  const closeSheet = () => onChange({ route, openSheet: null });
  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={route.name}
        titleVariant="routeTitle"
        actions={[
          route.status === 'analysed' && reanalyse,
          route.analysisSummary !== undefined && history,
          rename,
          move,
          remove,
        ]}
        testID="route-card-actions"
      />
      <RenameRouteSheet route={route} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <MoveRouteSheet route={route} isOpen={openSheet === 'move'} onClose={closeSheet} />
      <DeleteRouteSheet route={route} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
