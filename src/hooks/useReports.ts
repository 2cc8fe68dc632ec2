import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { invalidateCommunity } from '../lib/invalidation';
import { cursorPagination, flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import { createReport, decideReport, fetchReports } from '../lib/reports';
import { showToast } from '../stores/toast';
import { useItemRemoval } from './useItemRemoval';

export function useReports() {
  return useInfiniteQuery({
    queryKey: queryKeys.reports,
    queryFn: ({ pageParam, signal }) => fetchReports({ cursor: pageParam }, signal),
    ...cursorPagination,
    select: flattenPages,
    // Other moderators work on the same list.
    staleTime: 0,
  });
}

export function useCreateReport() {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: createReport,
    onSuccess() {
      // This report may be the one that hides the comment.
      void queryClient.invalidateQueries({ queryKey: queryKeys.comments.all });
      showToast({ message: t('report.sent') });
    },
  });
}

export function useDecideReport() {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  return useItemRemoval({
    queryKey: queryKeys.reports,
    mutationFn: decideReport,
    onRemoved({ decision }) {
      void invalidateCommunity(queryClient);
      showToast({ message: t(`moderation.decided.${decision}`) });
    },
  });
}
