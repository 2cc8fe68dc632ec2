import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services';
import { showToast } from '../stores/toast';
import { saveWikilocLink } from '../stores/wikilocLinks';
import { parseWikilocText, type WikilocTrail } from '../utils/wikilocLink';
import { useIsOnline } from './useIsOnline';

/** The state of the three steps: 1 paste the link, 2 open the trail, 3 bring the file back. */
export function useWikilocSteps({ navigation, route: { params } }: ScreenProps<'WikilocImport'>) {
  const { sharedText = '', openedTrailId } = params ?? {};
  const { t } = useTranslation('import');
  const { systemApps } = useServices();
  const isOnline = useIsOnline();
  const [text, setText] = useState(sharedText);
  const [isLinkRequired, setIsLinkRequired] = useState(false);
  const link = text.trim() ? parseWikilocText(text) : ({ kind: 'missing' } as const);
  const browserStart = useMutation({
    mutationFn: ({ url }: WikilocTrail) => systemApps.openBrowser(url),
    onSuccess: (_result, { trailId }) => navigation.setParams({ openedTrailId: trailId }),
  });

  useEffect(() => setText(sharedText), [sharedText]);

  function changeText(newText: string) {
    setText(newText);
    setIsLinkRequired(false);
  }

  /** Opens the trail. Offline, it saves the link in the library instead. */
  function submitLink() {
    if (link.kind !== 'trail') {
      setIsLinkRequired(true);
      return;
    }
    Keyboard.dismiss();
    if (isOnline) {
      browserStart.mutate(link);
    } else {
      saveWikilocLink(link);
      navigation.popTo('Tabs', { screen: 'Library' });
      showToast({ message: t('wikiloc.saved'), tone: 'info' });
    }
  }

  const form = { text, changeText, submitLink };
  if (link.kind === 'trail') {
    return { ...form, stepNumber: link.trailId === openedTrailId ? 3 : 2, linkFault: undefined };
  }
  const isFaultShown = link.kind !== 'missing' || isLinkRequired;
  return { ...form, stepNumber: 1, linkFault: isFaultShown ? link.kind : undefined };
}
