import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useWindowClass } from '../../hooks/useWindowClass';
import type { RouteSummary } from '../../lib/api.gen';
import { radii, spacing } from '../../styles';
import { Card, IconButton, Row, Skeleton, Text, Touchable } from '../common';
import { HazardSummary } from './HazardSummary';
import { RouteFigures } from './RouteFigures';
import { ScoreBadge } from './ScoreBadge';
import { ScoreNotes } from './ScoreNotes';
import { TrackOutline } from './TrackOutline';

const SKELETON_CARD_COUNT = 4;

interface RouteCardProps {
  route: RouteSummary;
  onPress: () => void;
  /** Adds a menu button; a long press on the card calls it too. */
  onOpenMenu?: () => void;
  /** Replaces the line of hazard icons and date, or the status. */
  detail?: ReactNode;
  /** Sits under the pressable area, so it may hold buttons. */
  footer?: ReactNode;
  isFloating?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function RouteCard({
  route,
  onPress,
  onOpenMenu,
  detail,
  footer,
  testID = 'route-card',
  ...cardProps
}: RouteCardProps) {
  const { t } = useTranslation();
  const outlineSize = useOutlineSize();
  const summary = route.analysisSummary;
  const detailLine = detail ?? <AnalysisStatus route={route} />;
  return (
    <Card hasPadding={false} {...cardProps}>
      <Touchable onPress={onPress} onLongPress={onOpenMenu} style={styles.content} testID={testID}>
        <Row>
          <TrackOutline outlines={route.outlines} size={outlineSize} />
          <View style={styles.body}>
            <Row>
              <View style={styles.texts}>
                <Text variant="bodyStrong" numberOfLines={2}>
                  {route.name}
                </Text>
                <RouteFigures distanceM={route.distanceM} gainM={route.gainM} />
                {onOpenMenu && <View style={styles.detail}>{detailLine}</View>}
              </View>
              <View style={onOpenMenu && styles.badgeUnderMenu}>
                {summary && <ScoreBadge score={summary.score} />}
              </View>
            </Row>
            {/* Without a menu the badge is short, so this line may extend under it. */}
            {!onOpenMenu && detailLine}
            {summary && <ScoreNotes summary={summary} variant="caption" />}
          </View>
        </Row>
      </Touchable>
      {onOpenMenu && (
        <IconButton
          icon="dots-horizontal"
          color="textMuted"
          label={t('actions.more')}
          accessibilityHint={route.name}
          onPress={onOpenMenu}
          style={styles.menuButton}
          testID={`${testID}-menu`}
        />
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
}

export function RouteListSkeleton() {
  return Array.from({ length: SKELETON_CARD_COUNT }, (_value, index) => (
    <RouteCardSkeleton key={index} />
  ));
}

export function RouteCardSkeleton() {
  const outlineSize = useOutlineSize();
  return (
    <Card hasPadding={false} style={styles.content}>
      <Row>
        <Skeleton width={outlineSize} height={outlineSize} radius={radii.input} />
        <View style={styles.skeletonLines}>
          <Skeleton width="85%" />
          <Skeleton width="60%" height={12} />
          <Skeleton width="45%" height={12} />
        </View>
        <Skeleton width={44} height={38} radius={radii.input} />
      </Row>
    </Card>
  );
}

function AnalysisStatus({ route: { status, analysisSummary } }: { route: RouteSummary }) {
  const { t } = useTranslation('score');
  const { formatDay } = useFormatter();
  if (status !== 'analysed') {
    return (
      <Text variant="caption" color={status === 'failed' ? 'danger' : 'textMuted'}>
        {t(`status.${status}`)}
      </Text>
    );
  }
  return (
    analysisSummary && (
      <HazardSummary summary={analysisSummary} caption={formatDay(analysisSummary.createdAt)} />
    )
  );
}

export function useOutlineSize(): number {
  return useWindowClass().isNarrow ? 56 : 76;
}

const styles = StyleSheet.create({
  content: { padding: spacing.md },
  body: { flex: 1, gap: spacing.xs },
  texts: { flex: 1 },
  detail: { marginTop: 6 },
  badgeUnderMenu: { minWidth: 44, alignSelf: 'flex-start', paddingTop: spacing.xxl },
  menuButton: { position: 'absolute', top: 0, right: spacing.md },
  footer: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  skeletonLines: { flex: 1, gap: 10 },
});
