import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { setNamePromptDue, useNamePromptStore } from '../../stores/namePrompt';
import { DisplayNameSheet } from './DisplayNameSheet';

/** Outlasts the screen transition, and lets a file shared before sign-in open Import first. */
const PROMPT_DELAY_MS = 500;

/** Asks a new rider for a display name, once the tabs are in front. */
export function DisplayNamePrompt() {
  const { t } = useTranslation('account');
  const isDue = useNamePromptStore(state => state.isDue);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (isDue) {
        const timer = setTimeout(() => setHasDelayElapsed(true), PROMPT_DELAY_MS);
        return () => clearTimeout(timer);
      }
    }, [isDue]),
  );

  return (
    <DisplayNameSheet
      isOpen={isDue && hasDelayElapsed}
      onClose={() => setNamePromptDue(false)}
      title={t('name.promptTitle')}
      skipLabel={t('name.skip')}
    />
  );
}
