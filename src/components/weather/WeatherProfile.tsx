import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { findIndexAtOrBefore } from '../../geometry/interpolation';
import { useFormatter } from '../../hooks/useFormatter';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { Hazard, Route, WeatherDetails } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { windRelationColors } from '../../styles/weatherColors';
import { SegmentedControl } from '../common';
import { createPlot } from '../elevation/chartLayout';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { useProfileGesture } from '../elevation/useProfileGesture';
import { Legend } from '../map/Legend';
import { MetricChart } from './MetricChart';
import { MetricLegend } from './MetricLegend';
import { SectionReadout } from './SectionReadout';
import { useWeatherTexts } from './useWeatherTexts';
import { METRICS, type Metric } from './weatherMetrics';
import { coarsenWindSections, listSampleSections, type SampleSection } from './weatherSections';

const WIND_STRIP_BIN_COUNT = 20;
const PROFILE_HEIGHT = 92;

interface WeatherProfileProps {
  route: Route;
  startAt: string;
  details: WeatherDetails;
  hazards: readonly Hazard[];
}

/** A chart of one metric above the elevation profile, with the wind's relation beneath both. */
export function WeatherProfile({ route, startAt, details, hazards }: WeatherProfileProps) {
  const { t } = useTranslation('weather');
  const { formatPercent } = useFormatter();
  const { summarizeMetric } = useWeatherTexts();
  const { isShort } = useWindowClass();
  const [metric, setMetric] = useState<Metric>('temperature');
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * spacing.screen);
  const plot = useMemo(
    () => createPlot(route.profile, width, 0, { hasAxisMargin: true }),
    [route.profile, width],
  );
  const sections = useMemo(() => listSampleSections(details.samples), [details.samples]);
  const { cursorM, selectedIndex } = useSectionCursor(sections);
  const { gesture } = useProfileGesture(plot, [], { cursorM });
  const windSections = coarsenWindSections(
    details.windSections,
    plot.lengthM,
    WIND_STRIP_BIN_COUNT,
  );
  const selectedSection = selectedIndex === null ? undefined : sections[selectedIndex];

  // In a short window it follows the charts, which it would otherwise push out of view.
  const metricControl = (
    <SegmentedControl
      label={t('metric.label')}
      options={METRICS.map(value => ({ value, label: t(`metric.${value}.primary`) }))}
      value={metric}
      onChange={setMetric}
      style={isShort ? styles.controlBelow : styles.controlAbove}
      testID="weather-metric"
    />
  );

  return (
    <View
      style={styles.profile}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
      testID="weather-profile"
    >
      {!isShort && metricControl}
      <MetricLegend metric={metric} hasGaps={details.samples.some(({ values }) => !values)} />
      <View>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            role="img"
            aria-label={summarizeMetric(metric, details)}
            collapsable={false}
          >
            <MetricChart
              metric={metric}
              sections={sections}
              plot={plot}
              width={width}
              selectedIndex={selectedIndex}
            />
          </View>
        </GestureDetector>
        <ElevationProfile
          route={route}
          hazards={hazards}
          height={PROFILE_HEIGHT}
          hasAxisMargin
          strip={windSections.map(({ relation, ...stretch }) => ({
            ...stretch,
            color: windRelationColors[relation],
          }))}
          cursorM={cursorM}
        />
      </View>
      <Legend
        items={details.windShares.map(({ relation, percent }) => ({
          label: `${t(`windRelation.${relation}`)} ${formatPercent(percent)}`,
          color: windRelationColors[relation],
        }))}
        testID="wind-shares"
      />
      {isShort && metricControl}
      {selectedSection && <SectionReadout section={selectedSection} startAt={startAt} />}
    </View>
  );
}

/** Follows a drag on the UI thread, and renders only when it enters another section. */
function useSectionCursor(sections: readonly SampleSection[]) {
  const cursorM = useSharedValue<number | null>(null);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const startsM = useMemo(() => sections.map(({ startDistanceM }) => startDistanceM), [sections]);
  useAnimatedReaction(
    () => {
      const distanceM = cursorM.get();
      return distanceM === null ? null : findIndexAtOrBefore(startsM, distanceM);
    },
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setSelectedIndex, index);
      }
    },
  );
  return { cursorM, selectedIndex };
}

const styles = StyleSheet.create({
  profile: { gap: spacing.xs },
  controlAbove: { marginBottom: spacing.xs },
  controlBelow: { marginTop: spacing.xs },
});
