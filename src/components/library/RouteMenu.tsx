import { useRouteMenuActions, type RouteSheetName } from '../../hooks/useRouteMenuActions';
import type { RouteSummary } from '../../lib/api.gen';
import { ActionSheet } from '../common';
import { DeleteRouteSheet } from '../routes/DeleteRouteSheet';
import { MoveRouteSheet } from '../routes/MoveRouteSheet';
import { RenameRouteSheet } from '../routes/RenameRouteSheet';

export interface RouteMenuState {
  route: RouteSummary;
  openSheet: 'actions' | RouteSheetName | null;
}

interface RouteMenuProps extends RouteMenuState {
  onChange: (state: RouteMenuState) => void;
}

/** A card's menu and the sheets that it leads to. */
export function RouteMenu({ route, openSheet, onChange }: RouteMenuProps) {
  const { rename, move, history, remove } = useRouteMenuActions(route, name =>
    onChange({ route, openSheet: name }),
  );
  const closeSheet = () => onChange({ route, openSheet: null });
  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={route.name}
        actions={[move, rename, history, remove]}
        testID="route-card-actions"
      />
      <RenameRouteSheet route={route} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <MoveRouteSheet route={route} isOpen={openSheet === 'move'} onClose={closeSheet} />
      <DeleteRouteSheet route={route} isOpen={openSheet === 'delete'} onClose={closeSheet} />
    </>
  );
}
