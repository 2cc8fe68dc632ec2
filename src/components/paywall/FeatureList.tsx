import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PremiumFeature } from '../../navigation/types';
import { createStyles, radii, spacing } from '../../styles';
import { Icon, LabelBlock, Row, type IconName } from '../common';

const FEATURES: { feature: PremiumFeature; icon: IconName }[] = [
  { feature: 'analyses', icon: 'infinity' },
  { feature: 'alternatives', icon: 'directions-fork' },
  { feature: 'weather', icon: 'weather-partly-rainy' },
  { feature: 'export', icon: 'tray-arrow-up' },
  { feature: 'layers', icon: 'layers-outline' },
  { feature: 'pace', icon: 'speedometer' },
];

/** `highlightedFeature` comes first. */
export function FeatureList({ highlightedFeature }: { highlightedFeature?: PremiumFeature }) {
  const { t } = useTranslation('account');
  const styles = useStyles();
  const orderedFeatures = [
    ...FEATURES.filter(({ feature }) => feature === highlightedFeature),
    ...FEATURES.filter(({ feature }) => feature !== highlightedFeature),
  ];
  return (
    <View role="list">
      {orderedFeatures.map(({ feature, icon }) => {
        const isHighlighted = feature === highlightedFeature;
        return (
          <Row
            key={feature}
            role="listitem"
            style={[styles.row, isHighlighted && styles.highlighted]}
            testID={isHighlighted ? 'highlighted-feature' : undefined}
          >
            <Icon name={icon} size={22} color="link" />
            <LabelBlock
              title={t(`features.${feature}`)}
              titleVariant={isHighlighted ? 'bodyStrong' : 'body'}
            />
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { paddingVertical: 5, paddingHorizontal: spacing.sm },
  highlighted: {
    marginBottom: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.selectedSurface,
  },
}));
