import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUser } from '../../hooks/useUser';
import type { Hazard, Route } from '../../lib/api.gen';
import { createStyles, radii, spacing } from '../../styles';
import { Banner, Icon, OfflineBanner, Screen, SectionTitle, Touchable } from '../common';
import { ElevationProfile } from '../elevation/ElevationProfile';
import { HazardList } from '../hazards/HazardList';
import { NoticeList } from '../hazards/NoticeList';
import { RouteMap } from '../map/RouteMap';
import { CheckedSources } from '../routeDetail/CheckedSources';
import { RoadShares } from '../routeDetail/RoadShares';
import { CommentSection } from './CommentSection';
import { BAR_HEIGHT, PublicRouteBar } from './PublicRouteBar';
import { PublicRouteFooter } from './PublicRouteFooter';
import { PublicRouteSummary } from './PublicRouteSummary';
import { RatingCard } from './RatingCard';

/** The part between the status bar and the panel. */
export const MAP_HEIGHT = 216;
/** Scrolling further would slide the expand mark under the floating buttons. */
const OPAQUE_BAR_OFFSET = 100;
/** With the camera's padding, it keeps the track clear of the buttons on the right. */
const BUTTON_INSET = 36;

export function PublicRouteContent({ route }: { route: Route }) {
  const { t } = useTranslation('community');
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  const isOwnRoute = useUser().id === route.ownerId;
  const scrollRef = useRef<ScrollView>(null);
  const [summaryHeight, setSummaryHeight] = useState(0);
  const [isBarOpaque, setIsBarOpaque] = useState(false);
  const summaryOffset = MAP_HEIGHT - BAR_HEIGHT;

  const openMap = (hazard?: Hazard) =>
    navigation.navigate('PublicRouteMap', { routeId: route.id, hazardId: hazard?.id });
  const scrollToComments = () => scrollRef.current?.scrollTo({ y: summaryOffset + summaryHeight });

  return (
    <Screen
      layout="fullBleed"
      footer={<PublicRouteFooter route={route} onCommentSubmit={scrollToComments} />}
      testID="public-route-screen"
    >
      <PublicRouteBar route={route} isOpaque={isBarOpaque} />
      <ScrollView
        ref={scrollRef}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) =>
          setIsBarOpaque(nativeEvent.contentOffset.y >= OPAQUE_BAR_OFFSET)
        }
      >
        {/* A still map, because a movable one would capture the gestures that scroll the screen. */}
        <View style={{ height: top + MAP_HEIGHT + radii.sheet }}>
          <View aria-hidden style={StyleSheet.absoluteFill}>
            <RouteMap
              route={route}
              isInteractive={false}
              insets={{ top, right: BUTTON_INSET, bottom: radii.sheet }}
              style={StyleSheet.absoluteFill}
            />
          </View>
          <Touchable
            aria-label={t('route.openMap')}
            onPress={() => openMap()}
            style={StyleSheet.absoluteFill}
            testID="open-map-button"
          >
            <View style={styles.expandMark}>
              <Icon name="arrow-expand" size={18} />
            </View>
          </Touchable>
        </View>
        <View
          onLayout={({ nativeEvent }) => setSummaryHeight(nativeEvent.layout.height)}
          style={[styles.section, styles.summary]}
        >
          <PublicRouteSummary route={route} />
          <OfflineBanner />
          <ElevationProfile route={route} onHazardPress={openMap} />
          <RatingCard route={route} />
        </View>
        <View style={[styles.section, styles.comments]}>
          <CommentSection route={route} />
        </View>
        {route.analysis && (
          <View style={styles.section}>
            <SectionTitle title={t('route.hazards')} />
            <HazardList analysis={route.analysis} onHazardPress={openMap} />
            <NoticeList notices={route.analysis.notices} />
            <RoadShares analysis={route.analysis} />
            {!isOwnRoute && <Banner icon="update" message={t('route.copyAdvice')} />}
            <CheckedSources route={route} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const useStyles = createStyles(({ colors, shadow }) => ({
  expandMark: {
    position: 'absolute',
    right: spacing.screen,
    bottom: radii.sheet + spacing.xl,
    padding: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.raisedSurface,
    boxShadow: shadow,
  },
  section: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  summary: {
    marginTop: -radii.sheet,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  comments: { gap: spacing.sm },
}));
