import { useTranslation } from 'react-i18next';

import type { RouteFilter } from '../../lib/queryKeys';
import { EmptyState, type ButtonProps } from '../common';

interface LibraryEmptyStateProps {
  filter: RouteFilter;
  importAction: ButtonProps;
  onClearSearch: () => void;
  onClearList: () => void;
}

export function LibraryEmptyState({
  filter: { search, listId },
  importAction,
  onClearSearch,
  onClearList,
}: LibraryEmptyStateProps) {
  const { t } = useTranslation(['library', 'common']);
  if (search) {
    return (
      <EmptyState
        icon="magnify"
        title={t('search.emptyTitle')}
        message={t(listId ? 'search.emptyListMessage' : 'search.emptyMessage', { search })}
        action={{
          label: t(listId ? 'search.searchAll' : 'common:actions.clearSearch'),
          variant: 'secondary',
          onPress: listId ? onClearList : onClearSearch,
        }}
        testID="no-search-results"
      />
    );
  }
  return (
    <EmptyState
      icon={listId ? 'folder-outline' : 'bike'}
      title={t(listId ? 'emptyList.title' : 'empty.title')}
      message={t(listId ? 'emptyList.message' : 'empty.message')}
      action={importAction}
      testID={listId ? 'empty-list' : 'empty-library'}
    />
  );
}
