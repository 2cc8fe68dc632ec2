import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUndoDetour } from '../../hooks/useAlternatives';
import { useOfflineRowProps } from '../../hooks/useIsOnline';
import { useIsPremium } from '../../hooks/usePremium';
import { useRouteMenuActions, type RouteSheetName } from '../../hooks/useRouteMenuActions';
import type { AnalysisRequest, Route } from '../../lib/api.gen';
import { BIKE_TYPES } from '../../stores/settings';
import { ActionSheet, OptionSheet, PremiumTag, type SheetAction, type SheetProps } from '../common';
import { getHazards } from '../hazards/hazardGroups';
import { DeleteRouteSheet } from '../routes/DeleteRouteSheet';
import { MoveRouteSheet } from '../routes/MoveRouteSheet';
import { RenameRouteSheet } from '../routes/RenameRouteSheet';

interface RouteMenuProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  route: Route;
  onAnalyse: (request?: AnalysisRequest) => void;
  onOpenAlternatives: () => void;
}

/** Route Detail's action sheet, and the sheets that its actions open. */
export function RouteMenu({ route, onAnalyse, onOpenAlternatives, ...sheetProps }: RouteMenuProps) {
  const { t } = useTranslation(['route', 'common']);
  const navigation = useNavigation();
  const offlineProps = useOfflineRowProps();
  const isPremium = useIsPremium();
  const undoDetour = useUndoDetour();
  const [openSheet, setOpenSheet] = useState<RouteSheetName | 'bikeType' | null>(null);
  const { rename, move, history, remove } = useRouteMenuActions(route, setOpenSheet);
  const closeSheet = () => setOpenSheet(null);
  const isIdle = route.status !== 'analysing';

  const requireNetwork = (action: SheetAction) => ({ ...action, ...offlineProps });

  const actions = [
    isIdle &&
      requireNetwork({
        icon: 'refresh',
        title: t(route.analysis ? 'actions.reanalyse' : 'actions.analyse'),
        onPress: () => onAnalyse(),
        testID: 'action-reanalyse',
      }),
    getHazards(route).length > 0 &&
      requireNetwork({
        icon: 'directions-fork',
        title: t('common:screens.alternatives'),
        accessory: isPremium ? null : <PremiumTag />,
        onPress: onOpenAlternatives,
        testID: 'action-alternatives',
      }),
    isIdle &&
      route.canUndoDetour &&
      requireNetwork({
        icon: 'undo-variant',
        title: t('actions.undoDetour'),
        disabled: undoDetour.isPending,
        onPress: () => undoDetour.mutate(route.id),
        testID: 'action-undo-detour',
      }),
    route.analysis !== undefined &&
      requireNetwork({
        icon: 'account-group-outline',
        title: t(route.publicCopy ? 'actions.editPublication' : 'common:screens.publish'),
        onPress: () => navigation.navigate('Publish', { routeId: route.id }),
        testID: 'action-publish',
      }),
    route.analysis !== undefined && history,
    isIdle &&
      requireNetwork({
        icon: 'bike',
        title: t('bikeType.title'),
        value: t(`common:bikeType.${route.bikeType}`),
        onPress: () => setOpenSheet('bikeType'),
        testID: 'action-bike-type',
      }),
    rename,
    move,
    remove,
  ];

  return (
    <>
      <ActionSheet actions={actions} testID="route-menu-sheet" {...sheetProps} />
      <OptionSheet
        isOpen={openSheet === 'bikeType'}
        onClose={closeSheet}
        title={t('bikeType.title')}
        description={t('bikeType.description')}
        options={BIKE_TYPES.map(value => ({
          value,
          label: t(`common:bikeType.${value}`),
          description: t(`bikeType.${value}`),
        }))}
        value={route.bikeType}
        onChange={bikeType => bikeType !== route.bikeType && onAnalyse({ bikeType })}
        testID="bike-type-sheet"
      />
      <RenameRouteSheet route={route} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <MoveRouteSheet route={route} isOpen={openSheet === 'move'} onClose={closeSheet} />
      <DeleteRouteSheet
        route={route}
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        onDeleted={() => navigation.dispatch(StackActions.popToTop())}
      />
    </>
  );
}
