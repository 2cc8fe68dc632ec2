import { useTranslation } from 'react-i18next';

import { EmptyState, QueryState, Screen, Skeleton, type IconName } from '../components/common';
import { PREVIEW_MAP_HEIGHT } from '../components/community/PrivacyPreview';
import { PublishForm } from '../components/community/PublishForm';
import { useRouteDetail } from '../hooks/useRouteDetail';
import type { ScreenProps } from '../navigation/types';
import { radii } from '../styles';
import { getPublicationRefusal, type PublicationRefusal } from '../utils/publication';

const REFUSAL_ICONS: Record<PublicationRefusal, IconName> = {
  strava: 'lock-outline',
  hidden: 'eye-off-outline',
  unanalysed: 'magnify',
};

export function PublishScreen({ navigation, route: { params } }: ScreenProps<'Publish'>) {
  const { t } = useTranslation(['community', 'common']);
  const query = useRouteDetail(params.routeId);
  const refusal = query.data && getPublicationRefusal(query.data);

  if (query.data && !refusal) {
    return <PublishForm route={query.data} />;
  }
  return (
    <Screen title={t('common:screens.publish')} testID="publish-screen">
      <QueryState query={query} skeleton={<PublishSkeleton />}>
        {() =>
          refusal && (
            <EmptyState
              icon={REFUSAL_ICONS[refusal]}
              title={t(`publish.refusal.${refusal}.title`)}
              message={t(`publish.refusal.${refusal}.message`)}
              action={{ label: t('publish.backToRoute'), onPress: () => navigation.goBack() }}
              testID="publication-refusal"
            />
          )
        }
      </QueryState>
    </Screen>
  );
}

function PublishSkeleton() {
  return (
    <>
      <Skeleton width="70%" height={22} />
      <Skeleton height={136} radius={radii.input} />
      <Skeleton height={PREVIEW_MAP_HEIGHT} radius={radii.card} />
    </>
  );
}
