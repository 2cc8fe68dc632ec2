import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard } from '../../lib/api.gen';
import { FindingRow } from './FindingRow';
import { HazardIcon } from './HazardIcon';
import { SeverityBars } from './SeverityBars';
import { useExtentText } from './useExtentText';

interface HazardRowProps {
  hazard: Hazard;
  /** The ride's start. A pass time on a later day is shown with its weekday. */
  startAt?: string | null;
  hasAdvice?: boolean;
  isSelected?: boolean;
  onPress?: (hazard: Hazard) => void;
}

export function HazardRow({
  hazard,
  startAt,
  hasAdvice = true,
  isSelected,
  onPress,
}: HazardRowProps) {
  const { t } = useTranslation('route');
  const { formatPassTime } = useFormatter();
  const { passAt } = hazard;
  const facts = [
    useExtentText(hazard),
    passAt && t('hazards.passTime', { time: formatPassTime(passAt, startAt ?? passAt) }),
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
