import { useTranslation } from 'react-i18next';

import { useDeleteRouteList } from '../../hooks/useRouteLists';
import type { RouteList } from '../../lib/api.gen';
import { showToast } from '../../stores/toast';
import { ActionSheet, ConfirmSheet } from '../common';
import { ListNameSheet } from '../routes/ListNameSheet';

export interface ListMenuState {
  list: RouteList;
  openSheet: 'actions' | 'rename' | 'delete' | null;
}

interface ListMenuProps extends ListMenuState {
  onChange: (state: ListMenuState) => void;
}

/** A list's menu and the sheets that it leads to. */
export function ListMenu({ list, openSheet, onChange }: ListMenuProps) {
  const { t } = useTranslation('library');
  const deleteList = useDeleteRouteList();
  const closeSheet = () => onChange({ list, openSheet: null });

  function confirmDeletion() {
    deleteList.mutate(list.id, {
      onSuccess() {
        closeSheet();
        showToast({ message: t('lists.deleted') });
      },
    });
  }

  return (
    <>
      <ActionSheet
        isOpen={openSheet === 'actions'}
        onClose={closeSheet}
        title={list.name}
        titleVariant="routeTitle"
        actions={[
          {
            icon: 'pencil-outline',
            title: t('actions.rename'),
            onPress: () => onChange({ list, openSheet: 'rename' }),
            testID: 'list-action-rename',
          },
          {
            icon: 'trash-can-outline',
            title: t('lists.delete'),
            isDestructive: true,
            onPress: () => onChange({ list, openSheet: 'delete' }),
            testID: 'list-action-delete',
          },
        ]}
      />
      <ListNameSheet list={list} isOpen={openSheet === 'rename'} onClose={closeSheet} />
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        title={t('lists.deleteTitle')}
        description={list.name}
        message={t('lists.deleteMessage')}
        confirmLabel={t('lists.delete')}
        onConfirm={confirmDeletion}
        isLoading={deleteList.isPending}
        isDestructive
      />
    </>
  );
}
