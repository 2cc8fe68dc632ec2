import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '../components/common';
import type { RouteSummary } from '../lib/api.gen';
import { useOfflineRowProps } from './useIsOnline';

export type RouteSheetName = 'rename' | 'move' | 'delete';

/** The entries of a route's menu. The caller renders the sheets that `openSheet` names. */
export function useRouteMenuActions(
  route: Pick<RouteSummary, 'id'>,
  openSheet: (name: RouteSheetName) => void,
): Record<'rename' | 'move' | 'history' | 'remove', SheetAction> {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const offlineProps = useOfflineRowProps();
  return {
    rename: {
      icon: 'pencil-outline',
      title: t('actions.rename'),
      onPress: () => openSheet('rename'),
      testID: 'route-action-rename',
      ...offlineProps,
    },
    move: {
      icon: 'folder-move-outline',
      title: t('move.title'),
      onPress: () => openSheet('move'),
      testID: 'route-action-move',
      ...offlineProps,
    },
    history: {
      icon: 'history',
      title: t('history.action'),
      onPress: () => navigation.navigate('History', { routeId: route.id }),
      testID: 'route-action-history',
    },
    remove: {
      icon: 'trash-can-outline',
      title: t('deleteRoute.action'),
      isDestructive: true,
      onPress: () => openSheet('delete'),
      testID: 'route-action-delete',
      ...offlineProps,
    },
  };
}
