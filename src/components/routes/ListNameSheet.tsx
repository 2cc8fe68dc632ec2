import { useTranslation } from 'react-i18next';

import { useSaveRouteList } from '../../hooks/useRouteLists';
import type { RouteList } from '../../lib/api.gen';
import { showToast } from '../../stores/toast';
import type { SheetProps } from '../common';
import { NameSheet } from './NameSheet';

const MAX_LIST_NAME_LENGTH = 40;

interface ListNameSheetProps extends SheetProps {
  /** The list to rename. Without it, the sheet creates one. */
  list?: RouteList;
  /** Replaces the toast that acknowledges the change. */
  onSaved?: (list: RouteList) => void;
}

export function ListNameSheet({ list, ...sheetProps }: ListNameSheetProps) {
  const { t } = useTranslation('library');
  const saveList = useSaveRouteList(list?.id);
  return (
    <NameSheet
      onSaved={() => showToast({ message: t(list ? 'lists.renamed' : 'lists.created') })}
      {...sheetProps}
      title={t(list ? 'lists.renameTitle' : 'lists.new')}
      initialValue={list?.name}
      placeholder={t('lists.namePlaceholder')}
      submitLabel={list ? undefined : t('lists.create')}
      maxLength={MAX_LIST_NAME_LENGTH}
      mutation={saveList}
      testID="list-name-sheet"
    />
  );
}
