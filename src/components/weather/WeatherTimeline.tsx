import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Hazard, WeatherSample } from '../../lib/api.gen';
import { Button, Divider, IconText, SectionTitle } from '../common';
import { TimelineHeader, TimelineRow } from './TimelineRow';
import { selectKeySamples } from './weatherSections';

const COLLAPSED_ROW_COUNT = 12;

interface WeatherTimelineProps {
  samples: readonly WeatherSample[];
  hazards: readonly Hazard[];
}

/** A long ride shows its key sections until the rider asks for all of them. */
export function WeatherTimeline({ samples, hazards }: WeatherTimelineProps) {
  const { t } = useTranslation('weather');
  const [isExpanded, setIsExpanded] = useState(false);
  const shownSamples = isExpanded
    ? samples
    : selectKeySamples(samples, hazards, COLLAPSED_ROW_COUNT);
  return (
    <>
      <View testID="weather-timeline">
        <SectionTitle title={t('timeline.title')} />
        <TimelineHeader />
        {shownSamples.map((sample, index) => (
          <Fragment key={index}>
            <Divider />
            <TimelineRow sample={sample} startAt={samples[0]!.passAt} hazards={hazards} />
          </Fragment>
        ))}
        {shownSamples.length < samples.length && (
          <Button
            variant="link"
            icon="chevron-down"
            label={t('timeline.showAll', { sectionCount: samples.length })}
            onPress={() => setIsExpanded(true)}
            style={styles.button}
          />
        )}
      </View>
      <IconText icon="navigation-outline">{t('timeline.arrowNote')}</IconText>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start' },
});
