import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { PublicationPreview, Route } from '../../lib/api.gen';
import { spacing, useTheme } from '../../styles';
import { calculateBounds, decodePolyline } from '../../utils/polyline';
import { Card } from '../common';
import { BaseMap } from '../map/BaseMap';
import { Legend } from '../map/Legend';
import { TRACK_WIDTH } from '../map/useTrackPolylines';

export const PREVIEW_MAP_HEIGHT = 220;

/** The public track over the whole one, which therefore shows only where it is hidden. */
export function PrivacyPreview({ route, preview }: { route: Route; preview: PublicationPreview }) {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const { formatDistance } = useFormatter();
  const ownSegments = useMemo(() => route.outlines.map(decodePolyline), [route.outlines]);
  const publicSegments = useMemo(() => preview.outlines.map(decodePolyline), [preview.outlines]);
  const parts = (
    [
      {
        name: 'publicPart',
        segments: publicSegments,
        distanceM: preview.distanceM,
        color: colors.track,
        zIndex: 1,
      },
      {
        name: 'hiddenPart',
        segments: ownSegments,
        distanceM: preview.hiddenDistanceM,
        color: colors.text,
        zIndex: 0,
      },
    ] as const
  ).filter(({ distanceM }) => distanceM > 0);

  return (
    <Card hasPadding={false} style={styles.card} testID="privacy-preview">
      <BaseMap
        accessibilityLabel={t('publish.previewTitle')}
        isInteractive={false}
        camera={{ bounds: calculateBounds(ownSegments.flat()), padding: spacing.xl }}
        polylines={parts.flatMap(({ name, segments, color, zIndex }) =>
          segments.map((coordinates, index) => ({
            id: `${name}:${index}`,
            coordinates,
            color,
            zIndex,
            width: TRACK_WIDTH,
            casingColor: colors.background,
          })),
        )}
        style={styles.map}
      />
      <Legend
        items={parts.map(({ name, distanceM, color }) => ({
          label: t(`publish.${name}`, { distance: formatDistance(distanceM) }),
          color,
        }))}
        style={styles.legend}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  map: { height: PREVIEW_MAP_HEIGHT },
  legend: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
