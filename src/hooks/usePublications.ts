import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { PublicationRequest, Route } from '../lib/api.gen';
import { invalidateCommunity, invalidateLibrary } from '../lib/invalidation';
import {
  copyPublicRoute,
  fetchPublicationPreview,
  publishRoute,
  unpublishRoute,
} from '../lib/publications';
import { queryKeys } from '../lib/queryKeys';
import { showToast } from '../stores/toast';
import { useXpAcknowledgement } from './useXpAcknowledgement';

export function usePublicationPreview(routeId: string, hidesEnds: boolean) {
  return useQuery({
    queryKey: queryKeys.publications.preview(routeId, hidesEnds),
    queryFn: ({ signal }) => fetchPublicationPreview(routeId, hidesEnds, signal),
    placeholderData: keepPreviousData,
    // A detour or another route's privacy zone changes the result, so none is reused.
    gcTime: 0,
  });
}

export function usePublishRoute(route: Route) {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  const acknowledgeAction = useXpAcknowledgement();
  return useMutation({
    mutationFn: (request: PublicationRequest) => publishRoute(route.id, request),
    onSuccess({ xpAwarded, ...publicRoute }) {
      void invalidateCommunity(queryClient);
      queryClient.setQueryData(queryKeys.routes.detail(publicRoute.id), publicRoute);
      acknowledgeAction(t(route.publicCopy ? 'publish.updated' : 'publish.published'), xpAwarded);
    },
  });
}

export function useUnpublishRoute() {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: unpublishRoute,
    onSuccess() {
      void invalidateCommunity(queryClient);
      showToast({ message: t('publish.unpublished') });
    },
  });
}

export function useCopyRoute() {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: copyPublicRoute,
    onSuccess(savedRoute) {
      queryClient.setQueryData(queryKeys.routes.detail(savedRoute.id), savedRoute);
      void invalidateLibrary(queryClient);
      showToast({ message: t('route.copySaved') });
    },
  });
}
