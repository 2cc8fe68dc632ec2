import { useTranslation } from 'react-i18next';

import type { Notice } from '../../lib/api.gen';
import { SectionTitle, Text } from '../common';
import { FindingGroup } from './FindingGroup';
import { FindingRow } from './FindingRow';
import { NoticeIcon } from './HazardIcon';
import { useExtentText } from './useExtentText';

interface NoticeListProps {
  notices: readonly Notice[];
  onNoticePress?: (notice: Notice) => void;
}

/** A titled section. Renders nothing without notices. */
export function NoticeList({ notices, onNoticePress }: NoticeListProps) {
  const { t } = useTranslation('route');
  if (notices.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle
        title={t('notices.title')}
        accessory={
          <Text variant="caption" color="textMuted">
            {t('notices.unscored')}
          </Text>
        }
      />
      <FindingGroup
        rows={notices.map(notice => (
          <NoticeRow
            key={`${notice.kind}:${notice.startDistanceM}:${notice.detail}`}
            notice={notice}
            onPress={onNoticePress && (() => onNoticePress(notice))}
          />
        ))}
        testID="notice-list"
      />
    </>
  );
}

function NoticeRow({ notice, onPress }: { notice: Notice; onPress?: () => void }) {
  return (
    <FindingRow
      icon={<NoticeIcon kind={notice.kind} />}
      title={notice.detail}
      description={useExtentText(notice)}
      onPress={onPress}
      testID={`notice-row-${notice.kind}`}
    />
  );
}
