import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useReorderRouteLists } from '../../hooks/useRouteLists';
import type { RouteList } from '../../lib/api.gen';
import { spacing } from '../../styles';
import {
  Button,
  ButtonRow,
  IconButton,
  ListGroup,
  ListRow,
  Sheet,
  type SheetProps,
} from '../common';
import { ListNameSheet } from '../routes/ListNameSheet';
import { ListMenu, type ListMenuState } from './ListMenu';

export function EditListsSheet({ lists, isOpen, onClose }: SheetProps & { lists: RouteList[] }) {
  const { t } = useTranslation(['library', 'common']);
  const reorderLists = useReorderRouteLists();
  const [isCreatingList, setIsCreatingList] = useState(false);
  const [menu, setMenu] = useState<ListMenuState>();

  function moveList(list: RouteList, toIndex: number) {
    const reorderedLists = lists.filter(({ id }) => id !== list.id);
    reorderedLists.splice(toIndex, 0, list);
    reorderLists.mutate(reorderedLists);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        title={t('lists.edit')}
        description={t('lists.editDescription')}
        testID="edit-lists-sheet"
      >
        <ListGroup>
          {lists.map((list, index) => (
            <ListRow
              key={list.id}
              title={list.name}
              description={t('routeCount', { count: list.routeCount })}
              accessory={
                <View style={styles.buttons}>
                  <IconButton
                    icon="arrow-up"
                    color="link"
                    label={t('lists.moveUp', { name: list.name })}
                    disabled={index === 0}
                    onPress={() => moveList(list, index - 1)}
                  />
                  <IconButton
                    icon="arrow-down"
                    color="link"
                    label={t('lists.moveDown', { name: list.name })}
                    disabled={index === lists.length - 1}
                    onPress={() => moveList(list, index + 1)}
                  />
                  <IconButton
                    icon="dots-horizontal"
                    label={t('lists.options', { name: list.name })}
                    onPress={() => setMenu({ list, openSheet: 'actions' })}
                    testID="list-menu"
                  />
                </View>
              }
            />
          ))}
        </ListGroup>
        <ButtonRow>
          <Button
            label={t('lists.new')}
            icon="plus"
            variant="secondary"
            onPress={() => setIsCreatingList(true)}
          />
          <Button label={t('common:actions.done')} onPress={onClose} testID="edit-lists-done" />
        </ButtonRow>
      </Sheet>
      <ListNameSheet isOpen={isCreatingList} onClose={() => setIsCreatingList(false)} />
      {menu && <ListMenu {...menu} onChange={setMenu} />}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', marginHorizontal: -spacing.md },
});
