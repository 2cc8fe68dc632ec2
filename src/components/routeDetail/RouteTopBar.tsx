import { useTranslation } from 'react-i18next';

import { BackButton, IconButton } from '../common';
import { MapTopBar } from '../map/MapTopBar';
import type { RouteCamera } from './useRouteCamera';
import type { RouteSelection } from './useRouteSelection';

interface RouteTopBarProps {
  routeCamera: RouteCamera;
  selection: RouteSelection;
  onOpenMenu?: () => void;
}

export function RouteTopBar({ routeCamera, selection, onOpenMenu }: RouteTopBarProps) {
  const { t } = useTranslation(['explore', 'common']);
  return (
    <MapTopBar
      leading={
        selection.inspectedPoint ? (
          <BackButton
            kind="close"
            variant="floating"
            onPress={selection.closeSheet}
            testID="close-point"
          />
        ) : (
          <BackButton variant="floating" />
        )
      }
      trailing={
        <>
          {!routeCamera.isRouteInView && (
            <IconButton
              variant="floating"
              icon="fit-to-screen-outline"
              label={t('showRoute')}
              onPress={routeCamera.showRoute}
              testID="show-route"
            />
          )}
          {onOpenMenu && (
            <IconButton
              variant="floating"
              icon="dots-horizontal"
              label={t('common:actions.more')}
              onPress={onOpenMenu}
              testID="route-menu"
            />
          )}
        </>
      }
    />
  );
}
