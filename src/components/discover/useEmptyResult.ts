import { useTranslation } from 'react-i18next';

import type { DiscoverCamera } from '../../hooks/useDiscoverCamera';
import type { ButtonProps, IconName } from '../common';

export interface EmptyResult {
  icon: IconName;
  title: string;
  message: string;
  action: ButtonProps;
}

interface EmptyResultOptions extends Pick<DiscoverCamera, 'nearestSearch'> {
  isFiltered: boolean;
  onClearFilters: () => void;
}

/** What the map and the list say, and offer, when a search finds nothing. */
export function useEmptyResult({
  isFiltered,
  onClearFilters,
  nearestSearch,
}: EmptyResultOptions): EmptyResult {
  const { t } = useTranslation('community');
  return isFiltered
    ? {
        icon: 'filter-variant',
        title: t('discover.noMatchTitle'),
        message: t('discover.noMatchMessage'),
        action: {
          label: t('filters.clearAll'),
          onPress: onClearFilters,
          testID: 'clear-filters-button',
        },
      }
    : {
        icon: 'compass-outline',
        title: t('discover.emptyTitle'),
        message: t('discover.emptyMessage'),
        action: {
          label: t('discover.findNearest'),
          isLoading: nearestSearch.isPending,
          onPress: () => nearestSearch.mutate(),
          testID: 'find-nearest-button',
        },
      };
}
