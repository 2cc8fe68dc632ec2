import { useState } from 'react';

import type { RouteList } from '../lib/api.gen';
import { useDebouncedValue } from './useDebouncedValue';
import { DEFAULT_SORT } from './useLibrary';

/** The Library screen's search, list and order. A list that leaves `lists` stops being selected. */
export function useLibraryFilter(lists: readonly RouteList[]) {
  const [searchText, setSearchText] = useState('');
  const [listId, setListId] = useState<string>();
  const [sort, setSort] = useState(DEFAULT_SORT);
  const debouncedSearch = useDebouncedValue(searchText.trim());
  return {
    filter: {
      search: (searchText && debouncedSearch) || undefined,
      listId: lists.find(list => list.id === listId)?.id,
      sort,
    },
    searchText,
    setSearchText,
    setListId,
    setSort,
  };
}
