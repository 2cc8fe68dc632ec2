import {
  StackActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePublicationPreview, usePublishRoute } from '../../hooks/usePublications';
import type { Route } from '../../lib/api.gen';
import { radii } from '../../styles';
import {
  Banner,
  Button,
  DiscardSheet,
  IconText,
  ListGroup,
  OfflineBanner,
  QueryState,
  Screen,
  SectionTitle,
  Skeleton,
  SwitchRow,
  Text,
  TextField,
} from '../common';
import { PREVIEW_MAP_HEIGHT, PrivacyPreview } from './PrivacyPreview';
import { UnnamedAuthorBanner } from './UnnamedAuthorBanner';
import { UnpublishSheet } from './UnpublishSheet';

const MAX_DESCRIPTION_LENGTH = 1000;
const PRIVACY_ZONE_RADIUS_M = 500;

export function PublishForm({ route }: { route: Route }) {
  const { publicCopy } = route;
  const { t } = useTranslation(['community', 'common']);
  const navigation = useNavigation();
  const { formatDistance } = useFormatter();
  const savedDescription = publicCopy?.description ?? '';
  const [editedDescription, setDescription] = useState<string>();
  const [editedHidesEnds, setHidesEnds] = useState<boolean>();
  const [isUnpublishing, setIsUnpublishing] = useState(false);
  const description = editedDescription ?? savedDescription;
  const hidesEnds = editedHidesEnds ?? publicCopy?.hidesEnds ?? true;
  const previewQuery = usePublicationPreview(route.id, hidesEnds);
  const publication = usePublishRoute(route);
  // A route is published only after the rider could see the preview of these very settings.
  const preview = previewQuery.isPlaceholderData ? undefined : previewQuery.data;

  function submitPublication() {
    publication.mutate(
      { description: description.trim(), hidesEnds },
      {
        onSuccess: ({ id }) =>
          navigation.dispatch(StackActions.replace('PublicRoute', { routeId: id })),
      },
    );
  }

  return (
    <Screen
      title={t('common:screens.publish')}
      footer={
        <Button
          icon="earth"
          label={t(publicCopy ? 'publish.update' : 'publish.publish')}
          disabled={!preview?.outlines.length}
          isLoading={publication.isPending}
          onPress={submitPublication}
          testID="publish-button"
        />
      }
      testID="publish-screen"
    >
      <Text variant="routeTitle">{route.name}</Text>
      {previewQuery.data && <OfflineBanner />}
      <TextField
        label={t('publish.description')}
        placeholder={t('publish.placeholder')}
        multiline
        maxLength={MAX_DESCRIPTION_LENGTH}
        value={description}
        onChangeText={setDescription}
        testID="description-input"
      />
      <SectionTitle title={t('publish.previewTitle')} />
      {preview?.outlines.length === 0 && (
        <Banner
          icon="eye-off-outline"
          tone="warning"
          title={t('publish.nothingLeftTitle')}
          message={t('publish.nothingLeftMessage')}
          testID="nothing-to-publish"
        />
      )}
      <QueryState
        query={previewQuery}
        isCompact
        skeleton={<Skeleton height={PREVIEW_MAP_HEIGHT} radius={radii.card} />}
      >
        {shownPreview => <PrivacyPreview route={route} preview={shownPreview} />}
      </QueryState>
      <ListGroup>
        <SwitchRow
          icon="home-lock"
          title={t('publish.hideEnds')}
          description={t('publish.hideEndsDescription', {
            radius: formatDistance(PRIVACY_ZONE_RADIUS_M),
          })}
          value={hidesEnds}
          onChange={setHidesEnds}
          testID="hide-ends-switch"
        />
      </ListGroup>
      {!hidesEnds && (
        <IconText icon="alert-circle-outline" color="warning">
          {t('publish.endsVisible')}
        </IconText>
      )}
      <UnnamedAuthorBanner />
      {publicCopy && (
        <>
          <Banner
            icon="earth"
            tone="accent"
            title={t('publish.publicTitle')}
            message={t('publish.publicMessage')}
            action={{
              label: t('publish.view'),
              onPress: () => navigation.navigate('PublicRoute', { routeId: publicCopy.id }),
            }}
          />
          <Button
            variant="destructiveLink"
            label={t('publish.unpublish')}
            onPress={() => setIsUnpublishing(true)}
            testID="unpublish-button"
          />
        </>
      )}
      <UnpublishSheet
        routeId={route.id}
        isOpen={isUnpublishing}
        onClose={() => setIsUnpublishing(false)}
        onUnpublished={navigation.goBack}
      />
      <DiscardGuard isActive={description.trim() !== savedDescription && !isUnpublishing} />
    </Screen>
  );
}

/** Asks before the screen closes, except when the published route replaces it. */
function DiscardGuard({ isActive }: { isActive: boolean }) {
  const navigation = useNavigation();
  const [preventedAction, setPreventedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data: { action } }) =>
    action.type === 'REPLACE' ? navigation.dispatch(action) : setPreventedAction(action),
  );

  return (
    <DiscardSheet
      isOpen={preventedAction !== null}
      onClose={() => setPreventedAction(null)}
      onConfirm={() => preventedAction && navigation.dispatch(preventedAction)}
    />
  );
}
