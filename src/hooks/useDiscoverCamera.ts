import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { fetchDiscoveredRoutes } from '../lib/discover';
import { fetchRoutes } from '../lib/library';
import { queryKeys } from '../lib/queryKeys';
import type { Coordinate, MapCamera, MapViewport } from '../services';
import { resolveCamera, type CameraPosition } from '../services/mapCamera';
import { setDiscoverPosition, useDiscoverStore } from '../stores/discover';
import { showToast } from '../stores/toast';
import {
  createRegionCamera,
  createWorldSearchArea,
  getRouteStart,
  NEARBY_ZOOM,
} from '../utils/discoverArea';
import { useLocation } from './useLocation';

/** Catalonia and the eastern Pyrenees. */
const DEFAULT_POSITION: CameraPosition = { center: { lat: 41.9, lon: 1.6 }, zoom: 7 };

export type DiscoverCamera = ReturnType<typeof useDiscoverCamera>;

/**
 * Where Discover's map looks: at the rider if the location is permitted, else at its last position,
 * else where there are routes. `camera` is null until `initialCameraQuery` has found those.
 */
export function useDiscoverCamera() {
  const { t } = useTranslation('community');
  const windowSize = useWindowDimensions();
  const position = useDiscoverStore(state => state.position);
  const [camera, setCamera] = useState<MapCamera | null>(position);
  const canCenterOnFix = useRef(true);

  function moveCamera(nextCamera: MapCamera) {
    setCamera(currentCamera => ({ ...nextCamera, revision: (currentCamera?.revision ?? 0) + 1 }));
    // An estimate, so that the search does not depend on the map having loaded.
    setDiscoverPosition(resolveCamera(nextCamera, windowSize));
  }

  function centerOnRider({ lat, lon }: Coordinate) {
    canCenterOnFix.current = false;
    moveCamera({ center: { lat, lon }, zoom: NEARBY_ZOOM });
  }

  function recordViewport(viewport: MapViewport, { isGesture }: { isGesture: boolean }) {
    if (isGesture) {
      canCenterOnFix.current = false;
    }
    setDiscoverPosition(viewport);
  }

  const location = useLocation({ onLocate: centerOnRider });
  const initialCameraQuery = useQuery({
    queryKey: queryKeys.discover.initialCamera,
    queryFn: ({ signal }) => fetchInitialCamera(signal),
    enabled: camera === null,
  });

  const applyInitialCamera = useEffectEvent((fix: Coordinate | null, initialCamera?: MapCamera) => {
    if (fix && canCenterOnFix.current) {
      centerOnRider(fix);
    } else if (initialCamera && camera === null) {
      moveCamera(initialCamera);
    }
  });
  useEffect(
    () => applyInitialCamera(location.fix, initialCameraQuery.data),
    [location.fix, initialCameraQuery.data],
  );

  const nearestSearch = useMutation({
    mutationFn: () => fetchNearestRegion((position ?? DEFAULT_POSITION).center),
    onSuccess: regionCamera =>
      regionCamera
        ? moveCamera(regionCamera)
        : showToast({ message: t('discover.noneAnywhere'), tone: 'info' }),
  });

  return {
    camera,
    position,
    location,
    initialCameraQuery,
    nearestSearch,
    moveCamera,
    recordViewport,
  };
}

/** Without a location, the rider's newest route is the best hint of where they ride. */
async function fetchInitialCamera(signal: AbortSignal): Promise<MapCamera> {
  const [ownRoute] = (await fetchRoutes({ limit: 1 }, signal)).items;
  const origin = ownRoute
    ? { center: getRouteStart(ownRoute), zoom: NEARBY_ZOOM }
    : DEFAULT_POSITION;
  return (await fetchNearestRegion(origin.center, signal)) ?? origin;
}

async function fetchNearestRegion(origin: Coordinate, signal?: AbortSignal) {
  const { items } = await fetchDiscoveredRoutes(createWorldSearchArea(origin), signal);
  return createRegionCamera(items);
}
