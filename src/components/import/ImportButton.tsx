import { useTranslation } from 'react-i18next';

import { useUser } from '../../hooks/useUser';
import { countRemainingAnalyses } from '../../utils/quota';
import { Button, Text, type ButtonProps } from '../common';

interface ImportButtonProps extends Omit<ButtonProps, 'label'> {
  /** The import will wait in the pending queue. */
  isQueued: boolean;
}

/** Import's primary action, with what it costs a free rider. */
export function ImportButton({ isQueued, ...props }: ImportButtonProps) {
  const { t } = useTranslation(['analysis', 'import']);
  const user = useUser();
  const count = countRemainingAnalyses(user);
  return (
    <>
      {user.entitlement === 'free' && (
        <Text variant="secondary" color={count > 0 ? 'textMuted' : 'warning'} align="center">
          {count > 0 ? t('quota.cost', { count }) : t('quota.usedTitle')}
        </Text>
      )}
      <Button
        label={t(isQueued ? 'import:offline.save' : 'analyse')}
        testID="import-submit-button"
        {...props}
      />
    </>
  );
}
