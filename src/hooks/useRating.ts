import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Route } from '../lib/api.gen';
import { rateRoute } from '../lib/publications';
import { queryKeys } from '../lib/queryKeys';
import { applyRating, type RatingSummary } from '../utils/optimisticUpdates';
import { useXpAcknowledgement } from './useXpAcknowledgement';

/** Returns the route's rating with any pending change applied, so a failure rolls back by itself. */
export function useRating(route: Route) {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  const acknowledgeAction = useXpAcknowledgement();
  const queryKey = queryKeys.routes.detail(route.id);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: (stars: number) => rateRoute(route.id, stars),
    // Ratings in one scope reach the server in order, so the last one stands.
    scope: { id: `rating:${route.id}` },
    async onSuccess({ averageRating, ratingCount, xpAwarded }, myRating) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData<Route>(
        queryKey,
        cachedRoute =>
          cachedRoute?.publication && {
            ...cachedRoute,
            averageRating,
            publication: { ...cachedRoute.publication, ratingCount, myRating },
          },
      );
      void queryClient.invalidateQueries({ queryKey: queryKeys.discover.all });
      void queryClient.invalidateQueries({ queryKey: queryKeys.riders.routes(route.ownerId) });
      acknowledgeAction(t('rating.saved'), xpAwarded);
    },
  });

  const savedRating: RatingSummary = {
    averageRating: route.averageRating,
    ratingCount: route.publication?.ratingCount ?? 0,
    myRating: route.publication?.myRating ?? null,
  };
  return {
    rating: isPending ? applyRating(savedRating, variables) : savedRating,
    setRating: mutate,
  };
}
