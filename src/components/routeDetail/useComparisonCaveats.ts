import { useTranslation } from 'react-i18next';

import type { Analysis } from '../../lib/api.gen';

/** One text for each source that the comparison with the previous analysis omits. */
export function useComparisonCaveats(analysis: Analysis | undefined): string[] {
  const { t } = useTranslation('route');
  if (!analysis?.changes) {
    return [];
  }
  return analysis.changes.notRecheckedSources.map(source => {
    const isChecked = analysis.sources[source].status === 'checked';
    return t(`changes.${isChecked ? 'notCompared' : 'notRechecked'}.${source}`);
  });
}
