import { useTranslation } from 'react-i18next';

import { createStyles, radii, sizes, spacing } from '../../styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Row';
import { TextInput } from './TextInput';

/** The API's limit for a `search` parameter. */
const MAX_SEARCH_LENGTH = 120;

interface SearchFieldProps {
  placeholder: string;
  value: string;
  onChangeText: (value: string) => void;
  testID?: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.field}>
      <Icon name="magnify" size={22} color="textMuted" />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_SEARCH_LENGTH}
        style={styles.input}
        {...props}
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          color="textMuted"
          label={t('actions.clearSearch')}
          onPress={() => props.onChangeText('')}
          testID="clear-search"
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  field: {
    paddingLeft: spacing.md,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.input,
    borderWidth: 1,
  },
  input: { flex: 1, minWidth: 0, minHeight: sizes.touchTarget, padding: 0 },
}));
