import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { showToast } from '../../stores/toast';
import { removeWikilocLink, saveWikilocLink, type SavedLink } from '../../stores/wikilocLinks';
import { spacing } from '../../styles';
import { formatTrailUrl } from '../../utils/wikilocLink';
import { Card, Divider, IconButton, IconTile, LabelBlock, PillButton, Row, Text } from '../common';

export function SavedLinkCard({ link }: { link: SavedLink }) {
  const { t } = useTranslation(['library', 'common']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  function discardLink() {
    removeWikilocLink(link.trailId);
    showToast({
      message: t('savedLink.discarded'),
      action: { label: t('common:actions.undo'), onPress: () => saveWikilocLink(link) },
    });
  }

  return (
    <Card hasPadding={false} style={styles.card} testID="saved-link-card">
      <Row>
        <IconTile icon="link-variant" />
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong">{t('savedLink.title')}</Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {formatTrailUrl(link.url)}
          </Text>
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('savedLink.discard')}
          onPress={discardLink}
          testID="saved-link-discard"
        />
      </Row>
      <Divider />
      <Row>
        <LabelBlock description={t(isOnline ? 'savedLink.ready' : 'pending.waiting')} />
        <PillButton
          label={t('savedLink.resume')}
          isHighlighted
          disabled={!isOnline}
          onPress={() => navigation.navigate('WikilocImport', { sharedText: link.url })}
          testID="saved-link-resume"
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
});
