import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { useIsPremium, usePremiumAction } from '../../hooks/usePremium';
import { MAP_BASES, useMapBaseStore } from '../../stores/mapBase';
import {
  Icon,
  IconText,
  ListRow,
  PremiumTag,
  SegmentedControl,
  Sheet,
  Text,
  type IconName,
  type SheetProps,
} from '../common';
import { PREMIUM_LAYERS, type TrackLayer } from './trackLayers';

const LAYER_ICONS: Record<TrackLayer, IconName> = {
  hazards: 'alert-outline',
  weather: 'weather-partly-cloudy',
  speedLimit: 'speedometer',
  surface: 'grain',
  roadType: 'road-variant',
};

interface LayerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  layer: TrackLayer;
  onLayerChange: (layer: TrackLayer) => void;
  /** The layers draw an analysis, so without one only the base can be chosen. */
  hasAnalysis: boolean;
}

export function LayerSheet({ layer, onLayerChange, hasAnalysis, ...sheetProps }: LayerSheetProps) {
  const { t } = useTranslation('explore');
  const { base } = useMapBaseStore();
  const isOnline = useIsOnline();
  const isPremium = useIsPremium();
  const runPremiumAction = usePremiumAction();

  function selectLayer(option: TrackLayer) {
    sheetProps.onClose();
    if (option === 'hazards') {
      onLayerChange(option);
    } else {
      runPremiumAction('layers', () => onLayerChange(option));
    }
  }

  return (
    <Sheet title={t('layers.title')} testID="layer-sheet" {...sheetProps}>
      <SegmentedControl
        label={t('layers.base')}
        options={MAP_BASES.map(value => ({ value, label: t(`layers.${value}`) }))}
        value={base}
        onChange={value => useMapBaseStore.setState({ base: value })}
        testID="map-base"
      />
      {!isOnline && <IconText icon="cloud-off-outline">{t('layers.offline')}</IconText>}
      {hasAnalysis && (
        <View role="radiogroup" aria-label={t('layers.track')}>
          <Text variant="secondaryStrong" color="textMuted">
            {t('layers.track')}
          </Text>
          {(['hazards', ...PREMIUM_LAYERS] as const).map(option => (
            <ListRow
              key={option}
              role="radio"
              aria-checked={option === layer}
              icon={LAYER_ICONS[option]}
              title={t(`layers.${option}.title`)}
              description={t(`layers.${option}.description`)}
              accessory={
                isPremium || option === 'hazards' ? (
                  <Icon
                    name={option === layer ? 'radiobox-marked' : 'radiobox-blank'}
                    color={option === layer ? 'link' : 'textMuted'}
                  />
                ) : (
                  <PremiumTag />
                )
              }
              onPress={() => selectLayer(option)}
              testID={`layer-${option}`}
            />
          ))}
        </View>
      )}
    </Sheet>
  );
}
