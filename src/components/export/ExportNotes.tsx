import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import type { Analysis } from '../../lib/api.gen';
import { Banner, IconText } from '../common';
import { useCoverageCaveats } from '../routes/ScoreNotes';
import { useWeatherTexts } from '../weather/useWeatherTexts';

/** Some bike computers keep no more course points than this. */
const MAX_DEVICE_POINT_COUNT = 200;

/** What the file's warnings leave out or depend on. Renders nothing when there is no such thing. */
export function ExportNotes({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation('export');
  const { formatRelativeTime } = useFormatter();
  const { formatStart } = useWeatherTexts();
  const caveats = useCoverageCaveats(analysis);
  const { hazardCount, hazardTypes, weatherFor, createdAt } = analysis;
  return (
    <>
      {caveats.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          tone="warning"
          title={t('notes.unchecked')}
          message={caveats.join('\n')}
          testID="export-unchecked"
        />
      )}
      {hazardCount > MAX_DEVICE_POINT_COUNT && (
        <IconText icon="alert-circle-outline" color="warning">
          {t('notes.pointLimit', { limit: MAX_DEVICE_POINT_COUNT })}
        </IconText>
      )}
      {dayjs().diff(createdAt, 'day') > 0 && (
        <IconText icon="history">{t('notes.age', { age: formatRelativeTime(createdAt) })}</IconText>
      )}
      {weatherFor !== null && hazardTypes.includes('weather') && (
        <IconText icon="clock-outline">
          {t('notes.weatherStart', { start: formatStart(weatherFor) })}
        </IconText>
      )}
    </>
  );
}
