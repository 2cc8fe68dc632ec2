import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Notice } from '../../lib/api.gen';
import { SectionTitle, Text } from '../common';
import { FindingGroup } from './FindingGroup';
import { FindingRow } from './FindingRow';
import { NoticeIcon } from './HazardIcon';
import { MIN_SHOWN_LENGTH_M } from './HazardRow';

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
  const { t } = useTranslation('route');
  const { formatPosition, formatDistance } = useFormatter();
  const facts = [
    formatPosition(notice.startDistanceM),
    notice.lengthM >= MIN_SHOWN_LENGTH_M &&
      t('hazards.length', { length: formatDistance(notice.lengthM) }),
  ];
  return (
    <FindingRow
      icon={<NoticeIcon kind={notice.kind} />}
      title={notice.detail}
      description={facts.filter(Boolean).join(' · ')}
      onPress={onPress}
      testID={`notice-row-${notice.kind}`}
    />
  );
}
