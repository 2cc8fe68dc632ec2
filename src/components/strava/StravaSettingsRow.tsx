import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisconnectStrava, useStravaConnection } from '../../hooks/useStrava';
import { useUser } from '../../hooks/useUser';
import { showToast } from '../../stores/toast';
import { ConfirmSheet, ListRow, SwitchRow } from '../common';

/** Leads to connecting, or to disconnecting when Strava is linked. */
export function StravaSettingsRow() {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { stravaLinked } = useUser();
  const disconnection = useDisconnectStrava();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [deleteRoutes, setDeleteRoutes] = useState(false);

  function openSheet() {
    setDeleteRoutes(false);
    setIsSheetOpen(true);
  }

  function finishDisconnection() {
    setIsSheetOpen(false);
    showToast({ message: t('strava.disconnect.done') });
  }

  return (
    <>
      <ListRow
        icon="account-sync-outline"
        title={t('sources.strava.title')}
        value={t(stravaLinked ? 'strava.status.linked' : 'strava.status.unlinked')}
        onPress={stravaLinked ? openSheet : () => navigation.navigate('StravaImport')}
        testID="strava-settings-row"
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('strava.disconnect.title')}
        message={t('strava.disconnect.message')}
        confirmLabel={t(`strava.disconnect.${deleteRoutes ? 'confirmDeletion' : 'confirm'}`)}
        onConfirm={() => disconnection.mutate({ deleteRoutes }, { onSuccess: finishDisconnection })}
        isLoading={disconnection.isPending}
        isDestructive
        testID="strava-disconnect-sheet"
      >
        <DeleteRoutesSwitch value={deleteRoutes} onChange={setDeleteRoutes} />
      </ConfirmSheet>
    </>
  );
}

function DeleteRoutesSwitch(props: { value: boolean; onChange: (value: boolean) => void }) {
  const { t } = useTranslation('import');
  const routeCount = useStravaConnection().data?.importedRouteCount;
  return routeCount ? (
    <SwitchRow
      title={t('strava.disconnect.deleteRoutes', { count: routeCount })}
      description={t('strava.disconnect.deleteRoutesHint')}
      testID="strava-delete-routes"
      {...props}
    />
  ) : null;
}
