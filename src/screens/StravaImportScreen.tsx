import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryState, Screen, SkeletonGroup } from '../components/common';
import { StravaConnect } from '../components/strava/StravaConnect';
import { StravaConsent } from '../components/strava/StravaConsent';
import { findOutageCode, StravaOutage } from '../components/strava/StravaOutage';
import { StravaRouteList, StravaRouteListSkeleton } from '../components/strava/StravaRouteList';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useStravaConnection, useStravaRoutes } from '../hooks/useStrava';
import { useStravaAuthorization } from '../hooks/useStravaAuthorization';
import type { StravaConnection } from '../lib/api.gen';
import { getErrorMessage } from '../lib/errors';
import { isStravaAccessError } from '../lib/strava';
import type { ScreenProps } from '../navigation/types';

export function StravaImportScreen({ route: { params } }: ScreenProps<'StravaImport'>) {
  const { t } = useTranslation(['import', 'common']);
  const [search, setSearch] = useState('');
  const authorization = useStravaAuthorization(params?.callbackUrl);
  const connectionQuery = useStravaConnection();
  const routesQuery = useStravaRoutes(
    useDebouncedValue(search.trim()),
    connectionQuery.data?.isLinked ?? false,
  );

  function renderContent({ isConfigured, isLinked, hasPrivateScope }: StravaConnection) {
    const { error } = routesQuery;
    const accessMessage = isStravaAccessError(error) ? error.message : undefined;
    const outageCode = findOutageCode(error);
    if (!isConfigured) {
      return <StravaOutage code="strava_not_configured" message={t('strava.notConfigured')} />;
    }
    if (authorization.consentUrl) {
      return <StravaConsent url={authorization.consentUrl} authorization={authorization} />;
    }
    if (authorization.isCompleting) {
      return (
        <SkeletonGroup>
          <StravaRouteListSkeleton hasMargin />
        </SkeletonGroup>
      );
    }
    if (!isLinked || accessMessage) {
      return <StravaConnect authorization={authorization} accessMessage={accessMessage} />;
    }
    if (outageCode && !routesQuery.data) {
      return (
        <StravaOutage
          code={outageCode}
          message={getErrorMessage(error)}
          onRetry={() => routesQuery.refetch()}
        />
      );
    }
    const reconnectAction = {
      label: t('strava.partialScope.action'),
      isLoading: authorization.isOpeningWebView,
      onPress: authorization.openWebView,
    };
    return (
      <StravaRouteList
        query={routesQuery}
        search={search}
        onSearchChange={setSearch}
        reconnectAction={hasPrivateScope ? undefined : reconnectAction}
      />
    );
  }

  return (
    <Screen title={t('common:screens.stravaImport')} layout="fixed" testID="strava-import-screen">
      <QueryState query={connectionQuery} skeleton={<StravaRouteListSkeleton hasMargin />}>
        {renderContent}
      </QueryState>
    </Screen>
  );
}
