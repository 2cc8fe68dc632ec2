import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ImportPreview } from '../../lib/api.gen';
import { createRouteDetailAction } from '../../navigation/routeDetailAction';
import type { ImportCandidate } from '../../utils/importCandidate';
import { Banner } from '../common';

interface PreviewNoticesProps {
  candidate: ImportCandidate;
  preview: ImportPreview;
}

/** Reasons why the rider may not want to import this route after all. */
export function PreviewNotices({ candidate, preview }: PreviewNoticesProps) {
  const { t } = useTranslation('import');
  const navigation = useNavigation();
  const { duplicate, wikilocTrailId } = preview;
  const expectedTrailId = candidate.kind === 'file' ? candidate.expectedTrailId : undefined;
  return (
    <>
      {expectedTrailId && wikilocTrailId && expectedTrailId !== wikilocTrailId ? (
        <Banner
          icon="swap-horizontal"
          tone="warning"
          title={t('otherTrail.title')}
          message={t('otherTrail.message')}
        />
      ) : null}
      {duplicate && (
        <Banner
          icon="content-copy"
          tone="warning"
          title={t('duplicate.title')}
          message={t('duplicate.message', { name: duplicate.name })}
          action={{
            label: t('duplicate.open'),
            onPress: () =>
              navigation.dispatch(state => createRouteDetailAction(state, duplicate.id)),
          }}
          testID="import-duplicate"
        />
      )}
    </>
  );
}
