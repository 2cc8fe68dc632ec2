import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useComments, useDeleteComment, useUnsentComments } from '../../hooks/useComments';
import { useFormatter } from '../../hooks/useFormatter';
import { useRiderName } from '../../hooks/useRiders';
import { useUser } from '../../hooks/useUser';
import type { Comment, Route } from '../../lib/api.gen';
import { getErrorMessage } from '../../lib/errors';
import {
  ActionSheet,
  Banner,
  Button,
  ConfirmSheet,
  FieldMessage,
  IconText,
  OfflineBanner,
  QueryState,
  Row,
  SectionTitle,
} from '../common';
import { CommentRow } from './CommentRow';
import { ReportSheet } from './ReportSheet';
import { RiderRowSkeleton } from './RiderRow';

interface CommentMenu {
  comment: Comment;
  openSheet: 'actions' | 'delete' | 'report' | null;
}

export function CommentSection({ route }: { route: Route }) {
  const { t } = useTranslation(['community', 'common']);
  const { formatNumber, formatRelativeTime } = useFormatter();
  const user = useUser();
  const query = useComments(route.id);
  const { unsentComments, discardComment, resendComment } = useUnsentComments(route.id);
  const [menu, setMenu] = useState<CommentMenu | null>(null);
  const commentCount =
    query.data && !query.hasNextPage ? query.data.length : route.publication?.commentCount;

  return (
    <>
      <SectionTitle
        title={t('comments.title') + (commentCount ? ` · ${formatNumber(commentCount)}` : '')}
      />
      {unsentComments.map(comment => (
        <CommentRow
          key={comment.mutationId}
          author={user}
          text={comment.text}
          caption={comment.hasFailed ? undefined : t('comments.sending')}
          testID="unsent-comment"
        >
          {comment.hasFailed && (
            <SendFailure
              onRetry={() => resendComment(comment)}
              onDiscard={() => discardComment(comment)}
            />
          )}
        </CommentRow>
      ))}
      <QueryState query={query} skeleton={<RiderRowSkeleton />} isCompact>
        {comments =>
          comments.map(comment => (
            <CommentRow
              key={comment.id}
              author={comment.author}
              text={comment.text}
              caption={formatRelativeTime(comment.createdAt)}
              onOpenMenu={() => setMenu({ comment, openSheet: 'actions' })}
              testID="comment"
            />
          ))
        }
      </QueryState>
      {query.data?.length === 0 && unsentComments.length === 0 && (
        <Banner
          icon="comment-outline"
          title={t('comments.emptyTitle')}
          message={t('comments.emptyMessage')}
        />
      )}
      {query.hasNextPage && (
        <>
          {query.isPaused && <OfflineBanner message={t('common:offline.message')} />}
          {query.isFetchNextPageError && <FieldMessage error={getErrorMessage(query.error)} />}
          <Button
            variant="link"
            icon="chevron-down"
            label={t('comments.showMore')}
            isLoading={query.isFetchingNextPage}
            onPress={() => query.fetchNextPage()}
          />
        </>
      )}
      {menu && <CommentSheets menu={menu} onChange={setMenu} />}
    </>
  );
}

function SendFailure({ onRetry, onDiscard }: { onRetry(): void; onDiscard(): void }) {
  const { t } = useTranslation(['community', 'common']);
  return (
    <>
      <IconText icon="alert-circle-outline" color="danger">
        {t('comments.notSent')}
      </IconText>
      <Row gap="lg" rowGap={0} canWrap>
        <Button variant="link" label={t('common:actions.retry')} onPress={onRetry} />
        <Button variant="destructiveLink" label={t('common:discard.confirm')} onPress={onDiscard} />
      </Row>
    </>
  );
}

/** An own comment can be deleted, and any other reported. */
function CommentSheets({
  menu,
  onChange,
}: {
  menu: CommentMenu;
  onChange(menu: CommentMenu): void;
}) {
  const { comment, openSheet } = menu;
  const { t } = useTranslation(['community', 'common']);
  const isOwnComment = useUser().id === comment.author?.id;
  const authorName = useRiderName(comment.author);
  const deletion = useDeleteComment(comment.routeId);
  const closeSheet = () => onChange({ comment, openSheet: null });

  function confirmDeletion() {
    closeSheet();
    deletion.mutate(comment);
  }

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={authorName}
        titleVariant="routeTitle"
        actions={[
          isOwnComment && {
            icon: 'trash-can-outline',
            title: t('comments.delete'),
            isDestructive: true,
            onPress: () => onChange({ comment, openSheet: 'delete' }),
            testID: 'action-delete-comment',
          },
          !isOwnComment && {
            icon: 'flag-outline',
            title: t('report.title.comment'),
            onPress: () => onChange({ comment, openSheet: 'report' }),
            testID: 'action-report-comment',
          },
        ]}
      />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('comments.deleteTitle')}
        confirmLabel={t('common:actions.delete')}
        onConfirm={confirmDeletion}
        isDestructive
      />
      <ReportSheet
        isOpen={openSheet === 'report'}
        onClose={closeSheet}
        targetType="comment"
        targetId={comment.id}
      />
    </>
  );
}
