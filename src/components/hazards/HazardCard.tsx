import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard } from '../../lib/api.gen';
import { createStyles, spacing } from '../../styles';
import { Card, LabelBlock, Row, Text } from '../common';
import { HazardIcon } from './HazardIcon';
import { SeverityBars } from './SeverityBars';
import { MIN_SHOWN_LENGTH_M } from './useExtentText';

export function HazardCard({ hazard, onPress }: { hazard: Hazard; onPress?: () => void }) {
  const { t } = useTranslation(['route', 'score']);
  const { formatDistance } = useFormatter();
  const type = t(`score:hazardType.${hazard.type}`);
  const title =
    hazard.lengthM >= MIN_SHOWN_LENGTH_M
      ? t('hazards.typeWithLength', { type, length: formatDistance(hazard.lengthM) })
      : type;
  return (
    <Card style={useStyles().card} onPress={onPress} testID={`hazard-card-${hazard.type}`}>
      <Row>
        <HazardIcon type={hazard.type} cause={hazard.cause} />
        <LabelBlock title={title} description={hazard.detail} />
        <SeverityBars type={hazard.type} severity={hazard.severity} />
      </Row>
      <Text variant="secondary">{hazard.advice}</Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  card: { gap: spacing.sm, backgroundColor: isDark ? colors.background : colors.surface },
}));
