import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard } from '../../lib/api.gen';
import { FindingRow } from './FindingRow';
import { HazardIcon } from './HazardIcon';
import { SeverityBars } from './SeverityBars';

/** An incident that its feed gives as a point has no length to speak of. */
export const MIN_SHOWN_LENGTH_M = 1;

interface HazardRowProps {
  hazard: Hazard;
  hasAdvice?: boolean;
  isSelected?: boolean;
  onPress?: (hazard: Hazard) => void;
}

export function HazardRow({ hazard, hasAdvice = true, isSelected, onPress }: HazardRowProps) {
  const { t } = useTranslation('route');
  const { formatPosition, formatDistance, formatTime } = useFormatter();
  const facts = [
    formatPosition(hazard.startDistanceM),
    hazard.lengthM >= MIN_SHOWN_LENGTH_M &&
      t('hazards.length', { length: formatDistance(hazard.lengthM) }),
    hazard.passAt && t('hazards.passTime', { time: formatTime(hazard.passAt) }),
  ];
  return (
    <FindingRow
      icon={<HazardIcon type={hazard.type} cause={hazard.cause} />}
      title={hazard.detail}
      description={facts.filter(Boolean).join(' · ')}
      advice={hasAdvice ? hazard.advice : undefined}
      accessory={<SeverityBars type={hazard.type} severity={hazard.severity} />}
      isSelected={isSelected}
      onPress={onPress && (() => onPress(hazard))}
      testID={`hazard-row-${hazard.type}`}
    />
  );
}
