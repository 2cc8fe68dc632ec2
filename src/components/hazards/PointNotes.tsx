import { useTranslation } from 'react-i18next';

import type { Notice } from '../../lib/api.gen';
import { IconText } from '../common';
import { NOTICE_ICONS } from './hazardIcons';

interface PointNotesProps {
  isUnchecked: boolean;
  notices: readonly Notice[];
}

/** What applies at one position besides its hazards. */
export function PointNotes({ isUnchecked, notices }: PointNotesProps) {
  const { t } = useTranslation('explore');
  return (
    <>
      {isUnchecked && (
        <IconText icon="alert-circle-outline" color="warning">
          {t('point.unchecked')}
        </IconText>
      )}
      {notices.map(({ kind, startDistanceM, detail }) => (
        <IconText key={`${startDistanceM}:${detail}`} icon={NOTICE_ICONS[kind]}>
          {detail}
        </IconText>
      ))}
    </>
  );
}
