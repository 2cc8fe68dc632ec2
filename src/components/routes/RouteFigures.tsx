import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { NO_BREAK_SPACE } from '../../i18n/quantities';
import type { RouteSummary } from '../../lib/api.gen';
import { Text } from '../common';

interface RouteFiguresProps extends Pick<RouteSummary, 'distanceM' | 'gainM'> {
  suffix?: string;
}

/** `44.7 km · 1,346 m ↑` */
export function RouteFigures({ distanceM, gainM, suffix }: RouteFiguresProps) {
  const { t } = useTranslation();
  const { formatDistance, formatElevation } = useFormatter();
  const gain =
    gainM === null ? t('figures.gainUnknown') : `${formatElevation(gainM)}${NO_BREAK_SPACE}↑`;
  return (
    <Text variant="secondary" color="textMuted">
      {[formatDistance(distanceM), gain, suffix].filter(Boolean).join(' · ')}
    </Text>
  );
}
