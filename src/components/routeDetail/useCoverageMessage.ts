import { useTranslation } from 'react-i18next';

import type { Analysis } from '../../lib/api.gen';

/** Explains an absent or partial score. Returns null for a complete one. */
export function useCoverageMessage(analysis: Analysis): string | null {
  const { t } = useTranslation('route');
  const { score, isPartial, noScoreReason, coveredRegions } = analysis;
  if (noScoreReason === 'too_short') {
    return t('coverage.tooShort');
  }
  if (score !== null && !isPartial) {
    return null;
  }
  const cause = t(score === null ? 'coverage.outside' : 'coverage.partial');
  const regions =
    coveredRegions.length > 0
      ? t('coverage.regions', { regions: coveredRegions.join(', ') })
      : t('coverage.noRegions');
  return `${cause} ${regions}`;
}
