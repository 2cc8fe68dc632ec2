import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import type { ScreenProps } from '../navigation/types';
import { useServices } from '../services';
import { parseWikilocText, type WikilocTrail } from '../utils/wikilocLink';

/** The state of the three steps: 1 paste the link, 2 open the trail, 3 bring the file back. */
export function useWikilocSteps({ navigation, route: { params } }: ScreenProps<'WikilocImport'>) {
  const { sharedText = '', openedTrailId } = params ?? {};
  const { systemApps } = useServices();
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

  function openTrail() {
    if (link.kind === 'trail') {
      Keyboard.dismiss();
      browserStart.mutate(link);
    } else {
      setIsLinkRequired(true);
    }
  }

  const form = { text, changeText, openTrail };
  if (link.kind === 'trail') {
    return { ...form, stepNumber: link.trailId === openedTrailId ? 3 : 2, linkFault: undefined };
  }
  const isFaultShown = link.kind !== 'missing' || isLinkRequired;
  return { ...form, stepNumber: 1, linkFault: isFaultShown ? link.kind : undefined };
}
