import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { describePoint } from '../../geometry/pointDetails';
import { useFormatter } from '../../hooks/useFormatter';
import { useSampledCursor } from '../../hooks/useSampledCursor';
import type { Route } from '../../lib/api.gen';
import { createStyles, spacing } from '../../styles';
import { Card, Icon, LabelBlock, Row } from '../common';
import { getHazards } from '../hazards/hazardGroups';
import { HazardIcon } from '../hazards/HazardIcon';
import { PointNotes } from '../hazards/PointNotes';
import { ScoreNotes } from '../routes/ScoreNotes';
import { selectAnnouncement } from './announcement';
import type { RidePlayback } from './useRidePlayback';

const DISTANCE_STEP_M = 10;

/** Names the hazard that the rider is in or meets next, and the notices at their position. */
export function RideAnnouncement({ route, playback }: { route: Route; playback: RidePlayback }) {
  const { t } = useTranslation(['explore', 'score']);
  const { formatDistance } = useFormatter();
  const formatRemaining = (remainingM: number) =>
    formatDistance(Math.max(Math.round(remainingM / DISTANCE_STEP_M), 0) * DISTANCE_STEP_M);
  const styles = useStyles();
  const { analysis } = route;
  const distanceM = useSampledCursor(playback.cursorM, 0);
  const announcement = selectAnnouncement(getHazards(route), distanceM);
  const { road, notices } = describePoint(route, distanceM);
  const hazard = announcement?.hazard;
  const isFinished = playback.status === 'finished';

  function createTitle(): string {
    if (announcement) {
      return t(announcement.isCurrent ? 'ride.insideHazard' : 'ride.hazardAhead', {
        type: t(`score:hazardType.${announcement.hazard.type}`),
        distance: formatRemaining(announcement.remainingM),
      });
    }
    return isFinished
      ? t('ride.finished')
      : t('ride.finishAhead', {
          distance: formatRemaining(route.distanceM - distanceM),
        });
  }

  const title = createTitle();
  const speakTitle = useEffectEvent(() => AccessibilityInfo.announceForAccessibility(title));
  useEffect(() => speakTitle(), [hazard?.id]);

  // Without a score or on an unchecked section, too little is known to say that nothing is left.
  const emptyResult = analysis?.score && road && !isFinished ? t('ride.noMoreHazards') : undefined;

  return (
    <Card isFloating style={styles.card} testID="ride-announcement">
      <Row>
        {hazard ? (
          <HazardIcon type={hazard.type} cause={hazard.cause} />
        ) : (
          <Icon name="flag-checkered" size={28} color="link" />
        )}
        <LabelBlock title={title} description={hazard?.detail ?? emptyResult} />
      </Row>
      {!hazard && analysis && <ScoreNotes summary={{ ...analysis, worstFinding: undefined }} />}
      <PointNotes isUnchecked={!road} notices={notices} />
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.md, backgroundColor: colors.raisedSurface },
}));
