import Slider from '@react-native-community/slider';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFormatter } from '../../hooks/useFormatter';
import type { BikeType } from '../../lib/api.gen';
import { sizes, spacing, useTheme } from '../../styles';
import { calculateSpeedRange } from '../../utils/speedRange';
import { Button, IconButton, Row, Text } from '../common';

const EXAMPLE_DISTANCE_UNIT_COUNT = 50;
const SECONDS_PER_HOUR = 3600;

interface SpeedFormProps {
  bikeType: BikeType;
  initialSpeedKmh: number;
  isSaving: boolean;
  onSave: (speedKmh: number) => void;
}

/** Moves in whole steps of the rider's unit. An untouched speed keeps its exact value. */
export function SpeedForm({ bikeType, initialSpeedKmh, isSaving, onSave }: SpeedFormProps) {
  const { t } = useTranslation(['account', 'common']);
  const { colors } = useTheme();
  const { units, formatSpeed, formatDuration } = useFormatter();
  const [speedKmh, setSpeedKmh] = useState(initialSpeedKmh);
  // Otherwise the sheet's own pan gesture cancels a drag of the thumb.
  const sliderGesture = useMemo(
    () => Gesture.Native().shouldActivateOnStart(true).disallowInterruption(true),
    [],
  );

  const { min, max } = calculateSpeedRange(bikeType, units.speed.size);
  const displayedSpeed = Math.round(speedKmh / units.speed.size);
  const setDisplayedSpeed = (speed: number) => setSpeedKmh(speed * units.speed.size);
  useAnnouncement(formatSpeed(speedKmh));

  return (
    <>
      <View style={styles.readout}>
        <Text variant="largeTitle" align="center" testID="speed-value">
          {formatSpeed(speedKmh)}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          {t('speed.example', {
            distance: `${EXAMPLE_DISTANCE_UNIT_COUNT} ${units.distance.symbol}`,
            duration: formatDuration(
              (EXAMPLE_DISTANCE_UNIT_COUNT / displayedSpeed) * SECONDS_PER_HOUR,
            ),
          })}
        </Text>
      </View>
      <Row gap="xs">
        <IconButton
          icon="minus"
          label={t('speed.decrease')}
          disabled={displayedSpeed <= min}
          onPress={() => setDisplayedSpeed(displayedSpeed - 1)}
        />
        <GestureDetector gesture={sliderGesture}>
          <Slider
            accessibilityLabel={t(`speed.${bikeType}.title`)}
            minimumValue={min}
            maximumValue={max}
            step={1}
            tapToSeek
            value={displayedSpeed}
            onValueChange={setDisplayedSpeed}
            minimumTrackTintColor={colors.track}
            maximumTrackTintColor={colors.border}
            thumbTintColor={colors.track}
            style={styles.slider}
            testID="speed-slider"
          />
        </GestureDetector>
        <IconButton
          icon="plus"
          label={t('speed.increase')}
          disabled={displayedSpeed >= max}
          onPress={() => setDisplayedSpeed(displayedSpeed + 1)}
        />
      </Row>
      <Button
        label={t('common:actions.save')}
        isLoading={isSaving}
        onPress={() => onSave(speedKmh)}
        testID="sheet-submit"
      />
    </>
  );
}

const styles = StyleSheet.create({
  readout: { marginTop: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
});
