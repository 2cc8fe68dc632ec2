import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { LocationStatus, RiderLocation } from '../../hooks/useLocation';
import { useServices } from '../../services';
import type { ColorName } from '../../styles';
import { ConfirmSheet, IconButton, type IconName } from '../common';

const APPEARANCES: Record<LocationStatus, { icon: IconName; color: ColorName }> = {
  idle: { icon: 'crosshairs-gps', color: 'text' },
  locating: { icon: 'crosshairs-question', color: 'link' },
  located: { icon: 'crosshairs-gps', color: 'link' },
  denied: { icon: 'crosshairs-off', color: 'unchecked' },
  blocked: { icon: 'crosshairs-off', color: 'unchecked' },
};

interface LocateButtonProps {
  location: RiderLocation;
  style?: StyleProp<ViewStyle>;
}

/** After a refusal it is greyed out, and a press explains how to allow the location. */
export function LocateButton({ location: { status, locateRider }, style }: LocateButtonProps) {
  const { t } = useTranslation('explore');
  const { systemApps } = useServices();
  const [isExplaining, setIsExplaining] = useState(false);
  const isBlocked = status === 'blocked';
  const isRefused = isBlocked || status === 'denied';

  async function requestLocation() {
    setIsExplaining((await locateRider()) !== 'granted');
  }

  async function openSettings() {
    setIsExplaining(false);
    await systemApps.openSettings();
  }

  return (
    <>
      <IconButton
        variant="floating"
        label={t(isRefused ? 'location.refusedButton' : 'location.button')}
        aria-busy={status === 'locating'}
        onPress={isRefused ? () => setIsExplaining(true) : requestLocation}
        style={style}
        testID="locate-button"
        {...APPEARANCES[status]}
      />
      <ConfirmSheet
        isOpen={isExplaining && isRefused}
        onClose={() => setIsExplaining(false)}
        title={t('location.refusedTitle')}
        message={t(isBlocked ? 'location.blockedMessage' : 'location.deniedMessage')}
        confirmLabel={t(isBlocked ? 'location.openSettings' : 'location.allow')}
        cancelLabel={t('location.notNow')}
        onConfirm={isBlocked ? openSettings : requestLocation}
        testID="location-sheet"
      />
    </>
  );
}
