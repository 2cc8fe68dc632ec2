import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Extent } from '../../lib/api.gen';

/** A feed may give an incident as a point, whose length is not shown. */
export const MIN_SHOWN_LENGTH_M = 1;

/** The position of a hazard or notice, followed by its length if it has one. */
export function useExtentText({ startDistanceM, lengthM }: Extent): string {
  const { t } = useTranslation('route');
  const { formatPosition, formatDistance } = useFormatter();
  const position = formatPosition(startDistanceM);
  return lengthM >= MIN_SHOWN_LENGTH_M
    ? `${position} · ${t('hazards.length', { length: formatDistance(lengthM) })}`
    : position;
}
