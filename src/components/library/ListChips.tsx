import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteList } from '../../lib/api.gen';
import { Chip, ChipRow, PillButton } from '../common';
import { ListNameSheet } from '../routes/ListNameSheet';

interface ListChipsProps {
  lists: readonly RouteList[];
  routeCount: number | undefined;
  /** Undefined selects the whole library. */
  selectedListId: string | undefined;
  onSelect: (listId: string | undefined) => void;
}

export function ListChips({ lists, routeCount, selectedListId, onSelect }: ListChipsProps) {
  const { formatNumber } = useFormatter();
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  const [isCreatingList, setIsCreatingList] = useState(false);
  return (
    <>
      <ChipRow>
        <Chip
          label={routeCount ? `${t('lists.all')} · ${formatNumber(routeCount)}` : t('lists.all')}
          isSelected={!selectedListId}
          onPress={() => onSelect(undefined)}
          testID="all-routes-chip"
        />
        {lists.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={id === selectedListId}
            onPress={() => onSelect(id)}
            testID="list-chip"
          />
        ))}
        <PillButton
          label={t('lists.new')}
          icon="plus"
          disabled={!isOnline}
          onPress={() => setIsCreatingList(true)}
          testID="new-list-button"
        />
      </ChipRow>
      <ListNameSheet isOpen={isCreatingList} onClose={() => setIsCreatingList(false)} />
    </>
  );
}
