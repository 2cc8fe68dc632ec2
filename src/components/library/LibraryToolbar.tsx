import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import type { RouteSort } from '../../lib/api.gen';
import { IconText, OptionSheet, Row, Touchable, type SheetProps } from '../common';

const SORTS = ['newest', 'name', 'distance', 'gain', 'score'] as const satisfies RouteSort[];

interface LibraryToolbarProps {
  sort: RouteSort;
  hasLists: boolean;
  onOpenSheet: (name: 'sort' | 'lists') => void;
}

export function LibraryToolbar({ sort, hasLists, onOpenSheet }: LibraryToolbarProps) {
  const { t } = useTranslation('library');
  const isOnline = useIsOnline();
  return (
    <Row style={styles.toolbar}>
      <Touchable
        aria-label={`${t('sort.title')}: ${t(`sort.${sort}`)}`}
        onPress={() => onOpenSheet('sort')}
        style={styles.button}
        testID="sort-button"
      >
        <IconText icon="swap-vertical" variant="secondaryStrong" color="link">
          {t(`sort.${sort}`)}
        </IconText>
      </Touchable>
      {hasLists && (
        <Touchable
          disabled={!isOnline}
          onPress={() => onOpenSheet('lists')}
          style={styles.button}
          testID="edit-lists-button"
        >
          <IconText icon="playlist-edit" variant="secondaryStrong" color="link">
            {t('lists.edit')}
          </IconText>
        </Touchable>
      )}
    </Row>
  );
}

interface SortSheetProps extends SheetProps {
  value: RouteSort;
  onChange: (sort: RouteSort) => void;
}

export function SortSheet(props: SortSheetProps) {
  const { t } = useTranslation('library');
  const options = SORTS.map(value => ({ value, label: t(`sort.${value}`) }));
  return <OptionSheet title={t('sort.title')} options={options} {...props} />;
}

const styles = StyleSheet.create({
  toolbar: { justifyContent: 'space-between' },
  button: { flexShrink: 1, justifyContent: 'center' },
});
