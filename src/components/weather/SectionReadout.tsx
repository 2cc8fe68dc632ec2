import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import { spacing } from '../../styles';
import { Card, IconText, Text } from '../common';
import { SampleSummary } from './SampleSummary';
import { useWeatherTexts } from './useWeatherTexts';
import type { SampleSection } from './weatherSections';

interface SectionReadoutProps {
  section: SampleSection;
  /** A pass time on a later day gets its weekday. */
  startAt: string;
}

/**
 * The weather of the section under the cursor. One without a forecast is named by its ends, because
 * its sample can be far from the cursor.
 */
export function SectionReadout({ section, startAt }: SectionReadoutProps) {
  const { t } = useTranslation('weather');
  const { formatPosition, formatPassTime } = useFormatter();
  const { describeSample } = useWeatherTexts();
  const { sample, startDistanceM, endDistanceM } = section;
  const title = sample.values
    ? `${formatPassTime(sample.passAt, startAt)} · ${formatPosition(sample.distanceM)}`
    : `${formatPosition(startDistanceM)} – ${formatPosition(endDistanceM)}`;
  useAnnouncement(`${title}, ${sample.values ? describeSample(sample) : t('noSectionForecast')}`);

  return (
    <Card style={styles.readout} testID="weather-readout">
      <Text variant="secondaryStrong">{title}</Text>
      {sample.values ? (
        <SampleSummary sample={sample} />
      ) : (
        <IconText icon="alert-circle-outline" color="warning">
          {t('noSectionForecast')}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  readout: { gap: spacing.xs, marginTop: spacing.sm },
});
