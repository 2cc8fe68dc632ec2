import { useTranslation } from 'react-i18next';

import { useUpdateDisplayName } from '../../hooks/useAccount';
import { useUser } from '../../hooks/useUser';
import { showToast } from '../../stores/toast';
import type { SheetProps } from '../common';
import { NameSheet } from '../routes/NameSheet';

const MAX_DISPLAY_NAME_LENGTH = 40;

export function DisplayNameSheet(props: SheetProps & { skipLabel?: string }) {
  const { t } = useTranslation('account');
  return (
    <NameSheet
      title={t('name.editTitle')}
      description={t('name.description')}
      initialValue={useUser().displayName}
      maxLength={MAX_DISPLAY_NAME_LENGTH}
      mutation={useUpdateDisplayName()}
      onSaved={() => showToast({ message: t('name.saved') })}
      testID="display-name-sheet"
      {...props}
    />
  );
}
