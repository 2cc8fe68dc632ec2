import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSendComment } from '../../hooks/useComments';
import { useCopyRoute } from '../../hooks/usePublications';
import { useUser } from '../../hooks/useUser';
import type { Route } from '../../lib/api.gen';
import { Button, ButtonRow, TextFieldSheet } from '../common';

const MAX_COMMENT_LENGTH = 500;

interface PublicRouteFooterProps {
  route: Route;
  onCommentSubmit: () => void;
}

export function PublicRouteFooter({ route, onCommentSubmit }: PublicRouteFooterProps) {
  const { t } = useTranslation('community');
  const isOwnRoute = useUser().id === route.ownerId;
  const sendComment = useSendComment(route.id);
  const [isWriting, setIsWriting] = useState(false);

  function submitComment(text: string) {
    setIsWriting(false);
    sendComment(text);
    onCommentSubmit();
  }

  return (
    <>
      <ButtonRow>
        <Button
          variant="secondary"
          icon="comment-outline"
          label={t('comments.write')}
          onPress={() => setIsWriting(true)}
          testID="write-comment-button"
        />
        {!isOwnRoute && <CopyButton routeId={route.id} />}
      </ButtonRow>
      <TextFieldSheet
        isOpen={isWriting}
        onClose={() => setIsWriting(false)}
        title={t('comments.sheetTitle')}
        field={{
          label: t('comments.label'),
          placeholder: t('comments.placeholder'),
          maxLength: MAX_COMMENT_LENGTH,
          multiline: true,
        }}
        submitLabel={t('comments.send')}
        onSubmit={submitComment}
      />
    </>
  );
}

function CopyButton({ routeId }: { routeId: string }) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { mutate, reset, isPending, data: savedRoute } = useCopyRoute();

  function openCopy({ id }: Route) {
    navigation.navigate('RouteDetail', { routeId: id });
    // The copy can be deleted on that screen. Saving again returns it if it still exists.
    reset();
  }

  return savedRoute ? (
    <Button
      icon="bookmark-check"
      label={t('route.openCopy')}
      onPress={() => openCopy(savedRoute)}
      testID="open-copy-button"
    />
  ) : (
    <Button
      icon="bookmark-plus-outline"
      label={t('route.saveCopy')}
      isLoading={isPending}
      onPress={() => mutate(routeId)}
      testID="save-copy-button"
    />
  );
}
