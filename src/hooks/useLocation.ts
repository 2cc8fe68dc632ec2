import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices, type LocationFix, type LocationPermission } from '../services';
import { showToast } from '../stores/toast';
import { useIsScreenActive } from './useIsScreenActive';

export type LocationStatus = 'idle' | 'locating' | 'located' | 'denied' | 'blocked';

export interface RiderLocation {
  status: LocationStatus;
  fix: LocationFix | null;
  /** Asks for the permission if needed. Resolves with the answer, without waiting for a fix. */
  locateRider(): Promise<LocationPermission>;
}

interface LocationOptions {
  /** Called once after each `locateRider` that finds a position. */
  onLocate?: (fix: LocationFix) => void;
}

/** The rider's live position. It is watched only while the screen is visible, and never prompts unasked. */
export function useLocation({ onLocate }: LocationOptions = {}): RiderLocation {
  const { t } = useTranslation('explore');
  const { geolocation, crashReporter } = useServices();
  const isScreenActive = useIsScreenActive();
  const [permission, setPermission] = useState<LocationPermission | null>(null);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [isLocating, setIsLocating] = useState(false);

  // The rider may have granted the permission on another screen or in the system settings.
  useEffect(() => {
    if (isScreenActive) {
      geolocation
        .hasPermission()
        .then(isGranted => isGranted && setPermission('granted'))
        .catch(error => crashReporter.captureError(error));
    }
  }, [geolocation, crashReporter, isScreenActive]);

  const canWatch = isScreenActive && permission === 'granted';
  useEffect(() => (canWatch ? geolocation.watchFix(setFix) : undefined), [geolocation, canWatch]);

  const findFix = useEffectEvent(async () => fix ?? geolocation.getCurrentFix());
  const finishLocating = useEffectEvent((foundFix: LocationFix | null) => {
    setIsLocating(false);
    const latestFix = foundFix ?? fix;
    if (latestFix) {
      setFix(latestFix);
      onLocate?.(latestFix);
    } else {
      showToast({ message: t('location.noFix'), tone: 'error' });
    }
  });

  useEffect(() => {
    if (isLocating && canWatch) {
      let isCancelled = false;
      findFix()
        .then(foundFix => !isCancelled && finishLocating(foundFix))
        .catch(error => crashReporter.captureError(error));
      return () => {
        isCancelled = true;
      };
    }
  }, [isLocating, canWatch, crashReporter]);

  async function locateRider() {
    const answer = await geolocation.requestPermission();
    setPermission(answer);
    setIsLocating(answer === 'granted');
    return answer;
  }

  if (permission === 'denied' || permission === 'blocked') {
    return { status: permission, fix: null, locateRider };
  }
  const settledStatus = fix ? 'located' : 'idle';
  return { status: isLocating ? 'locating' : settledStatus, fix, locateRider };
}
