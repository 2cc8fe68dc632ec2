import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Report } from '../../lib/api.gen';
import { spacing } from '../../styles';
import {
  Button,
  ButtonRow,
  Card,
  Divider,
  Icon,
  IconText,
  LabelBlock,
  Row,
  Touchable,
} from '../common';
import { TrackOutline } from '../routes/TrackOutline';
import { CommentRow } from './CommentRow';

interface ReportCardProps {
  report: Report;
  onHide: () => void;
  onDismiss: () => void;
}

export function ReportCard({ report, onHide, onDismiss }: ReportCardProps) {
  const { t } = useTranslation('community');
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatter();
  const reportCount = t('moderation.reportCount', { count: report.reportCount });

  return (
    <Card style={styles.card} testID="report-card">
      <LabelBlock
        title={t(`moderation.target.${report.targetType}`)}
        titleVariant="heading"
        description={`${reportCount} · ${formatRelativeTime(report.createdAt)}`}
      />
      <IconText icon="flag" color="danger" variant="secondaryStrong">
        {report.reasons.map(reason => t(`report.reason.${reason}`)).join(' · ')}
      </IconText>
      {report.hidden && (
        <IconText icon="eye-off-outline" color="warning">
          {t('moderation.autoHidden')}
        </IconText>
      )}
      <Divider />
      <Touchable onPress={() => navigation.navigate('PublicRoute', { routeId: report.route.id })}>
        <Row>
          <TrackOutline outlines={report.outlines} size={48} />
          <LabelBlock title={report.route.name} description={t('publish.view')} />
          <Icon name="chevron-right" color="textMuted" />
        </Row>
      </Touchable>
      <Divider />
      <CommentRow author={report.author} text={report.text} />
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('moderation.dismiss')}
          onPress={onDismiss}
          testID="dismiss-report-button"
        />
        <Button
          variant="destructive"
          label={t('moderation.hide')}
          onPress={onHide}
          testID="hide-report-button"
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
