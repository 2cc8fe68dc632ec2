import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { describePoint } from '../../geometry/pointDetails';
import { getCoordinateAt, getTrack } from '../../geometry/track';
import { useCursorPosition } from '../../hooks/useCursorPosition';
import { useFormatter } from '../../hooks/useFormatter';
import { useSampledCursor } from '../../hooks/useSampledCursor';
import type { Route } from '../../lib/api.gen';
import { calculateViewport } from '../../services/mapCamera';
import { sizes } from '../../styles';
import { BackButton, IconButton, Row, SegmentedControl, StatFigure } from '../common';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { getHazards } from '../hazards/hazardGroups';
import { MapPanel } from '../map/MapPanel';
import { MapTopBar } from '../map/MapTopBar';
import { RiderDot } from '../map/markerViews';
import { RouteMap, type RouteMapHandle } from '../map/RouteMap';
import { findSkipTarget } from './announcement';
import { RideAnnouncement } from './RideAnnouncement';
import {
  SPEED_FACTORS,
  useRidePlayback,
  type RidePlayback,
  type SpeedFactor,
} from './useRidePlayback';

/** The faster the ride, the more road is shown ahead. */
const FOLLOW_ZOOMS: Record<SpeedFactor, number> = { 1: 15.5, 4: 14.7, 16: 13.7 };
const VIEWPORT_INTERVAL_MS = 500;
const PROFILE_HEIGHT = 104;
const TOGGLE_ICONS = { playing: 'pause', paused: 'play', finished: 'replay' } as const;

interface RideProps {
  route: Route;
  playback: RidePlayback;
}

export function RideThroughView({ route }: { route: Route }) {
  const playback = useRidePlayback(getTrack(route).lengthM);
  const [panelHeight, setPanelHeight] = useState(0);
  const [announcementHeight, setAnnouncementHeight] = useState<number>(sizes.button);

  // Keeps the greatest height, so that the map does not shift with each announcement.
  function measureAnnouncement({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setAnnouncementHeight(height => Math.max(height, layout.height));
  }

  return (
    <>
      <FollowingMap
        route={route}
        playback={playback}
        topInset={announcementHeight}
        bottomInset={panelHeight}
      />
      <MapTopBar leading={<BackButton kind="close" variant="floating" />}>
        <View onLayout={measureAnnouncement}>
          <RideAnnouncement route={route} playback={playback} />
        </View>
      </MapTopBar>
      <MapPanel
        header={<RideFigures route={route} playback={playback} />}
        footer={<RideControls route={route} playback={playback} />}
        onHeightChange={setPanelHeight}
      >
        <ElevationProfile
          route={route}
          height={PROFILE_HEIGHT}
          cursorM={playback.cursorM}
          onScrubStart={playback.startScrub}
          onPositionSelect={playback.seekTo}
          testID="ride-profile"
        />
      </MapPanel>
    </>
  );
}

interface FollowingMapProps extends RideProps {
  /** Below the status bar. */
  topInset: number;
  bottomInset: number;
}

function FollowingMap({ route, playback, topInset, bottomInset }: FollowingMapProps) {
  const { cursorM, speedFactor } = playback;
  const track = getTrack(route);
  const zoom = FOLLOW_ZOOMS[speedFactor];
  const position = useCursorPosition(track, cursorM);
  const insets = useSafeAreaInsets();
  const windowSize = useWindowDimensions();
  const mapRef = useRef<RouteMapHandle>(null);

  useEffect(() => {
    function updateViewport() {
      const center = getCoordinateAt(track, cursorM.get() ?? 0);
      mapRef.current?.setViewport(calculateViewport({ center, zoom }, windowSize));
    }
    updateViewport();
    const timer = setInterval(updateViewport, VIEWPORT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [track, cursorM, zoom, windowSize]);

  return (
    <RouteMap
      ref={mapRef}
      route={route}
      camera={{ center: getCoordinateAt(track, 0), zoom }}
      movingMarker={{
        position,
        followZoom: zoom,
        content: <RiderDot />,
        contentKey: 'rider',
        testID: 'rider-marker',
      }}
      insets={{ top: insets.top + topInset, bottom: bottomInset }}
      isInteractive={false}
      style={StyleSheet.absoluteFill}
      testID="ride-map"
    />
  );
}

function RideFigures({ route, playback }: RideProps) {
  const { t } = useTranslation('explore');
  const formatter = useFormatter();
  const distanceM = useSampledCursor(playback.cursorM, 0);
  const { elevationM, passAt, elapsedS } = describePoint(route, distanceM);
  const startAt = route.analysis?.weatherFor;
  return (
    <Row gap="sm" canWrap style={styles.figures}>
      <StatFigure
        label={t('ride.ofTotal', { distance: formatter.formatDistance(route.distanceM) })}
        value={formatter.getDistanceParts(distanceM)}
        style={styles.figure}
        testID="ride-distance"
      />
      <StatFigure
        label={t('point.altitude')}
        value={elevationM === null ? null : formatter.getElevationParts(elevationM)}
        style={styles.figure}
      />
      <StatFigure
        label={t(passAt ? 'point.passTime' : 'point.ridingTime')}
        value={
          passAt && startAt
            ? formatter.formatPassTime(passAt, startAt)
            : formatter.getDurationParts(elapsedS)
        }
        style={styles.figure}
        testID="ride-time"
      />
    </Row>
  );
}

function RideControls({ route, playback }: RideProps) {
  const { t } = useTranslation('explore');
  const skipTargetM = findSkipTarget(getHazards(route), useSampledCursor(playback.cursorM, 0));
  return (
    <Row gap="sm">
      <IconButton
        variant="primary"
        icon={TOGGLE_ICONS[playback.status]}
        label={t(`ride.toggle.${playback.status}`)}
        onPress={playback.togglePlayback}
        testID="ride-toggle"
      />
      <SegmentedControl
        label={t('ride.speed')}
        options={SPEED_FACTORS.map(value => ({ value, label: `×${value}` }))}
        value={playback.speedFactor}
        onChange={playback.setSpeedFactor}
        style={styles.speedControl}
        testID="ride-speed"
      />
      <IconButton
        icon="skip-next"
        label={t('ride.skip')}
        disabled={skipTargetM === null}
        onPress={() => skipTargetM !== null && playback.seekTo(skipTargetM)}
        testID="ride-skip"
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between' },
  // Wider than the usual value, so that the columns stay still while the values change.
  figure: { flexGrow: 0, minWidth: '28%' },
  speedControl: { flex: 1 },
});
