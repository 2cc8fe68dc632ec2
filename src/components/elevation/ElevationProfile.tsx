import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { calculateElevationRange } from '../../geometry/profile';
import type { ColoredStretch } from '../../geometry/stretches';
import { useFormatter } from '../../hooks/useFormatter';
import type { Hazard, Route } from '../../lib/api.gen';
import { spacing } from '../../styles';
import { IconText } from '../common';
import { HazardPin } from '../hazards/HazardPin';
import { getHazards } from '../hazards/hazardGroups';
import { PIN_MARGIN } from '../map/PinFrame';
import { CHART_PIN_SIZE, createPlot, layOutPins } from './chartLayout';
import { ProfileCursor } from './ProfileCursor';
import { DISTANCE_AXIS_HEIGHT, ProfileDrawing, STRIP_ROW_HEIGHT } from './ProfileDrawing';
import { useProfileGesture, type ProfileInteraction } from './useProfileGesture';

const DEFAULT_HEIGHT = 112;
const HEIGHT_WITHOUT_ELEVATION = 60;

interface ElevationProfileProps extends ProfileInteraction {
  route: Pick<Route, 'profile' | 'analysis' | 'distanceM'>;
  /** Defaults to the hazards of the route's analysis. */
  hazards?: readonly Hazard[];
  /** Drawn as a bar beneath the profile. */
  strip?: readonly ColoredStretch[];
  height?: number;
  /** Aligns a profile without elevation with a chart above it that has axis labels. */
  hasAxisMargin?: boolean;
  testID?: string;
}

export function ElevationProfile({
  route,
  hazards = getHazards(route),
  strip,
  height = DEFAULT_HEIGHT,
  hasAxisMargin,
  testID = 'elevation-profile',
  ...interaction
}: ElevationProfileProps) {
  const { profile } = route;
  const { cursorM, selectedHazardId } = interaction;
  const { t } = useTranslation('route');
  const { formatDistance, formatElevation } = useFormatter();
  // The usual width serves until the first layout, so the first frame is not empty.
  const [width, setWidth] = useState(useWindowDimensions().width - 2 * spacing.screen);
  const range = useMemo(() => calculateElevationRange(profile), [profile]);
  const chartHeight = range ? height : HEIGHT_WITHOUT_ELEVATION;
  const totalHeight = chartHeight + (strip ? STRIP_ROW_HEIGHT : 0);
  const plot = useMemo(
    () => createPlot(profile, width, chartHeight - DISTANCE_AXIS_HEIGHT, { hasAxisMargin }),
    [profile, width, chartHeight, hasAxisMargin],
  );
  const pins = useMemo(
    () => layOutPins(plot, profile, hazards, selectedHazardId),
    [plot, profile, hazards, selectedHazardId],
  );
  const { gesture, accessibilityProps } = useProfileGesture(plot, pins, interaction);

  const summary = [
    t('profile.summary', { distance: formatDistance(route.distanceM) }),
    range
      ? t('profile.range', { min: formatElevation(range.minM), max: formatElevation(range.maxM) })
      : t('profile.noElevation'),
    hazards.length > 0 && t('profile.markedHazards', { count: hazards.length }),
  ];

  return (
    <View testID={testID}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          aria-label={summary.filter(Boolean).join('. ')}
          {...accessibilityProps}
          collapsable={false}
          style={{ height: totalHeight }}
          onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}
        >
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <ProfileDrawing
              route={route}
              hazards={hazards}
              strip={strip}
              plot={plot}
              width={width}
              height={totalHeight}
            />
          </View>
          {cursorM && <ProfileCursor cursorM={cursorM} profile={profile} plot={plot} />}
          {pins.map(pin => (
            <View
              key={pin.hazards[0]?.id}
              style={[styles.pin, { left: pin.x, top: pin.y }]}
              testID={`profile-pin-${pin.hazards.map(({ type }) => type).join()}`}
            >
              <HazardPin
                hazards={pin.hazards}
                size={CHART_PIN_SIZE}
                selectedHazardId={selectedHazardId}
              />
            </View>
          ))}
        </View>
      </GestureDetector>
      {!range && (
        <View aria-hidden style={styles.note}>
          <IconText icon="image-filter-hdr-outline" variant="caption">
            {t('profile.noElevation')}
          </IconText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { position: 'absolute', margin: -(CHART_PIN_SIZE / 2 + PIN_MARGIN) },
  note: { marginTop: spacing.xs },
});
