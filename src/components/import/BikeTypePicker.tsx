import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BikeType } from '../../lib/api.gen';
import { BIKE_TYPES } from '../../stores/settings';
import { OptionCard, Row, SectionTitle, type IconName } from '../common';

const BIKE_ICONS: Record<BikeType, IconName> = { road: 'bike-fast', gravel: 'image-filter-hdr' };

interface BikeTypePickerProps {
  value: BikeType;
  onChange: (bikeType: BikeType) => void;
}

export function BikeTypePicker({ value, onChange }: BikeTypePickerProps) {
  const { t } = useTranslation(['import', 'common']);
  return (
    <>
      <SectionTitle title={t('bike.title')} />
      <Row role="radiogroup" aria-label={t('bike.title')} style={styles.options}>
        {BIKE_TYPES.map(bikeType => (
          <OptionCard
            key={bikeType}
            icon={BIKE_ICONS[bikeType]}
            title={t(`common:bikeType.${bikeType}`)}
            description={t(`bike.${bikeType}`)}
            isSelected={bikeType === value}
            onPress={() => onChange(bikeType)}
            testID={`bike-type-${bikeType}`}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
});
