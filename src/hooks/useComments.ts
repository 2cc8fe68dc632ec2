import {
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Comment, CommentPage } from '../lib/api.gen';
import { createComment, deleteComment, fetchComments } from '../lib/comments';
import { createIdempotencyKey } from '../lib/idempotency';
import { cursorPagination, flattenPages } from '../lib/pagination';
import { queryKeys } from '../lib/queryKeys';
import { showToast } from '../stores/toast';
import { useItemRemoval } from './useItemRemoval';
import { useXpAcknowledgement } from './useXpAcknowledgement';

/** Short, so that the hazards under the comments stay within reach. */
const FIRST_PAGE_SIZE = 5;

interface CommentDraft {
  text: string;
  idempotencyKey: string;
}

export interface UnsentComment extends CommentDraft {
  mutationId: number;
  hasFailed: boolean;
}

export function useComments(routeId: string) {
  return useInfiniteQuery({
    queryKey: queryKeys.comments.list(routeId),
    queryFn: ({ pageParam: cursor, signal }) =>
      fetchComments({ routeId, cursor, limit: cursor ? undefined : FIRST_PAGE_SIZE }, signal),
    ...cursorPagination,
    select: flattenPages,
  });
}

/** Returns a function that sends a comment. A retry passes the first attempt's `idempotencyKey`. */
export function useSendComment(routeId: string) {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  const acknowledgeAction = useXpAcknowledgement();
  const queryKey = queryKeys.comments.list(routeId);

  const { mutate } = useMutation({
    mutationKey: queryKey,
    mutationFn: ({ text, idempotencyKey }: CommentDraft) =>
      createComment({ routeId, text }, idempotencyKey),
    // A failed mutation holds the typed text, also after the rider has left the screen.
    gcTime: Infinity,
    onSuccess({ xpAwarded, ...comment }) {
      queryClient.setQueryData<InfiniteData<CommentPage>>(
        queryKey,
        data => data && { ...data, pages: prependComment(data.pages, comment) },
      );
      void queryClient.invalidateQueries({ queryKey });
      void queryClient.invalidateQueries({ queryKey: queryKeys.routes.detail(routeId) });
      acknowledgeAction(t('comments.sent'), xpAwarded);
    },
  });

  return (text: string, idempotencyKey = createIdempotencyKey()) =>
    mutate({ text, idempotencyKey });
}

/** The user's comments on a route that are being sent or have failed, newest first. */
export function useUnsentComments(routeId: string) {
  const mutationCache = useQueryClient().getMutationCache();
  const sendComment = useSendComment(routeId);
  const unsentComments = useMutationState({
    filters: {
      mutationKey: queryKeys.comments.list(routeId),
      predicate: ({ state }) => state.status === 'pending' || state.status === 'error',
    },
    select: ({ mutationId, state }): UnsentComment => ({
      ...(state.variables as CommentDraft),
      mutationId,
      hasFailed: state.status === 'error',
    }),
  });

  function discardComment({ mutationId }: UnsentComment) {
    mutationCache
      .findAll({ predicate: mutation => mutation.mutationId === mutationId })
      .forEach(mutation => mutationCache.remove(mutation));
  }

  function resendComment(comment: UnsentComment) {
    discardComment(comment);
    sendComment(comment.text, comment.idempotencyKey);
  }

  return { unsentComments: [...unsentComments].reverse(), discardComment, resendComment };
}

export function useDeleteComment(routeId: string) {
  const { t } = useTranslation('community');
  const queryClient = useQueryClient();
  return useItemRemoval({
    queryKey: queryKeys.comments.list(routeId),
    mutationFn: deleteComment,
    onRemoved() {
      void queryClient.invalidateQueries({ queryKey: queryKeys.routes.detail(routeId) });
      showToast({ message: t('comments.deleted') });
    },
  });
}

/** A refetch may have listed `comment` already. */
function prependComment(pages: CommentPage[], comment: Comment): CommentPage[] {
  return pages.map((page, index) =>
    index === 0
      ? { ...page, items: [comment, ...page.items.filter(({ id }) => id !== comment.id)] }
      : page,
  );
}
