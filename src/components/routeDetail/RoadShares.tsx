import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import type { Analysis } from '../../lib/api.gen';
import { radii, spacing } from '../../styles';
import { roadTypeColors, surfaceColors } from '../../styles/layerColors';
import { SectionTitle } from '../common';
import { Legend, type LegendItem } from '../map/Legend';

/** Renders nothing when no road was matched. */
export function RoadShares({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation(['route', 'score']);
  if (analysis.checkedPercent === 0) {
    return null;
  }
  return (
    <>
      <ShareBar
        title={t('shares.roadTypes')}
        shares={analysis.roadTypeShares.map(({ roadType, percent }) => ({
          label: t(`score:roadType.${roadType}`),
          color: roadTypeColors[roadType],
          percent,
        }))}
      />
      <ShareBar
        title={t('shares.surfaces')}
        shares={analysis.surfaceShares.map(({ surface, percent }) => ({
          label: t(`score:surface.${surface}`),
          color: surfaceColors[surface],
          percent,
        }))}
      />
    </>
  );
}

interface ShareBarProps {
  title: string;
  shares: readonly (LegendItem & { percent: number })[];
}

function ShareBar({ title, shares }: ShareBarProps) {
  const { formatPercent } = useFormatter();
  return (
    <View style={styles.section}>
      <SectionTitle title={title} />
      <View style={styles.bar}>
        {shares.map(({ label, color, percent }) => (
          <View key={label} style={[styles.share, { flexGrow: percent, backgroundColor: color }]} />
        ))}
      </View>
      <Legend
        items={shares.map(({ label, color, percent }) => ({
          label: `${label} ${percent < 1 ? `<${formatPercent(1)}` : formatPercent(percent)}`,
          color,
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  bar: { height: 10, flexDirection: 'row', gap: 2 },
  share: { flexBasis: 4, borderRadius: radii.pill },
});
