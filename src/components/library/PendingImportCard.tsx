import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { canRetryImport, getImportName, type PendingImport } from '../../offline/importQueue';
import { useIsSendingImports } from '../../offline/usePendingImportUpload';
import { spacing } from '../../styles';
import { Card, Divider, IconButton, IconText, PillButton, Row, Text } from '../common';
import { useOutlineSize } from '../routes/RouteCard';
import { TrackOutline } from '../routes/TrackOutline';
import { ProgressCaption } from './ProgressCaption';

interface PendingImportCardProps {
  pendingImport: PendingImport;
  onDiscard: () => void;
  onRetry: () => void;
}

export function PendingImportCard({ pendingImport, onDiscard, onRetry }: PendingImportCardProps) {
  const { t } = useTranslation(['library', 'common']);
  const { bikeType, rejection } = pendingImport;
  const name = getImportName(pendingImport);
  return (
    <Card hasPadding={false} style={styles.card} testID="pending-import-card">
      <Row>
        <TrackOutline outlines={[]} size={useOutlineSize()} />
        <View accessible style={styles.texts}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="secondary" color="textMuted" style={styles.bikeType}>
            {t(`common:bikeType.${bikeType}`)}
          </Text>
          <ImportStatus isRejected={rejection !== undefined} />
        </View>
        <IconButton
          icon="trash-can-outline"
          color="textMuted"
          label={t('pending.discard')}
          accessibilityHint={name}
          onPress={onDiscard}
          testID="discard-import"
        />
      </Row>
      {rejection && (
        <>
          <Divider />
          <IconText icon="alert-circle-outline" iconColor="danger" color="text">
            {rejection.message}
          </IconText>
        </>
      )}
      {canRetryImport(pendingImport) && (
        <PillButton label={t('common:actions.retry')} onPress={onRetry} style={styles.retry} />
      )}
    </Card>
  );
}

function ImportStatus({ isRejected }: { isRejected: boolean }) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const isSending = useIsSendingImports();
  if (!isRejected && isOnline && isSending) {
    return <ProgressCaption text={t('pending.sending')} />;
  }
  const waitingText = t(isOnline ? 'pending.retrying' : 'pending.waiting');
  return (
    <Text variant="caption" color={isRejected ? 'danger' : 'textMuted'}>
      {isRejected ? t('pending.rejected') : waitingText}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, marginBottom: spacing.md, padding: spacing.md },
  texts: { flex: 1 },
  bikeType: { marginBottom: 6 },
  retry: { alignSelf: 'flex-start' },
});
