import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRouteLists } from '../../hooks/useRouteLists';
import { useMoveRoute } from '../../hooks/useRouteMutations';
import type { RouteList, RouteSummary } from '../../lib/api.gen';
import { showToast } from '../../stores/toast';
import { radii, sizes } from '../../styles';
import { Button, OptionCard, QueryState, Sheet, Skeleton, type SheetProps } from '../common';
import { ListNameSheet } from './ListNameSheet';

export function MoveRouteSheet({ route, isOpen, onClose }: SheetProps & { route: RouteSummary }) {
  const { t } = useTranslation('library');
  const listsQuery = useRouteLists();
  const moveRoute = useMoveRoute(route.id);
  const [isCreatingList, setIsCreatingList] = useState(false);
  const selectedListId = moveRoute.isPending ? moveRoute.variables : route.listId;

  function moveToList(list: RouteList | null) {
    const listId = list?.id ?? null;
    if (listId === selectedListId) {
      onClose();
      return;
    }
    moveRoute.mutate(listId, {
      onSuccess() {
        onClose();
        showToast({ message: list ? t('move.done', { name: list.name }) : t('move.removed') });
      },
    });
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('move.title')}
        description={route.name}
        testID="move-route-sheet"
      >
        <QueryState
          query={listsQuery}
          skeleton={<Skeleton height={sizes.button} radius={radii.card} />}
        >
          {lists =>
            [...lists, null].map(list => (
              <OptionCard
                key={list?.id ?? 'none'}
                title={list?.name ?? t('move.noList')}
                description={list ? t('routeCount', { count: list.routeCount }) : undefined}
                isSelected={(list?.id ?? null) === selectedListId}
                onPress={() => moveToList(list)}
              />
            ))
          }
        </QueryState>
        <Button
          label={t('lists.new')}
          icon="plus"
          variant="secondary"
          onPress={() => setIsCreatingList(true)}
          testID="move-to-new-list"
        />
      </Sheet>
      <ListNameSheet
        isOpen={isOpen && isCreatingList}
        onClose={() => setIsCreatingList(false)}
        onSaved={moveToList}
      />
    </>
  );
}
