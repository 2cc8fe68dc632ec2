import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import type { MapCamera } from './map';
import { resolveCamera, type CameraPosition, type MapSize } from './mapCamera';

export const CAMERA_ANIMATION_MS = 400;

interface MapCameraOptions {
  camera: MapCamera;
  /** The uncovered part of the map; null until the map can move. */
  area: MapSize | null;
  isFollowing: boolean;
  moveCamera: (position: CameraPosition, details: { isInitial: boolean }) => void;
}

/**
 * Decides, for every map implementation, when `camera` is applied. Returns the function to call
 * when the user moves the map.
 */
export function useMapCamera({ camera, area, isFollowing, moveCamera }: MapCameraOptions) {
  const appliedCameraKey = useRef<string | null>(null);
  const hasLeftCamera = useRef(false);

  const applyCamera = useEffectEvent((cameraKey: string) => {
    if (!area) {
      return;
    }
    const isInitial = appliedCameraKey.current === null;
    if (cameraKey !== appliedCameraKey.current) {
      appliedCameraKey.current = cameraKey;
      hasLeftCamera.current = false;
    }
    if (!hasLeftCamera.current && !isFollowing) {
      moveCamera(resolveCamera(camera, area), { isInitial });
    }
  });

  const cameraKey = JSON.stringify(camera);
  useEffect(() => applyCamera(cameraKey), [cameraKey, area?.width, area?.height]);

  return useCallback(() => {
    hasLeftCamera.current = true;
  }, []);
}
